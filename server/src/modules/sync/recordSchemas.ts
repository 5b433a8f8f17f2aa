import { z } from 'zod';
import * as enums from '../../database/schema/enums.js';
import {
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  MAX_ADDRESS_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
} from '../../validation.js';
import { fileKeySchema } from '../file/schemas.js';
import { currencySchema, warrantyMonthsSchema } from '../workspace/schemas.js';

export const MAX_CLIENT_NAME_LENGTH = 80;
export const MAX_FAULT_LENGTH = 1000;
const MAX_AMOUNT_MINOR = 99_999_999_999;
const MAX_QUANTITY_MILLI = 99_999_999;
const MILLI_PER_UNIT = 1000;
const MAX_PERCENT_DISCOUNT_VALUE = 10_000;

export const applianceCategorySchema = z
  .enum(enums.applianceCategory.enumValues)
  .meta({ id: 'ApplianceCategory' });
export const expenseCategorySchema = z
  .enum(enums.expenseCategory.enumValues)
  .meta({ id: 'ExpenseCategory' });
export const paymentMethodSchema = z
  .enum(enums.paymentMethod.enumValues)
  .meta({ id: 'PaymentMethod' });

const amountMinor = z.int().min(0).max(MAX_AMOUNT_MINOR);
const quantityMilli = z.int().min(0).max(MAX_QUANTITY_MILLI);
const phoneNumber = z
  .string()
  .overwrite((text) => text.replace(/[\s().-]/g, ''))
  .regex(/^\+?\d{7,15}$/);
const requiredName = createRequiredTextSchema(MAX_NAME_LENGTH);
const optionalName = createTextSchema(MAX_NAME_LENGTH).nullable().default(null);
const optionalNotes = createTextSchema(MAX_NOTES_LENGTH).nullable().default(null);
const optionalId = idSchema.nullable().default(null);
const optionalInstant = instantSchema.nullable().default(null);

/** Each schema in this file lists the fields of one table that a device may write. */
const commonFieldsSchema = z.object({
  createdAt: instantSchema,
  deleted: z.boolean().default(false),
});

interface Visit {
  visitStart: string | null;
  visitEnd: string | null;
}

function isValidVisit({ visitStart, visitEnd }: Visit): boolean {
  return visitEnd === null || (visitStart !== null && visitEnd > visitStart);
}

const INVALID_VISIT_ISSUE = { path: ['visitEnd'], error: 'must be after visitStart' };

export const clientFieldsSchema = commonFieldsSchema.extend({
  name: createRequiredTextSchema(MAX_CLIENT_NAME_LENGTH),
  phone: phoneNumber,
  altPhone: phoneNumber.nullable().default(null),
  address: createTextSchema(MAX_ADDRESS_LENGTH).nullable().default(null),
  notes: optionalNotes,
});

export const applianceFieldsSchema = commonFieldsSchema.extend({
  clientId: idSchema,
  category: applianceCategorySchema,
  brand: optionalName,
  model: optionalName,
  serial: optionalName,
});

export const orderFieldsSchema = commonFieldsSchema
  .extend({
    temporaryNumber: optionalName,
    clientId: idSchema,
    applianceId: optionalId,
    address: createTextSchema(MAX_ADDRESS_LENGTH).default(''),
    visitStart: optionalInstant,
    visitEnd: optionalInstant,
    fault: createRequiredTextSchema(MAX_FAULT_LENGTH),
    errorCode: optionalName,
    notes: optionalNotes,
    status: z.enum(enums.orderStatus.enumValues).default('new'),
    statusChangedAt: optionalInstant,
    discountType: z.enum(enums.discountType.enumValues).default('none'),
    discountValue: amountMinor.default(0).describe('Hundredths of a percent, or minor units'),
    assignedTo: optionalId,
    neededPart: optionalName,
    warrantyMonths: warrantyMonthsSchema.default(0),
    warrantyUntil: dateSchema.nullable().default(null),
    callbackOfOrderId: optionalId,
  })
  .refine(isValidVisit, INVALID_VISIT_ISSUE)
  .refine(
    (order) =>
      order.discountType !== 'percent' || order.discountValue <= MAX_PERCENT_DISCOUNT_VALUE,
    {
      path: ['discountValue'],
      error: `must be at most ${MAX_PERCENT_DISCOUNT_VALUE} for discountType percent`,
    },
  );

export const earlierVisitFieldsSchema = commonFieldsSchema
  .extend({ orderId: idSchema, visitStart: instantSchema, visitEnd: instantSchema })
  .refine(isValidVisit, INVALID_VISIT_ISSUE);

export const lineItemFieldsSchema = commonFieldsSchema
  .extend({
    orderId: idSchema,
    kind: z.enum(enums.lineItemKind.enumValues),
    partId: optionalId,
    name: requiredName,
    qtyMilli: quantityMilli.min(1),
    unitPriceMinor: amountMinor,
    unitCostMinor: amountMinor.nullable().default(null),
    removedAt: optionalInstant,
  })
  // The product of the two maximums overflows SQLite's integers, so no device could store it.
  .refine(
    (line) =>
      Math.round((line.qtyMilli * line.unitPriceMinor) / MILLI_PER_UNIT) <= MAX_AMOUNT_MINOR,
    { path: ['unitPriceMinor'], error: `times the quantity must be at most ${MAX_AMOUNT_MINOR}` },
  );

export const partFieldsSchema = commonFieldsSchema.extend({
  name: requiredName,
  sku: optionalName,
  category: optionalName,
  minStockMilli: quantityMilli.default(0),
  purchasePriceMinor: amountMinor.default(0),
  salePriceMinor: amountMinor.default(0),
});

export const stockMoveFieldsSchema = commonFieldsSchema.extend({
  partId: idSchema,
  reason: z.enum(enums.stockMoveReason.enumValues),
  deltaMilli: z.int().default(0),
  countedMilli: z.int().min(-MAX_QUANTITY_MILLI).max(MAX_QUANTITY_MILLI).nullable().default(null),
});

export const paymentFieldsSchema = commonFieldsSchema.extend({
  orderId: idSchema,
  kind: z.enum(enums.paymentKind.enumValues).default('payment'),
  amountMinor,
  waivedMinor: amountMinor.default(0),
  method: paymentMethodSchema,
  paidAt: instantSchema,
  receivedBy: optionalId,
});

export const expenseFieldsSchema = commonFieldsSchema.extend({
  amountMinor,
  category: expenseCategorySchema,
  note: optionalNotes,
  orderId: optionalId,
  spentAt: dateSchema,
});

export const certificateFieldsSchema = commonFieldsSchema.extend({
  orderId: idSchema,
  fileKey: fileKeySchema,
  totalMinor: amountMinor,
  currency: currencySchema,
  signed: z.boolean().default(false),
});

export const photoFieldsSchema = commonFieldsSchema.extend({
  orderId: idSchema,
  fileKey: fileKeySchema,
  kind: z.enum(enums.photoKind.enumValues),
});

export const priceListItemFieldsSchema = commonFieldsSchema.extend({
  name: requiredName,
  category: applianceCategorySchema.nullable().default(null),
  priceMinor: amountMinor,
});
