import { object, string, type InferType } from 'yup';

import { CURRENCIES } from '../currencies';
import { MAX_NAME_LENGTH } from '../limits';
import { createOptionalTextSchema, createRequiredTextSchema } from './fields';

const MAX_EMAIL_LENGTH = 254;

const nameSchema = createRequiredTextSchema(MAX_NAME_LENGTH);

const optionalEmailSchema = createOptionalTextSchema(MAX_EMAIL_LENGTH)
  .lowercase()
  .email('email_invalid')
  // Yup accepts a domain without a dot, which the server refuses.
  .matches(/\.[a-z]{2,}$/, 'email_invalid');

/** A code is often typed or pasted in groups. */
const codeSchema = string()
  .transform((text: string) => text.replace(/[\s-]/g, ''))
  .defined();

export const recoveryEmailSchema = object({ email: optionalEmailSchema.required('required') });

export const emailCodeSchema = object({
  code: codeSchema.matches(/^\d{6}$/, 'email_code_invalid'),
});

// One form holds the fields of both schemas; `noUnknown` strips those of the other.
export const newWorkspaceSchema = object({
  name: nameSchema,
  displayName: nameSchema,
  currency: string().oneOf(CURRENCIES).required('required'),
  email: optionalEmailSchema,
}).noUnknown();

export const joinRequestSchema = object({
  inviteCode: codeSchema.length(6, 'invite_code_invalid'),
  displayName: nameSchema,
}).noUnknown();

export type CreateWorkspaceOutput = InferType<typeof newWorkspaceSchema>;
export type JoinWorkspaceOutput = InferType<typeof joinRequestSchema>;
