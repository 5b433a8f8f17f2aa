/**
 * @jest-environment ./test/support/timeZoneEnvironment.js
 * @time-zone Europe/Berlin
 */
import {
  changeVisitDate,
  changeVisitStart,
  findOverlappingVisit,
  listTimeSlots,
  NO_VISIT,
} from '../../src/domain/visit';

// 10:00 to 11:30 on the last day of summer time.
const VISIT = {
  visitDate: '2027-10-30',
  visitStart: '2027-10-30T08:00:00.000Z',
  visitEnd: '2027-10-30T09:30:00.000Z',
};

describe('changeVisitStart', () => {
  it('makes a new visit one hour long', () => {
    expect(changeVisitStart(NO_VISIT, new Date('2027-10-30T10:00'))).toEqual({
      ...VISIT,
      visitEnd: '2027-10-30T09:00:00.000Z',
    });
  });

  it('keeps the duration of an existing visit', () => {
    expect(changeVisitStart(VISIT, new Date('2027-10-30T14:00')).visitEnd).toBe(
      '2027-10-30T13:30:00.000Z',
    );
  });

  it('takes only the time of day once a date is chosen', () => {
    expect(changeVisitStart(VISIT, new Date('2027-01-05T14:15:42')).visitStart).toBe(
      '2027-10-30T12:15:00.000Z',
    );
  });

  it('lets a late visit end after midnight', () => {
    expect(changeVisitStart(NO_VISIT, new Date('2027-01-05T23:30')).visitEnd).toBe(
      '2027-01-05T23:30:00.000Z',
    );
  });
});

describe('changeVisitDate', () => {
  it('keeps the local time across the end of summer time', () => {
    expect(changeVisitDate(VISIT, '2027-11-01')).toEqual({
      visitDate: '2027-11-01',
      visitStart: '2027-11-01T09:00:00.000Z',
      visitEnd: '2027-11-01T10:30:00.000Z',
    });
  });
});

describe('listTimeSlots', () => {
  const evening = new Date('2027-10-30T19:20');

  it('omits the hours that have ended', () => {
    const slots = listTimeSlots('2027-10-30', null, evening);

    expect(slots.map((slot) => slot.visitStart)).toEqual([
      '2027-10-30T17:00:00.000Z',
      '2027-10-30T18:00:00.000Z',
    ]);
  });

  it('sorts a custom start between the hours', () => {
    const slots = listTimeSlots('2027-10-30', '2027-10-30T17:45:00.000Z', evening);

    expect(slots[1]?.visitStart).toBe('2027-10-30T17:45:00.000Z');
  });
});

describe('findOverlappingVisit', () => {
  it('finds a visit that shares one minute', () => {
    const other = { visitStart: '2027-10-30T09:29:00.000Z', visitEnd: '2027-10-30T10:00:00.000Z' };

    expect(findOverlappingVisit(VISIT, [other])).toBe(other);
  });

  it('ignores a visit that starts as this one ends', () => {
    const other = { visitStart: '2027-10-30T09:30:00.000Z', visitEnd: '2027-10-30T10:00:00.000Z' };

    expect(findOverlappingVisit(VISIT, [other])).toBeUndefined();
  });
});
