import { getBalanceState, getNextStep } from '../../src/domain/orderProgress';

const ORDER = { deleted: false, visitStart: '2027-01-26T08:00:00.000Z', balanceMinor: 0 };

describe('getNextStep', () => {
  it.each([
    [{ status: 'new', visitStart: null }, 'scheduleVisit'],
    [{ status: 'scheduled' }, 'startWork'],
    [{ status: 'in_progress' }, 'finishOrder'],
    [{ status: 'waiting_parts' }, 'planReturnVisit'],
    [{ status: 'done', balanceMinor: 100 }, 'takePayment'],
    [{ status: 'done', balanceMinor: -100 }, 'refundOverpayment'],
    [{ status: 'done' }, null],
    [{ status: 'cancelled' }, 'reopenOrder'],
    [{ status: 'done', deleted: true }, 'restoreOrder'],
  ] as const)('maps %j to %s', (fields, expectedStep) => {
    expect(getNextStep({ ...ORDER, ...fields })).toBe(expectedStep);
  });
});

describe('getBalanceState', () => {
  it.each([
    ['in_progress', 100, 'due'],
    ['in_progress', -100, 'prepaid'],
    ['done', -100, 'overpaid'],
    ['done', 0, 'settled'],
  ] as const)('maps status %s and balance %d to %s', (status, balanceMinor, expectedState) => {
    expect(getBalanceState({ status, balanceMinor })).toBe(expectedState);
  });
});
