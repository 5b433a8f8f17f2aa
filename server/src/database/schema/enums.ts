import { pgEnum } from 'drizzle-orm/pg-core';

export const applianceCategory = pgEnum('appliance_category', [
  'fridge',
  'washer',
  'dishwasher',
  'air_conditioner',
  'stove',
  'oven',
  'water_heater',
  'coffee_machine',
  'tv',
  'vacuum',
  'other',
]);
export const orderStatus = pgEnum('order_status', [
  'new',
  'scheduled',
  'in_progress',
  'waiting_parts',
  'done',
  'cancelled',
]);
export const expenseCategory = pgEnum('expense_category', [
  'parts',
  'consumables',
  'fuel',
  'advertising',
  'other',
]);
export const discountType = pgEnum('discount_type', ['none', 'percent', 'amount']);
export const lineItemKind = pgEnum('line_item_kind', ['work', 'part']);
export const stockMoveReason = pgEnum('stock_move_reason', ['purchase', 'adjust']);
export const paymentKind = pgEnum('payment_kind', ['payment', 'refund']);
export const paymentMethod = pgEnum('payment_method', ['cash', 'card', 'transfer']);
export const photoKind = pgEnum('photo_kind', ['nameplate', 'before', 'after']);
export const memberRole = pgEnum('member_role', ['owner', 'member']);
