/**
 * @jest-environment ./test/support/timeZoneEnvironment.js
 * @time-zone Europe/Berlin
 */
import {
  addCalendarDays,
  findCurrentVisit,
  getWeekPeriod,
  listPeriodDates,
} from '../../src/domain/calendar';
import type { OrderStatus } from '../../src/domain/enumerations';

describe('the end of summer time', () => {
  it('is followed by the next calendar date', () => {
    expect(addCalendarDays('2027-10-31', 1)).toBe('2027-11-01');
  });

  it('is in a week of seven distinct dates', () => {
    expect(listPeriodDates(getWeekPeriod('2027-10-31'))).toEqual([
      '2027-10-25',
      '2027-10-26',
      '2027-10-27',
      '2027-10-28',
      '2027-10-29',
      '2027-10-30',
      '2027-10-31',
    ]);
  });
});

describe('findCurrentVisit', () => {
  const now = new Date('2027-01-26T12:30:00.000Z');

  function buildVisit(hour: number, status: OrderStatus, assignedTo = 'user') {
    return {
      hour,
      visitStart: `2027-01-26T${hour}:00:00.000Z`,
      visitEnd: `2027-01-26T${hour + 1}:00:00.000Z`,
      isEarlierVisit: false,
      order: { status, assignedTo },
    };
  }

  it('prefers the order in progress', () => {
    expect(
      findCurrentVisit([buildVisit(10, 'in_progress'), buildVisit(12, 'scheduled')], 'user', now)
        ?.hour,
    ).toBe(10);
  });

  it('takes the next visit that has not ended', () => {
    const visits = [
      buildVisit(10, 'scheduled'),
      buildVisit(14, 'scheduled'),
      buildVisit(16, 'scheduled'),
    ];

    expect(findCurrentVisit(visits, 'user', now)?.hour).toBe(14);
  });

  it('takes a missed visit when no other is left', () => {
    expect(
      findCurrentVisit([buildVisit(10, 'scheduled'), buildVisit(11, 'done')], 'user', now)?.hour,
    ).toBe(10);
  });

  it("skips a colleague's visit", () => {
    expect(
      findCurrentVisit([buildVisit(12, 'in_progress', 'colleague')], 'user', now),
    ).toBeUndefined();
  });

  it("skips another day's visit", () => {
    expect(
      findCurrentVisit([buildVisit(12, 'scheduled')], 'user', new Date('2027-01-25T12:00')),
    ).toBeUndefined();
  });
});
