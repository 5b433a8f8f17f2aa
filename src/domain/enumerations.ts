export const APPLIANCE_CATEGORIES = [
  'fridge',
  'washer',
  'dishwasher',
  'stove',
  'oven',
  'air_conditioner',
  'water_heater',
  'coffee_machine',
  'tv',
  'vacuum',
  'other',
] as const;
export type ApplianceCategory = (typeof APPLIANCE_CATEGORIES)[number];

export const ORDER_STATUSES = [
  'new',
  'scheduled',
  'in_progress',
  'waiting_parts',
  'done',
  'cancelled',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const DISCOUNT_TYPES = ['none', 'percent', 'amount'] as const;
export type DiscountType = (typeof DISCOUNT_TYPES)[number];

export const LINE_ITEM_KINDS = ['work', 'part'] as const;
export type LineItemKind = (typeof LINE_ITEM_KINDS)[number];

/** `used` and `return` moves are derived from line items, so they are never stored. */
export const STORED_STOCK_MOVE_REASONS = ['purchase', 'adjust'] as const;
export type StoredStockMoveReason = (typeof STORED_STOCK_MOVE_REASONS)[number];
export type StockMoveReason = StoredStockMoveReason | 'used' | 'return';

export const PAYMENT_KINDS = ['payment', 'refund'] as const;
export type PaymentKind = (typeof PAYMENT_KINDS)[number];

export const PAYMENT_METHODS = ['cash', 'card', 'transfer'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const EXPENSE_CATEGORIES = ['parts', 'consumables', 'fuel', 'advertising', 'other'] as const;
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

export const PHOTO_KINDS = ['nameplate', 'before', 'after'] as const;
export type PhotoKind = (typeof PHOTO_KINDS)[number];

export const ASSISTANT_MODES = ['diagnose', 'dispatcher', 'finance'] as const;
export type AssistantMode = (typeof ASSISTANT_MODES)[number];

export const LANGUAGES = ['en', 'ru'] as const;
export type Language = (typeof LANGUAGES)[number];

export const MAPS_APPS = ['system', 'yandex', '2gis', 'google'] as const;
export type MapsApp = (typeof MAPS_APPS)[number];
