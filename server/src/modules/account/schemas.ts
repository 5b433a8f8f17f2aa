import { z } from 'zod';
import type { ZodOpenApiPathsObject } from 'zod-openapi';
import { describeOperation } from '../../openapi/operation.js';
import { idSchema, instantSchema, languageSchema } from '../../validation.js';
import { sessionSchema } from '../auth/schemas.js';
import { displayNameSchema, workspaceSchema } from '../workspace/schemas.js';

const MAX_EMAIL_LENGTH = 254;

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { abort: true })
  .check(z.email());

const deviceSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    createdAt: instantSchema,
    lastSeenAt: instantSchema,
    isCurrent: z.boolean(),
  })
  .meta({ id: 'Device' });

const accountSchema = z
  .object({ userId: idSchema, email: z.string().nullable(), devices: z.array(deviceSchema) })
  .meta({ id: 'Account' });

export const updateAccountRequestSchema = z
  .object({ displayName: displayNameSchema })
  .meta({ id: 'UpdateAccountRequest' });

export const emailCodeRequestSchema = z
  .object({ email: emailSchema, language: languageSchema })
  .meta({ id: 'EmailCodeRequest' });

export const emailConfirmationSchema = z
  .object({
    email: emailSchema,
    code: z
      .string()
      .overwrite((code) => code.replace(/[\s-]/g, ''))
      .regex(/^\d{6}$/),
  })
  .meta({ id: 'EmailConfirmation' });

export const deviceParamsSchema = z.object({ deviceId: idSchema });

export type Account = z.infer<typeof accountSchema>;
export type EmailCodeRequest = z.infer<typeof emailCodeRequestSchema>;
export type EmailConfirmation = z.infer<typeof emailConfirmationSchema>;

export const accountPaths: ZodOpenApiPathsObject = {
  '/account': {
    get: describeOperation({
      operationId: 'getAccount',
      summary: 'Returns the recovery address and the active devices',
      response: accountSchema,
    }),
    patch: describeOperation({
      operationId: 'updateAccount',
      summary: "Changes the user's display name in the workspace",
      body: updateAccountRequestSchema,
      response: workspaceSchema,
    }),
    delete: describeOperation({
      operationId: 'deleteAccount',
      summary: 'Deletes the account, and its workspace if it has no other member',
    }),
  },
  '/account/devices/{deviceId}': {
    delete: describeOperation({
      operationId: 'revokeDevice',
      summary: 'Revokes a device of the account',
      requestParams: { path: deviceParamsSchema },
    }),
  },
  '/account/email/code': {
    post: describeOperation({
      operationId: 'sendEmailCode',
      summary: 'Mails a one-time code that only the requesting device can use',
      body: emailCodeRequestSchema,
    }),
  },
  '/account/email/confirm': {
    post: describeOperation({
      operationId: 'confirmEmail',
      summary: 'Sets the recovery address of the account',
      body: emailConfirmationSchema,
      response: accountSchema,
    }),
  },
  '/account/recover': {
    post: describeOperation({
      operationId: 'recoverAccount',
      summary: 'Moves the device to the account that has this recovery address',
      body: emailConfirmationSchema,
      response: sessionSchema,
    }),
  },
};
