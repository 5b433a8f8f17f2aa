import {
  calculateWarranty,
  getSuggestedWarrantyMonths,
  isUnderWarranty,
} from '../../src/domain/warranty';

describe('warranty', () => {
  it('ends on the last day of a shorter month', () => {
    expect(calculateWarranty(new Date(2027, 0, 31), 1).warrantyUntil).toBe('2027-02-28');
  });

  it('has no end date for a term of zero', () => {
    expect(calculateWarranty(new Date(2027, 0, 31), 0).warrantyUntil).toBeNull();
  });

  it('covers the whole of its last day', () => {
    expect(
      isUnderWarranty(
        { status: 'done', warrantyUntil: '2027-02-28' },
        new Date(2027, 1, 28, 23, 59),
      ),
    ).toBe(true);
  });

  it('is over on the next day', () => {
    expect(
      isUnderWarranty({ status: 'done', warrantyUntil: '2027-02-28' }, new Date(2027, 2, 1)),
    ).toBe(false);
  });
});

describe('getSuggestedWarrantyMonths with a default of 6', () => {
  it.each([
    ['in_progress', 0, 6],
    ['in_progress', 12, 12],
    ['done', 0, 0],
  ] as const)(
    'gives a %s order with a term of %d a term of %d',
    (status, warrantyMonths, expected) => {
      expect(getSuggestedWarrantyMonths({ status, warrantyMonths }, 6)).toBe(expected);
    },
  );
});
