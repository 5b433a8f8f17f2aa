/**
 * @jest-environment ./test/support/timeZoneEnvironment.js
 * @time-zone Europe/Moscow
 */
import type { Database } from '../../src/database/database';
import { deleteRecord } from '../../src/database/recordWrites';
import { listCalendarVisits, sumReceivedPayments } from '../../src/database/repositories/calendar';
import { changeOrderStatus, planReturnVisit } from '../../src/database/repositories/orders';
import { openTestDatabase } from '../support/database';
import { addTestPayment, createTestClient, createTestOrder } from '../support/factories';
import { buildTestVisit } from '../support/visits';

const CRITERIA = { period: { firstDate: '2027-01-26', lastDate: '2027-01-26' }, userId: null };
const VISIT = buildTestVisit('2027-01-26T10:00');

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

async function listFaults(userId: string | null = null) {
  const visits = await listCalendarVisits(database, { ...CRITERIA, userId });
  return visits.map((visit) => visit.order.fault);
}

describe('listCalendarVisits', () => {
  it("lists the visits of the device's local day by start time", async () => {
    for (const start of [
      '2027-01-26T23:30',
      '2027-01-25T23:30',
      '2027-01-26T00:30',
      '2027-01-27T00:00',
    ]) {
      await createTestOrder(database, { fault: start, ...buildTestVisit(start) });
    }

    expect(await listFaults()).toEqual(['2027-01-26T00:30', '2027-01-26T23:30']);
  });

  it("gives the client's address for an order that has none", async () => {
    const client = await createTestClient(database, { address: 'Lesnaya St 14' });
    await createTestOrder(database, { ...VISIT, clientId: client.id, address: '' });

    expect(await listCalendarVisits(database, CRITERIA)).toMatchObject([
      { order: { address: 'Lesnaya St 14' } },
    ]);
  });

  it('keeps the earlier visit after a return visit is planned', async () => {
    const order = await createTestOrder(database, VISIT);
    await planReturnVisit(database, order.id, buildTestVisit('2027-01-29T10:00'));

    expect(await listCalendarVisits(database, CRITERIA)).toMatchObject([
      { visitStart: '2027-01-26T07:00:00.000Z', isEarlierVisit: true, order: { id: order.id } },
    ]);
  });

  it("lists one member's visits", async () => {
    await createTestOrder(database, { ...VISIT, fault: 'own', assignedTo: 'user' });
    await createTestOrder(database, { ...VISIT, assignedTo: 'colleague' });

    expect(await listFaults('user')).toEqual(['own']);
  });

  it('omits a cancelled order', async () => {
    await changeOrderStatus(database, (await createTestOrder(database, VISIT)).id, 'cancelled');

    expect(await listFaults()).toEqual([]);
  });

  it('omits a deleted order', async () => {
    await deleteRecord(database, 'orders', (await createTestOrder(database, VISIT)).id);

    expect(await listFaults()).toEqual([]);
  });
});

describe('sumReceivedPayments', () => {
  const paidAt = '2027-01-26T09:00:00.000Z';

  it('subtracts refunds', async () => {
    const { id: orderId } = await createTestOrder(database);
    await addTestPayment(database, { orderId, paidAt, amountMinor: 315_000 });
    await addTestPayment(database, { orderId, paidAt, amountMinor: 100_000, kind: 'refund' });

    expect(await sumReceivedPayments(database, CRITERIA)).toBe(215_000);
  });

  it('sums what one member received', async () => {
    await addTestPayment(database, { paidAt, amountMinor: 50_000, receivedBy: 'user' });
    await addTestPayment(database, { paidAt, amountMinor: 70_000, receivedBy: 'colleague' });

    expect(await sumReceivedPayments(database, { ...CRITERIA, userId: 'user' })).toBe(50_000);
  });
});
