import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';

/** Returns an instant on a fixed day in the past, for a time such as '10:30'. */
export function createInstant(time) {
  return `2024-03-05T${time}:00.000Z`;
}

export function buildInsert(table, payload, updatedAt = createInstant('08:00')) {
  return { id: randomUUID(), table, recordId: randomUUID(), op: 'upsert', payload, updatedAt };
}

export function buildEdit({ table, recordId }, payload, updatedAt = createInstant('09:00')) {
  return { id: randomUUID(), table, recordId, op: 'upsert', payload, updatedAt };
}

export function buildDelete(insert, updatedAt, payload = {}) {
  return { ...buildEdit(insert, payload, updatedAt), op: 'delete' };
}

export function buildClient(fields = {}) {
  return buildInsert('clients', { name: 'Nina Orlova', phone: '+79160001122', ...fields });
}

export function buildOrder(client, fields = {}) {
  return buildInsert('orders', { clientId: client.recordId, fault: 'Leaks', ...fields });
}

export function buildPayment(order, fields = {}) {
  const payload = { amountMinor: 315_000, method: 'cash', paidAt: createInstant('08:00') };
  return buildInsert('payments', { orderId: order.recordId, ...payload, ...fields });
}

export function buildLineItem(order, fields = {}) {
  const payload = { kind: 'part', name: 'Drain pump', qtyMilli: 1000, unitPriceMinor: 150_000 };
  return buildInsert('lineItems', { orderId: order.recordId, ...payload, ...fields });
}

export function buildCertificate(order, fileKey) {
  return buildInsert('certificates', { orderId: order.recordId, fileKey, totalMinor: 315_000 });
}

export function buildPhoto(order, fileKey) {
  return buildInsert('photos', { orderId: order.recordId, fileKey, kind: 'before' });
}

export function buildRecordOfEveryTable() {
  const client = buildClient();
  const order = buildOrder(client);
  const part = buildInsert('parts', { name: 'Drain pump' });
  const visit = { visitStart: createInstant('10:00'), visitEnd: createInstant('11:00') };
  return [
    client,
    order,
    part,
    buildInsert('appliances', { clientId: client.recordId, category: 'washer' }),
    buildInsert('priceListItems', { name: 'Diagnostics', priceMinor: 50_000 }),
    buildInsert('earlierVisits', { orderId: order.recordId, ...visit }),
    buildInsert('stockMoves', { partId: part.recordId, reason: 'adjust', deltaMilli: -2500 }),
    buildInsert('expenses', { amountMinor: 50_000, category: 'fuel', spentAt: '2024-03-31' }),
    buildLineItem(order),
    buildPayment(order),
    buildCertificate(order, 'a.pdf'),
    buildPhoto(order, 'a.jpg'),
  ];
}

export function buildList(length, buildElement) {
  return Array.from({ length }, () => buildElement());
}

export function requestPush(device, changes, cursor?) {
  return device.api.post('/sync/push').send({ workspaceId: device.workspace.id, changes, cursor });
}

/** Returns, for each result of a batch, 'applied' or the code of its rejection. */
function listOutcomes(response) {
  return response.body.results.map((result) => result.error?.code ?? result.status);
}

export async function pushChanges(device, changes) {
  return listOutcomes(await requestPush(device, changes).expect(200));
}

/** Pushes changes that must all be applied. */
export async function applyChanges(device, changes) {
  expect(await pushChanges(device, changes)).toEqual(changes.map(() => 'applied'));
}

export async function createOrder(device, fields = {}) {
  const client = buildClient();
  const order = buildOrder(client, fields);
  await applyChanges(device, [client, order]);
  return order;
}

export function requestPull(device, since?) {
  return device.api.get('/sync/pull').query({ since });
}

export async function pullPage(device, since?) {
  const { body } = await requestPull(device, since).expect(200);
  return body;
}

export async function pullPages(device, since?) {
  const page = await pullPage(device, since);
  return page.hasMore ? [page, ...(await pullPages(device, page.cursor))] : [page];
}

export async function pullTable(device, table) {
  const pages = await pullPages(device);
  return pages.flatMap((page) => page.records[table]);
}

export async function pullOrderNumbers(device) {
  const orders = await pullTable(device, 'orders');
  return orders.map((order) => order.number).sort((left, right) => left - right);
}

function requestRecord(device, { table, recordId }) {
  return device.api.get(`/sync/records/${table}/${recordId}`);
}

export async function getRecord(device, change) {
  const { body } = await requestRecord(device, change).expect(200);
  return body;
}

export function downloadFile(device, { table, recordId }) {
  return device.api.get(`/${table}/${recordId}/file`);
}

export async function restoreRecords(device, table, records) {
  const copies = records.map((record) => ({ table, record }));
  return listOutcomes(
    await device.api
      .post('/sync/restore')
      .send({ workspaceId: device.workspace.id, copies })
      .expect(200),
  );
}
