import { EMPTY_ORDER_FORM, type OrderFormValues } from '../../domain/forms/orderForm';
import {
  copyDraftFields,
  deselectClient,
  selectAppliance,
  selectClient,
  selectMatchingAppliance,
} from '../../domain/forms/orderFormEdits';
import type { OrderDraft } from '../../domain/orderDraft';
import type { Order } from '../../domain/records';
import { toVisitSelection } from '../../domain/visit';
import type { Database } from '../database';
import { findRecord, getRecord } from '../recordStorage';
import { listClientAppliances } from './appliances';
import { listUnfinishedOrders, type UnfinishedOrder } from './unfinishedOrders';

/** `orderId` edits that order. The other properties prefill a new one. */
export interface OrderFormSource {
  userId: string;
  orderId?: string;
  clientId?: string;
  callbackOfOrderId?: string;
  visitDate?: string;
  draft?: OrderDraft;
}

export interface InitialOrderForm {
  values: OrderFormValues;
  /** What the user had entered into a new order when the app last stopped. */
  restoredValues: OrderFormValues | null;
  /** The id under which a new order is stored until it is saved. Null for a saved order. */
  formId: string | null;
}

async function copyClientAndAppliance(
  database: Database,
  values: OrderFormValues,
  order: Order,
): Promise<OrderFormValues> {
  const withClient = { ...values, clientId: order.clientId, address: order.address };
  if (order.applianceId === null) return withClient;
  return selectAppliance(withClient, await getRecord(database, 'appliances', order.applianceId));
}

async function findEditedValues(
  database: Database,
  orderId: string,
): Promise<OrderFormValues | null> {
  const order = await findRecord(database, 'orders', orderId);
  if (!order || order.deleted) return null;
  return {
    ...(await copyClientAndAppliance(database, EMPTY_ORDER_FORM, order)),
    ...toVisitSelection(order),
    fault: order.fault,
    errorCode: order.errorCode ?? '',
    notes: order.notes ?? '',
    assignedTo: order.assignedTo,
    callbackOfOrderId: order.callbackOfOrderId,
  };
}

/** Leaves the form without a client when `clientId` is null, unknown or deleted. */
async function replaceClient(
  database: Database,
  values: OrderFormValues,
  clientId: string | null,
): Promise<OrderFormValues> {
  if (clientId === values.clientId) return values;
  const previousClient =
    values.clientId === null ? null : await findRecord(database, 'clients', values.clientId);
  const client = clientId === null ? null : await findRecord(database, 'clients', clientId);
  const withoutClient = previousClient ? deselectClient(values, previousClient.address) : values;
  return client && !client.deleted ? selectClient(withoutClient, client) : withoutClient;
}

export async function matchClientAppliance(
  database: Database,
  values: OrderFormValues,
): Promise<OrderFormValues> {
  if (values.clientId === null) return values;
  return selectMatchingAppliance(values, await listClientAppliances(database, values.clientId));
}

export async function applyOrderDraft(
  database: Database,
  values: OrderFormValues,
  draft: OrderDraft,
): Promise<OrderFormValues> {
  // A name alone is too weak to replace a client that the user has already picked.
  const identifiesClient = draft.clientId !== null || draft.phone !== null;
  const withClient = identifiesClient
    ? await replaceClient(database, values, draft.clientId)
    : values;
  return matchClientAppliance(database, copyDraftFields(withClient, draft));
}

async function findPrefilledValues(
  database: Database,
  values: OrderFormValues,
  source: OrderFormSource,
): Promise<OrderFormValues | null> {
  const { draft, callbackOfOrderId, clientId } = source;
  if (draft) return applyOrderDraft(database, { ...values, reservedOrderId: draft.orderId }, draft);
  if (callbackOfOrderId) {
    const originalOrder = await getRecord(database, 'orders', callbackOfOrderId);
    return copyClientAndAppliance(database, { ...values, callbackOfOrderId }, originalOrder);
  }
  return clientId ? replaceClient(database, values, clientId) : null;
}

/** A blank form resumes the latest unfinished order, and a dispatcher draft resumes its own. */
async function findUnfinishedOrder(
  database: Database,
  prefilledValues: OrderFormValues | null,
): Promise<UnfinishedOrder | undefined> {
  const unfinishedOrders = await listUnfinishedOrders(database);
  if (!prefilledValues) return unfinishedOrders[0];

  const { reservedOrderId } = prefilledValues;
  if (reservedOrderId === null) return undefined;
  return unfinishedOrders.find(({ values }) => values.reservedOrderId === reservedOrderId);
}

/** Returns null when the order to edit has been deleted. */
export async function loadOrderForm(
  database: Database,
  source: OrderFormSource,
): Promise<InitialOrderForm | null> {
  if (source.orderId) {
    const values = await findEditedValues(database, source.orderId);
    return values && { values, restoredValues: null, formId: null };
  }

  const blankValues = {
    ...EMPTY_ORDER_FORM,
    assignedTo: source.userId,
    visitDate: source.visitDate ?? null,
  };
  const prefilledValues = await findPrefilledValues(database, blankValues, source);
  const unfinishedOrder = await findUnfinishedOrder(database, prefilledValues);
  return {
    values: prefilledValues ?? blankValues,
    restoredValues: unfinishedOrder?.values ?? null,
    formId: unfinishedOrder?.formId ?? database.createId(),
  };
}
