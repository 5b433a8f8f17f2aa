import { getChangedFields } from '../../src/domain/changedFields';

describe('getChangedFields', () => {
  it('omits unchanged fields', () => {
    expect(
      getChangedFields({ fault: 'Leaks', notes: 'a' }, { fault: 'Leaks', notes: 'b' }),
    ).toEqual({ notes: 'b' });
  });

  it('reports a cleared field', () => {
    expect(getChangedFields<{ notes: string | null }>({ notes: 'a' }, { notes: null })).toEqual({
      notes: null,
    });
  });

  it('includes the unchanged fields of a changed group', () => {
    expect(
      getChangedFields({ discountType: 'percent', discountValue: 500 }, { discountValue: 1000 }),
    ).toEqual({ discountType: 'percent', discountValue: 1000 });
  });
});
