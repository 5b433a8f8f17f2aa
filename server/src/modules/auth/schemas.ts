import { z } from 'zod';
import type { ZodOpenApiPathsObject } from 'zod-openapi';
import { describeOperation } from '../../openapi/operation.js';
import { createTextSchema, idSchema, instantSchema, MAX_NAME_LENGTH } from '../../validation.js';
import { workspaceSchema } from '../workspace/schemas.js';

export const sessionRequestSchema = z
  .object({
    deviceKey: z
      .string()
      .regex(/^[0-9a-fA-F]{64}$/)
      .toLowerCase(),
    deviceName: createTextSchema(MAX_NAME_LENGTH),
  })
  .meta({ id: 'SessionRequest' });

export const sessionSchema = z
  .object({
    token: z.string(),
    userId: idSchema,
    deviceId: idSchema,
    email: z.string().nullable(),
    workspace: workspaceSchema.nullable(),
    formerWorkspaceIds: z
      .array(idSchema)
      .describe('Workspaces that the user left or was removed from'),
    serverTime: instantSchema,
  })
  .meta({ id: 'Session' });

export type SessionRequest = z.infer<typeof sessionRequestSchema>;
export type Session = z.infer<typeof sessionSchema>;

export const authPaths: ZodOpenApiPathsObject = {
  '/auth/session': {
    post: describeOperation({
      operationId: 'createSession',
      summary: 'Signs a device in; an unknown deviceKey creates an account',
      security: [],
      body: sessionRequestSchema,
      response: sessionSchema,
    }),
    delete: describeOperation({
      operationId: 'deleteSession',
      summary: 'Invalidates the bearer token',
    }),
  },
};
