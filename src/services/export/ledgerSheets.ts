import { groupBy } from 'es-toolkit/array/groupBy';
import type { TFunction } from 'i18next';

import type { LedgerData } from '../../database/repositories/exportData';
import type { OrderNumbers } from '../../domain/orderNumber';
import { calculateOrderTotals, calculateSubtotal } from '../../domain/orderTotals';
import type { Payment } from '../../domain/records';
import { CLIENT_COLUMNS, createApplianceColumns } from './sharedColumns';
import { createSheet, type CellValue, type Sheet } from './sheet';

export interface SheetContext {
  t: TFunction;
  getMemberName: (userId: string) => string;
}

type LineItemsByOrderId = Record<string, LedgerData['lineItems']>;

function getOrderNumber({ number, temporaryNumber }: OrderNumbers): CellValue {
  return number ?? temporaryNumber;
}

/** A refund is negative, so that the column adds up to the income. */
function getSignedAmount({ kind, amountMinor }: Payment): number {
  return kind === 'refund' ? -amountMinor : amountMinor;
}

function createOrdersSheet(
  { t, getMemberName }: SheetContext,
  orders: LedgerData['orders'],
  lineItemsByOrderId: LineItemsByOrderId,
): Sheet {
  const statusLabels = t('labels.orderStatus', { returnObjects: true });
  const rows = orders.map((row) => {
    const lineItems = lineItemsByOrderId[row.order.id]?.map(({ lineItem }) => lineItem) ?? [];
    return {
      ...row,
      subtotalMinor: calculateSubtotal(lineItems),
      isDone: row.order.status === 'done',
    };
  });
  return createSheet(t, 'orders', rows, [
    ['order', 'text', ({ order }) => getOrderNumber(order)],
    ['createdAt', 'dateTime', ({ order }) => order.createdAt],
    ['status', 'text', ({ order }) => statusLabels[order.status]],
    ['visit', 'dateTime', ({ order }) => order.visitStart],
    ['completedAt', 'dateTime', ({ order, isDone }) => (isDone ? order.statusChangedAt : null)],
    ...CLIENT_COLUMNS,
    ['address', 'longText', ({ order }) => order.address],
    ...createApplianceColumns(t),
    ['fault', 'longText', ({ order }) => order.fault],
    ['errorCode', 'text', ({ order }) => order.errorCode],
    ['technician', 'text', ({ order }) => order.assignedTo && getMemberName(order.assignedTo)],
    ['subtotal', 'money', ({ subtotalMinor }) => subtotalMinor],
    ['discount', 'money', ({ order, subtotalMinor }) => subtotalMinor - order.totalMinor],
    ['total', 'money', ({ order }) => order.totalMinor],
    ['paid', 'money', ({ order }) => order.paidMinor],
    ['balance', 'money', ({ order }) => order.balanceMinor],
    ['warrantyUntil', 'date', ({ order, isDone }) => (isDone ? order.warrantyUntil : null)],
    ['notes', 'longText', ({ order }) => order.notes],
  ]);
}

function createItemsSheet({ t }: SheetContext, lineItemsByOrderId: LineItemsByOrderId): Sheet {
  const kindLabels = t('labels.lineItemKind', { returnObjects: true });
  const rows = Object.values(lineItemsByOrderId).flatMap((orderRows) => {
    const { lineAmountsMinor } = calculateOrderTotals({
      lineItems: orderRows.map(({ lineItem }) => lineItem),
      discountType: 'none',
      discountValue: 0,
    });
    return orderRows.map((row, index) => ({ ...row, amountMinor: lineAmountsMinor[index] }));
  });
  return createSheet(t, 'items', rows, [
    ['order', 'text', getOrderNumber],
    ['type', 'text', ({ lineItem }) => kindLabels[lineItem.kind]],
    ['name', 'longText', ({ lineItem }) => lineItem.name],
    ['quantity', 'quantity', ({ lineItem }) => lineItem.qtyMilli],
    ['price', 'money', ({ lineItem }) => lineItem.unitPriceMinor],
    ['amount', 'money', ({ amountMinor }) => amountMinor],
    ['purchasePrice', 'money', ({ lineItem }) => lineItem.unitCostMinor],
  ]);
}

function createPaymentsSheet(
  { t, getMemberName }: SheetContext,
  rows: LedgerData['payments'],
): Sheet {
  const kindLabels = t('labels.paymentKind', { returnObjects: true });
  const methodLabels = t('labels.paymentMethod', { returnObjects: true });
  return createSheet(t, 'payments', rows, [
    ['date', 'dateTime', ({ payment }) => payment.paidAt],
    ['amount', 'money', ({ payment }) => getSignedAmount(payment)],
    ['type', 'text', ({ payment }) => kindLabels[payment.kind]],
    ['method', 'text', ({ payment }) => methodLabels[payment.method]],
    ['order', 'text', getOrderNumber],
    ['client', 'longText', ({ clientName }) => clientName],
    [
      'receivedBy',
      'text',
      ({ payment }) => payment.receivedBy && getMemberName(payment.receivedBy),
    ],
  ]);
}

function createExpensesSheet({ t }: SheetContext, rows: LedgerData['expenses']): Sheet {
  const categoryLabels = t('labels.expenseCategory', { returnObjects: true });
  return createSheet(t, 'expenses', rows, [
    ['date', 'date', ({ expense }) => expense.spentAt],
    ['amount', 'money', ({ expense }) => expense.amountMinor],
    ['category', 'text', ({ expense }) => categoryLabels[expense.category]],
    ['order', 'text', getOrderNumber],
    ['notes', 'longText', ({ expense }) => expense.note],
  ]);
}

export function createLedgerSheets(context: SheetContext, data: LedgerData): Sheet[] {
  const lineItemsByOrderId = groupBy(data.lineItems, ({ lineItem }) => lineItem.orderId);
  return [
    createOrdersSheet(context, data.orders, lineItemsByOrderId),
    createItemsSheet(context, lineItemsByOrderId),
    createPaymentsSheet(context, data.payments),
    createExpensesSheet(context, data.expenses),
  ];
}
