import { createDiscountSchema } from '../../src/domain/forms/discountForm';
import {
  NEW_LINE_ITEM_VALUES,
  newLineItemSchema,
  previewLineAmount,
  previewRemainingStock,
} from '../../src/domain/forms/lineItemForm';
import {
  applyPaidDate,
  createPaymentSchema,
  getRefundableAmount,
} from '../../src/domain/forms/paymentForm';

describe('line item form', () => {
  const values = { ...NEW_LINE_ITEM_VALUES, name: 'Drain pump', unitPriceMinor: '1500' };

  it.each([
    [{ unitPriceMinor: '12abc' }, 'number_invalid'],
    [{ unitPriceMinor: '-5' }, 'number_invalid'],
    [{ unitPriceMinor: '1,500' }, 'number_ambiguous'],
    [{ qtyMilli: '0' }, 'number_not_positive'],
    [{ name: ' ' }, 'required'],
    [{ source: 'stockPart' }, 'part_required'],
  ])('refuses %j with %s', (changes, expectedMessage) => {
    expect(() => newLineItemSchema.validateSync({ ...values, ...changes })).toThrow(
      expectedMessage,
    );
  });

  it('accepts a price of 0', () => {
    expect(newLineItemSchema.validateSync({ ...values, unitPriceMinor: '0' }).unitPriceMinor).toBe(
      0,
    );
  });

  it('previews the amount of a fractional quantity', () => {
    expect(previewLineAmount('0,5', '1 200')).toBe(60_000);
  });

  it('does not subtract the quantity that an edited line has already taken from stock', () => {
    expect(previewRemainingStock(1000, 2000, '3')).toBe(0);
  });
});

describe('discount form', () => {
  const schema = createDiscountSchema(5000);

  it.each([
    ['percent', '12,5%', 1250],
    ['percent', '100', 10_000],
    ['amount', '50', 5000],
  ])('casts the %s "%s" to %d', (discountType, discountValue, expectedValue) => {
    expect(schema.validateSync({ discountType, discountValue }).discountValue).toBe(expectedValue);
  });

  it.each([
    ['percent', '101', 'percent_invalid'],
    ['amount', '50.01', 'discount_exceeds_subtotal'],
  ])('refuses the %s "%s" with %s', (discountType, discountValue, expectedMessage) => {
    expect(() => schema.validateSync({ discountType, discountValue })).toThrow(expectedMessage);
  });
});

describe('payment form', () => {
  const values = { amountMinor: '1000.01', method: 'cash', paidDate: '2027-01-26' };

  it('refuses a refund above the paid amount', () => {
    expect(() => createPaymentSchema(100_000).validateSync({ ...values, kind: 'refund' })).toThrow(
      'refund_exceeds_paid',
    );
  });

  it('does not limit a payment by the paid amount', () => {
    expect(createPaymentSchema(0).isValidSync({ ...values, kind: 'payment' })).toBe(true);
  });

  it('adds an edited refund back to the refundable amount', () => {
    expect(getRefundableAmount(50_000, { kind: 'refund', amountMinor: 20_000 })).toBe(70_000);
  });

  it('keeps the time of day when the date changes', () => {
    const paidAt = new Date(2027, 0, 31, 23, 59).toISOString();

    expect(new Date(applyPaidDate(paidAt, '2027-02-10'))).toEqual(new Date(2027, 1, 10, 23, 59));
  });
});
