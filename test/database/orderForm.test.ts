import type { Database } from '../../src/database/database';
import { deleteRecord, updateRecord } from '../../src/database/recordWrites';
import { listClientAppliances } from '../../src/database/repositories/appliances';
import { findOrderDetails } from '../../src/database/repositories/orderDetails';
import { applyOrderDraft, loadOrderForm } from '../../src/database/repositories/orderFormValues';
import {
  createOrderFromForm,
  updateOrderFromForm,
} from '../../src/database/repositories/orderFormWrites';
import { updateOrder } from '../../src/database/repositories/orders';
import {
  deleteUnfinishedOrder,
  storeUnfinishedOrder,
} from '../../src/database/repositories/unfinishedOrders';
import { pendingChanges } from '../../src/database/schema/device';
import {
  createOrderSchema,
  EMPTY_ORDER_FORM,
  type OrderFormValues,
} from '../../src/domain/forms/orderForm';
import { selectAppliance } from '../../src/domain/forms/orderFormEdits';
import type { OrderDraft } from '../../src/domain/orderDraft';
import { openTestDatabase } from '../support/database';
import { createTestAppliance, createTestClient, createTestOrder } from '../support/factories';
import { buildTestVisit } from '../support/visits';

const NEW_CLIENT = { name: 'Oleg', phone: '+79165550102' };
const EMPTY_DRAFT: OrderDraft = {
  orderId: 'draft',
  clientId: null,
  clientName: null,
  phone: null,
  address: null,
  category: null,
  brand: null,
  model: null,
  fault: null,
  errorCode: null,
  visitDate: null,
  visitStart: null,
  visitEnd: null,
  notes: null,
};

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

function validateValues(values: Partial<OrderFormValues> = {}) {
  return createOrderSchema('RU').validateSync({
    ...EMPTY_ORDER_FORM,
    fault: 'Leaks',
    ...values,
  });
}

async function createAndReadOrder(values: Partial<OrderFormValues>) {
  return findOrderDetails(database, await createOrderFromForm(database, validateValues(values)));
}

async function createWasherOrder() {
  const { id: clientId } = await createTestClient(database, { address: 'Lesnaya St 14' });
  const { id: applianceId } = await createTestAppliance(database, { clientId, brand: 'Bosch' });
  return createTestOrder(database, {
    clientId,
    applianceId,
    address: 'Mira Ave 2',
    ...buildTestVisit('2027-01-26T10:00'),
  });
}

describe('createOrderFromForm', () => {
  it('creates the client and the appliance with the order', async () => {
    expect(
      await createAndReadOrder({
        newClient: NEW_CLIENT,
        category: 'fridge',
        address: 'Mira Ave 2',
      }),
    ).toMatchObject({
      client: { name: 'Oleg', address: 'Mira Ave 2' },
      appliance: { category: 'fridge' },
      order: { fault: 'Leaks' },
    });
  });

  it('creates no appliance when the form names none', async () => {
    expect(await createAndReadOrder({ newClient: NEW_CLIENT })).toMatchObject({ appliance: null });
  });

  it('keeps a brand that was typed without a category', async () => {
    expect(await createAndReadOrder({ newClient: NEW_CLIENT, brand: 'Tefal' })).toMatchObject({
      appliance: { category: 'other', brand: 'Tefal' },
    });
  });

  it('does not merge a new client with one that has the same phone', async () => {
    await createTestClient(database, { name: 'Anna', phone: NEW_CLIENT.phone });

    expect(await createAndReadOrder({ newClient: NEW_CLIENT })).toMatchObject({
      client: { name: 'Oleg' },
    });
  });

  it("keeps the client's address when the visit is elsewhere", async () => {
    const { clientId } = await createWasherOrder();

    expect(await createAndReadOrder({ clientId, address: 'Summer house' })).toMatchObject({
      client: { address: 'Lesnaya St 14' },
    });
  });

  it('keeps an edit of the appliance that arrived after it was selected', async () => {
    const { id: clientId } = await createTestClient(database);
    const appliance = await createTestAppliance(database, { clientId, brand: 'Bosh' });
    const values = selectAppliance({ ...EMPTY_ORDER_FORM, clientId, fault: 'Leaks' }, appliance);
    await updateRecord(database, 'appliances', appliance.id, { brand: 'Bosch', serial: 'SN-1' });

    expect(await createAndReadOrder(values)).toMatchObject({
      appliance: { brand: 'Bosch', serial: 'SN-1' },
    });
  });

  it('completes a known appliance instead of duplicating it', async () => {
    const { clientId, applianceId } = await createWasherOrder();

    await createAndReadOrder({
      clientId,
      applianceId,
      category: 'washer',
      brand: 'Bosch',
      model: 'WLG',
    });

    expect(await listClientAppliances(database, clientId)).toMatchObject([
      { brand: 'Bosch', model: 'WLG' },
    ]);
  });
});

describe('updateOrderFromForm', () => {
  async function openEditor(orderId: string) {
    const values = (await loadOrderForm(database, { userId: 'user', orderId }))?.values;
    return (edits: Partial<OrderFormValues>) =>
      updateOrderFromForm(
        database,
        orderId,
        validateValues(values),
        validateValues({ ...values, ...edits }),
      );
  }

  it('queues only the edited field', async () => {
    const saveEdits = await openEditor((await createWasherOrder()).id);
    await database.orm.delete(pendingChanges);

    await saveEdits({ notes: 'Bring a pump' });

    expect(
      await database.orm.select({ payload: pendingChanges.payload }).from(pendingChanges),
    ).toEqual([{ payload: { notes: 'Bring a pump' } }]);
  });

  it('keeps an edit that arrived while the form was open', async () => {
    const order = await createWasherOrder();
    const saveEdits = await openEditor(order.id);
    await updateOrder(database, order.id, { fault: 'Does not spin' });

    await saveEdits({ notes: 'Bring a pump' });

    expect((await findOrderDetails(database, order.id))?.order.fault).toBe('Does not spin');
  });

  it('moves the order to a new client', async () => {
    const order = await createTestOrder(database);
    const saveEdits = await openEditor(order.id);

    await saveEdits({ clientId: null, newClient: NEW_CLIENT });

    expect((await findOrderDetails(database, order.id))?.client.name).toBe('Oleg');
  });
});

describe('loadOrderForm', () => {
  it('assigns a new order to its creator', async () => {
    expect((await loadOrderForm(database, { userId: 'user' }))?.values.assignedTo).toBe('user');
  });

  it('prefills a callback from the original order', async () => {
    const { id, clientId, applianceId } = await createWasherOrder();

    expect(
      (await loadOrderForm(database, { userId: 'user', callbackOfOrderId: id }))?.values,
    ).toMatchObject({
      callbackOfOrderId: id,
      clientId,
      applianceId,
      address: 'Mira Ave 2',
      visitStart: null,
    });
  });

  it("saves an unfinished dispatcher draft under the draft's id after a restart", async () => {
    const draft = { ...EMPTY_DRAFT, clientName: 'Anna', phone: '+79001234567', fault: 'Leaks' };
    const draftForm = await loadOrderForm(database, { userId: 'user', draft });
    await storeUnfinishedOrder(database, 'form', draftForm?.values ?? EMPTY_ORDER_FORM);

    const restoredForm = await loadOrderForm(database, { userId: 'user' });
    const orderId = await createOrderFromForm(
      database,
      validateValues(restoredForm?.restoredValues ?? {}),
    );

    expect(orderId).toBe('draft');
  });

  it("restores the user's edits when their dispatcher draft is opened again", async () => {
    await storeUnfinishedOrder(database, 'form', {
      ...EMPTY_ORDER_FORM,
      reservedOrderId: 'draft',
      fault: 'Leaks',
    });

    const form = await loadOrderForm(database, { userId: 'user', draft: EMPTY_DRAFT });

    expect(form?.restoredValues?.fault).toBe('Leaks');
  });

  it('prefers a dispatcher draft to an unfinished order', async () => {
    await storeUnfinishedOrder(database, 'form', { ...EMPTY_ORDER_FORM, fault: 'Leaks' });

    expect(
      (await loadOrderForm(database, { userId: 'user', draft: EMPTY_DRAFT }))?.restoredValues,
    ).toBeNull();
  });

  it('restores the latest of two unfinished orders', async () => {
    await storeUnfinishedOrder(database, 'first', { ...EMPTY_ORDER_FORM, fault: 'Leaks' });
    await storeUnfinishedOrder(database, 'second', { ...EMPTY_ORDER_FORM, fault: 'Noisy' });

    const form = await loadOrderForm(database, { userId: 'user' });

    expect(form?.restoredValues?.fault).toBe('Noisy');
  });

  it('restores the earlier unfinished order once the latest is deleted', async () => {
    await storeUnfinishedOrder(database, 'first', { ...EMPTY_ORDER_FORM, fault: 'Leaks' });
    await storeUnfinishedOrder(database, 'second', { ...EMPTY_ORDER_FORM, fault: 'Noisy' });
    await deleteUnfinishedOrder(database, 'second');

    const form = await loadOrderForm(database, { userId: 'user' });

    expect(form?.restoredValues?.fault).toBe('Leaks');
  });

  it('returns null for a deleted order', async () => {
    const { id: orderId } = await createTestOrder(database);
    await deleteRecord(database, 'orders', orderId);

    expect(await loadOrderForm(database, { userId: 'user', orderId })).toBeNull();
  });
});

describe('applyOrderDraft', () => {
  it("selects the matched client's address and appliance", async () => {
    const { clientId, applianceId } = await createWasherOrder();

    expect(
      await applyOrderDraft(database, EMPTY_ORDER_FORM, {
        ...EMPTY_DRAFT,
        clientId,
        clientName: 'Anna',
        category: 'washer',
      }),
    ).toMatchObject({ clientId, newClient: null, applianceId, address: 'Lesnaya St 14' });
  });

  it('starts a new client for an unknown name', async () => {
    const values = await applyOrderDraft(database, EMPTY_ORDER_FORM, {
      ...EMPTY_DRAFT,
      clientName: 'Orlova',
    });

    expect(values.newClient).toEqual({ name: 'Orlova', phone: '' });
  });

  it('keeps the values that the draft lacks', async () => {
    const { clientId } = await createWasherOrder();
    const values = { ...EMPTY_ORDER_FORM, clientId, notes: 'Third floor' };

    expect(await applyOrderDraft(database, values, { ...EMPTY_DRAFT, fault: 'Noisy' })).toEqual({
      ...values,
      fault: 'Noisy',
    });
  });
});
