import { createOrderSchema, EMPTY_ORDER_FORM } from '../../src/domain/forms/orderForm';
import {
  appendFault,
  deselectClient,
  selectAppliance,
  selectCategory,
  selectClient,
  startNewClient,
} from '../../src/domain/forms/orderFormEdits';

const CLIENT = { id: 'client', address: 'Lesnaya St 14' };
const WASHER = {
  id: 'washer',
  category: 'washer',
  brand: 'Bosch',
  model: null,
  serial: null,
} as const;

describe('order form schema', () => {
  const schema = createOrderSchema('RU');
  const validValues = { ...EMPTY_ORDER_FORM, clientId: 'client', fault: 'Leaks' };

  it('requires only the client and the fault', () => {
    expect(schema.isValidSync(validValues)).toBe(true);
  });

  it.each([
    ['client_required', { clientId: null }],
    ['required', { fault: '  ' }],
    ['too_long', { fault: 'x'.repeat(1001) }],
    ['phone_invalid', { clientId: null, newClient: { name: 'Anna', phone: '12345' } }],
    ['visit_time_required', { visitDate: '2027-01-26' }],
    [
      'visit_end_before_start',
      { visitStart: '2027-01-26T10:00:00.000Z', visitEnd: '2027-01-26T10:00:00.000Z' },
    ],
  ])('reports %s', (expectedError, values) => {
    expect(() => schema.validateSync({ ...validValues, ...values })).toThrow(expectedError);
  });

  it("normalizes a new client's phone", () => {
    const values = {
      ...validValues,
      clientId: null,
      newClient: { name: 'Anna', phone: '8 (900) 123-45-67' },
    };

    expect(schema.validateSync(values).newClient?.phone).toBe('+79001234567');
  });
});

describe('choosing a client', () => {
  it("fills in the client's address", () => {
    expect(selectClient(EMPTY_ORDER_FORM, CLIENT).address).toBe('Lesnaya St 14');
  });

  it('keeps an address that the user typed', () => {
    expect(selectClient({ ...EMPTY_ORDER_FORM, address: 'Mira Ave 2' }, CLIENT).address).toBe(
      'Mira Ave 2',
    );
  });

  it("drops the previous client's address and appliance", () => {
    const values = selectAppliance(selectClient(EMPTY_ORDER_FORM, CLIENT), WASHER);

    expect(deselectClient(values, CLIENT.address)).toEqual(EMPTY_ORDER_FORM);
  });

  it.each([
    ['8 900 123', { name: '', phone: '8 900 123' }],
    ['Ivanova ', { name: 'Ivanova', phone: '' }],
    ['Иванова, 8 (900) 123-45-67', { name: 'Иванова', phone: '8 (900) 123-45-67' }],
    ['+79001234567 Anna', { name: 'Anna', phone: '+79001234567' }],
    ['Cafe 24', { name: 'Cafe 24', phone: '' }],
  ])('starts a new client from the search text "%s"', (clientSearch, expectedClient) => {
    expect(startNewClient({ ...EMPTY_ORDER_FORM, clientSearch }, 'RU').newClient).toEqual(
      expectedClient,
    );
  });
});

describe('choosing a category', () => {
  it("selects the client's only appliance of that category", () => {
    expect(selectCategory(EMPTY_ORDER_FORM, 'washer', [WASHER]).applianceId).toBe('washer');
  });

  it('does not guess between two appliances', () => {
    expect(
      selectCategory(EMPTY_ORDER_FORM, 'washer', [WASHER, { ...WASHER, id: 'second' }]).applianceId,
    ).toBeNull();
  });

  it('does not select an appliance with another serial number than the typed one', () => {
    const values = { ...EMPTY_ORDER_FORM, serial: 'SN-2' };

    expect(
      selectCategory(values, 'washer', [{ ...WASHER, serial: 'SN-1' }]).applianceId,
    ).toBeNull();
  });

  it('does not select an appliance of another brand than the typed one', () => {
    expect(
      selectCategory({ ...EMPTY_ORDER_FORM, brand: 'LG' }, 'washer', [WASHER]).applianceId,
    ).toBeNull();
  });
});

describe('appendFault', () => {
  it('continues the typed text', () => {
    expect(appendFault('Does not drain, ', 'Noisy')).toBe('Does not drain, noisy');
  });
});
