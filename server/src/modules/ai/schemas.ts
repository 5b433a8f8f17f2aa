import { z } from 'zod';
import type { ZodOpenApiPathsObject } from 'zod-openapi';
import { describeOperation } from '../../openapi/operation.js';
import {
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  languageSchema,
  MAX_ADDRESS_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
} from '../../validation.js';
import {
  applianceCategorySchema,
  expenseCategorySchema,
  MAX_CLIENT_NAME_LENGTH,
  MAX_FAULT_LENGTH,
  paymentMethodSchema,
} from '../sync/recordSchemas.js';
import { currencySchema } from '../workspace/schemas.js';

const MAX_MESSAGE_LENGTH = 4000;
const MAX_UTC_OFFSET_MINUTES = 14 * 60;

const timeSchema = z.iso.time({ precision: z.TimePrecision.Minute });

const chatMessageSchema = z
  .object({
    role: z.enum(['user', 'assistant']),
    text: createRequiredTextSchema(MAX_MESSAGE_LENGTH),
  })
  .meta({ id: 'ChatMessage' });

const diagnoseContextSchema = z
  .object({
    category: applianceCategorySchema,
    brand: createTextSchema(MAX_NAME_LENGTH).nullish(),
    model: createTextSchema(MAX_NAME_LENGTH).nullish(),
  })
  .meta({ id: 'DiagnoseContext' });

const dispatcherContextSchema = z
  .object({
    localDate: dateSchema,
    localTime: timeSchema,
    utcOffsetMinutes: z.int().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES),
  })
  .partial()
  .meta({ id: 'DispatcherContext', description: "Defaults to the server's time in UTC." });

// The finance schemas are strict and have no free text, so they cannot carry a name or a note.
const periodTotalsSchema = z
  .strictObject({
    firstDate: dateSchema,
    lastDate: dateSchema,
    incomeMinor: z.int(),
    expensesMinor: z.int(),
    profitMinor: z.int(),
    doneOrderCount: z.int(),
    averageTotalMinor: z.int(),
    expensesByCategoryMinor: z.partialRecord(expenseCategorySchema, z.int()),
    incomeByMethodMinor: z.partialRecord(paymentMethodSchema, z.int()),
  })
  .meta({ id: 'PeriodTotals' });

const financeContextSchema = z
  .strictObject({
    currency: currencySchema,
    localDate: dateSchema,
    period: periodTotalsSchema,
    previousPeriod: periodTotalsSchema,
  })
  .partial()
  .meta({ id: 'FinanceContext' });

const conversationSchema = z.object({
  language: languageSchema,
  messages: z
    .array(chatMessageSchema)
    .refine((messages) => messages.at(-1)?.role === 'user', 'must end with a user message'),
});

export const chatRequestSchema = z
  .discriminatedUnion('mode', [
    conversationSchema.extend({ mode: z.literal('diagnose'), context: diagnoseContextSchema }),
    conversationSchema.extend({
      mode: z.literal('dispatcher'),
      context: dispatcherContextSchema.default({}),
    }),
    conversationSchema.extend({
      mode: z.literal('finance'),
      context: financeContextSchema.default({}),
    }),
  ])
  .meta({ id: 'ChatRequest' });

export const draftSchema = z
  .object({
    clientName: createRequiredTextSchema(MAX_CLIENT_NAME_LENGTH).nullable(),
    phone: createRequiredTextSchema(MAX_NAME_LENGTH).nullable(),
    address: createRequiredTextSchema(MAX_ADDRESS_LENGTH).nullable(),
    category: applianceCategorySchema.nullable(),
    brand: createRequiredTextSchema(MAX_NAME_LENGTH).nullable(),
    model: createRequiredTextSchema(MAX_NAME_LENGTH).nullable(),
    fault: createRequiredTextSchema(MAX_FAULT_LENGTH).nullable(),
    errorCode: createRequiredTextSchema(MAX_NAME_LENGTH).nullable(),
    visitDate: dateSchema.nullable(),
    visitStartTime: timeSchema.nullable(),
    visitEndTime: timeSchema.nullable(),
    notes: createRequiredTextSchema(MAX_NOTES_LENGTH).nullable(),
  })
  .meta({ id: 'Draft', description: 'The date and the times are local to the device.' });

const chatResponseSchema = z
  .object({ text: z.string(), draft: draftSchema.optional() })
  .meta({ id: 'ChatResponse' });

export type ChatRequest = z.infer<typeof chatRequestSchema>;
export type ChatResponse = z.infer<typeof chatResponseSchema>;
export type DispatcherContext = z.infer<typeof dispatcherContextSchema>;
export type FinanceContext = z.infer<typeof financeContextSchema>;
export type PeriodTotals = z.infer<typeof periodTotalsSchema>;
export type Draft = z.infer<typeof draftSchema>;

export const aiPaths: ZodOpenApiPathsObject = {
  '/ai/chat': {
    post: describeOperation({
      operationId: 'sendChatRequest',
      summary: 'Returns advice, or in dispatcher mode the draft order that the text describes',
      body: chatRequestSchema,
      response: chatResponseSchema,
    }),
  },
};
