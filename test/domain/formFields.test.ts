import {
  createOptionalAmountSchema,
  createOptionalPhoneSchema,
  createOptionalTextSchema,
  createPercentSchema,
  createPositiveQuantitySchema,
  createRequiredAmountSchema,
  createRequiredPhoneSchema,
  createRequiredTextSchema,
} from '../../src/domain/forms/fields';

describe('form field schemas', () => {
  it.each([
    ['text', createOptionalTextSchema(10)],
    ['phone', createOptionalPhoneSchema('RU')],
    ['amount', createOptionalAmountSchema()],
  ])('casts a blank optional %s to null', (_, schema) => {
    expect(schema.validateSync('  ')).toBeNull();
  });

  it.each([
    [' Anna ', 'Anna', createRequiredTextSchema(4)],
    ['8 900 123-45-67', '+79001234567', createRequiredPhoneSchema('RU')],
    ['1 500,50', 150_050, createRequiredAmountSchema()],
    ['0,5', 500, createPositiveQuantitySchema()],
    ['10', 1000, createPercentSchema()],
  ])('casts %p to %p', (text, expected, schema) => {
    expect(schema.validateSync(text)).toBe(expected);
  });

  it.each([
    [' \0 ', 'required', createRequiredTextSchema(4)],
    ['Annette', 'too_long', createRequiredTextSchema(4)],
    ['12345', 'phone_invalid', createRequiredPhoneSchema('RU')],
    ['1e3', 'number_invalid', createRequiredAmountSchema()],
    ['1,500', 'number_ambiguous', createRequiredAmountSchema()],
    ['0', 'number_not_positive', createPositiveQuantitySchema()],
    ['101', 'percent_invalid', createPercentSchema()],
  ])('refuses %p with %p', (text, message, schema) => {
    expect(() => schema.validateSync(text)).toThrow(message);
  });
});
