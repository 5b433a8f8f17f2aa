import type { Database } from '../../src/database/database';
import { findOrderDetails } from '../../src/database/repositories/orderDetails';
import { cancelOrder, deleteOrder } from '../../src/database/repositories/orders';
import {
  closeOrderWithDiagnosticFee,
  undoOrderDeletion,
} from '../../src/database/repositories/orderTransitions';
import { openCountingConnection } from '../support/countingConnection';
import { openTestDatabase } from '../support/database';
import {
  addTestLineItem,
  addTestPayment,
  createTestOrder,
  createTestPart,
} from '../support/factories';

type Save = (database: Database, orderId: string) => Promise<void>;

const FULL_CLEANUP = { shouldReturnParts: true, shouldDeletePayments: true };
const FEE = { lineItemName: 'Diagnostics', feeMinor: 80_000, payment: null };

const SAVES: Record<string, Save> = {
  cancelling: (database, orderId) => cancelOrder(database, orderId, FULL_CLEANUP),
  'closing with a fee': (database, orderId) => closeOrderWithDiagnosticFee(database, orderId, FEE),
  'deleting and undoing': async (database, orderId) => {
    const details = await findOrderDetails(database, orderId);
    await deleteOrder(database, orderId, FULL_CLEANUP);
    await undoOrderDeletion(database, details);
  },
};

/** Runs `save` on an order with `rowCount` parts and as many payments. */
async function countStatements(save: Save, rowCount: number) {
  const connection = openCountingConnection(':memory:');
  const database = await openTestDatabase({ connection });
  const { id: orderId } = await createTestOrder(database);
  for (let index = 0; index < rowCount; index += 1) {
    await addTestLineItem(database, { orderId, partId: (await createTestPart(database)).id });
    await addTestPayment(database, { orderId });
  }

  const initialCount = connection.getStatementCount();
  await save(database, orderId);
  return connection.getStatementCount() - initialCount;
}

it.each(Object.entries(SAVES))(
  '%s takes as many statements for ten parts and payments as for one',
  async (_name, save) => {
    expect(await countStatements(save, 10)).toBe(await countStatements(save, 1));
  },
);
