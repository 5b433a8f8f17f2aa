import { getPreviousPeriod, splitPeriod } from '../../src/domain/financePeriods';

describe('getPreviousPeriod', () => {
  it('returns the whole month before a calendar month', () => {
    expect(getPreviousPeriod({ firstDate: '2027-03-01', lastDate: '2027-03-31' })).toEqual({
      firstDate: '2027-02-01',
      lastDate: '2027-02-28',
    });
  });

  it('returns a period of equal length before a custom one', () => {
    expect(getPreviousPeriod({ firstDate: '2027-01-04', lastDate: '2027-01-10' })).toEqual({
      firstDate: '2026-12-28',
      lastDate: '2027-01-03',
    });
  });
});

describe('splitPeriod', () => {
  it('splits a month into weeks that start on Monday', () => {
    expect(splitPeriod({ firstDate: '2027-01-01', lastDate: '2027-01-31' })).toEqual([
      { firstDate: '2027-01-01', lastDate: '2027-01-03' },
      { firstDate: '2027-01-04', lastDate: '2027-01-10' },
      { firstDate: '2027-01-11', lastDate: '2027-01-17' },
      { firstDate: '2027-01-18', lastDate: '2027-01-24' },
      { firstDate: '2027-01-25', lastDate: '2027-01-31' },
    ]);
  });

  it.each([
    ['2027-01-04', '2027-01-10', 7],
    ['2026-01-01', '2026-12-31', 12],
    ['2022-06-01', '2026-12-31', 5],
    ['1900-01-01', '2026-12-31', 13],
  ])('splits %s to %s into %p intervals', (firstDate, lastDate, expected) => {
    expect(splitPeriod({ firstDate, lastDate })).toHaveLength(expected);
  });
});
