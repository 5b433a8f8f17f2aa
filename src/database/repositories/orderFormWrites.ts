import { pick } from 'es-toolkit/object/pick';

import { getChangedFields } from '../../domain/changedFields';
import { ORDER_FIELD_KEYS, type OrderFormOutput } from '../../domain/forms/orderForm';
import type { Database } from '../database';
import { getRecord } from '../recordStorage';
import { insertRecord, updateRecord } from '../recordWrites';
import { createOrder, type NewOrder, updateOrder } from './orders';

const NAMEPLATE_KEYS = ['brand', 'model', 'serial'] as const;

function getOrderFields(output: OrderFormOutput): Omit<NewOrder, 'clientId'> {
  return { ...pick(output, ORDER_FIELD_KEYS), address: output.address ?? '' };
}

/** Returns the client's id. A client with no address takes the order's. */
async function saveClient(
  database: Database,
  { clientId, newClient, address }: OrderFormOutput,
): Promise<string> {
  if (newClient) {
    const client = await insertRecord(database, 'clients', {
      ...newClient,
      address,
      altPhone: null,
      notes: null,
    });
    return client.id;
  }
  if (clientId === null) throw new TypeError('clientId and newClient are both null');

  const client = await getRecord(database, 'clients', clientId);
  if (client.address === null) await updateRecord(database, 'clients', clientId, { address });
  return clientId;
}

/** Returns the appliance's id, or null when the form names no appliance. */
async function saveAppliance(
  database: Database,
  clientId: string,
  output: OrderFormOutput,
): Promise<string | null> {
  const { applianceId, category } = output;
  const nameplate = pick(output, NAMEPLATE_KEYS);

  if (applianceId !== null) {
    const changes = getChangedFields(output.originalNameplate, nameplate);
    await updateRecord(database, 'appliances', applianceId, changes);
    return applianceId;
  }
  if (category === null && NAMEPLATE_KEYS.every((key) => nameplate[key] === null)) return null;

  const appliance = await insertRecord(database, 'appliances', {
    ...nameplate,
    clientId,
    category: category ?? 'other',
  });
  return appliance.id;
}

/** Creates the order with its new client and appliance, if any. Returns the order's id. */
export function createOrderFromForm(database: Database, output: OrderFormOutput): Promise<string> {
  return database.runTransaction(async (transaction) => {
    const clientId = await saveClient(transaction, output);
    const applianceId = await saveAppliance(transaction, clientId, output);
    const order = await createOrder(transaction, {
      ...getOrderFields(output),
      id: output.reservedOrderId ?? transaction.createId(),
      clientId,
      applianceId,
    });
    return order.id;
  });
}

/** Writes only what differs from `original`, so an edit that a colleague made meanwhile survives. */
export function updateOrderFromForm(
  database: Database,
  orderId: string,
  original: OrderFormOutput,
  output: OrderFormOutput,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const keptClientId = output.clientId === original.clientId ? output.clientId : null;
    const clientId = keptClientId ?? (await saveClient(transaction, output));
    const applianceId = await saveAppliance(transaction, clientId, output);
    const changes = getChangedFields(getOrderFields(original), {
      ...getOrderFields(output),
      applianceId,
    });
    await updateOrder(transaction, orderId, keptClientId ? changes : { ...changes, clientId });
  });
}
