import { range } from 'es-toolkit/math/range';

import { updateRecord } from '../../src/database/recordWrites';
import { listUpcomingVisits } from '../../src/database/repositories/upcomingVisits';
import { openTestDatabase } from '../support/database';
import { createTestOrder } from '../support/factories';

const NOW = '2027-01-26T08:00:00.000Z';
const VISIT = {
  assignedTo: 'user-1',
  visitStart: '2027-01-27T10:00:00.000Z',
  address: 'Lesnaya St 14',
};

it("lists the user's visit with its client", async () => {
  const database = await openTestDatabase();
  const order = await createTestOrder(database, VISIT);

  expect(await listUpcomingVisits(database, 'user-1', NOW)).toEqual([
    {
      orderId: order.id,
      visitStart: '2027-01-27T10:00:00.000Z',
      clientName: 'Anna Ivanova',
      address: 'Lesnaya St 14',
      fault: 'Does not drain',
    },
  ]);
});

it.each([
  ["a colleague's", { assignedTo: 'user-2' }],
  ['a past', { visitStart: '2027-01-26T07:00:00.000Z' }],
  ['a cancelled', { status: 'cancelled' }],
  ['a finished', { status: 'done' }],
  ['a deleted', { deleted: true }],
] as const)('omits %s visit', async (_description, fields) => {
  const database = await openTestDatabase();
  const order = await createTestOrder(database, VISIT);

  await updateRecord(database, 'orders', order.id, fields);

  expect(await listUpcomingVisits(database, 'user-1', NOW)).toEqual([]);
});

it('keeps the earliest 60 visits, which iOS has room for', async () => {
  const database = await openTestDatabase();
  for (const day of range(61, 0, -1)) {
    await createTestOrder(database, {
      ...VISIT,
      visitStart: new Date(Date.UTC(2027, 2, day)).toISOString(),
    });
  }

  const visits = await listUpcomingVisits(database, 'user-1', NOW);

  expect(visits.at(-1)?.visitStart).toBe('2027-04-29T00:00:00.000Z');
});
