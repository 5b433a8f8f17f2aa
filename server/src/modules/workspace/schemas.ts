import { z } from 'zod';
import type { ZodOpenApiPathsObject } from 'zod-openapi';
import { describeOperation } from '../../openapi/operation.js';
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
} from '../../validation.js';
import { CURRENCIES } from '../../currencies.js';

const MAX_WARRANTY_MONTHS = 120;

export const currencySchema = z.enum(CURRENCIES).meta({ id: 'Currency' });
export const displayNameSchema = createRequiredTextSchema(MAX_NAME_LENGTH);
export const warrantyMonthsSchema = z.int().min(0).max(MAX_WARRANTY_MONTHS);

const workspaceNameSchema = createRequiredTextSchema(MAX_NAME_LENGTH);
const countrySchema = z
  .string()
  .regex(/^[A-Z]{2}$/)
  .describe('ISO 3166-1 alpha-2');

const memberSchema = z
  .object({ userId: idSchema, displayName: z.string(), role: z.enum(['owner', 'member']) })
  .meta({ id: 'Member' });

const settingsSchema = z.object({
  name: workspaceNameSchema,
  currency: currencySchema,
  country: countrySchema,
  certificateHeader: createTextSchema(MAX_NOTES_LENGTH),
  defaultWarrantyMonths: warrantyMonthsSchema,
  needsReview: z
    .boolean()
    .describe('Set by a restore, until the owner has reviewed the members and devices'),
});

export const workspaceSchema = z
  .object({
    id: idSchema,
    ...settingsSchema.shape,
    inviteCode: z.string(),
    inviteCodeExpiresAt: instantSchema,
    ownerId: idSchema,
    members: z.array(memberSchema),
  })
  .meta({ id: 'Workspace' });

export const createWorkspaceRequestSchema = z
  .object({
    id: idSchema
      .optional()
      .describe('Only to recreate a workspace that a device holds and a restored server lacks'),
    name: workspaceNameSchema,
    currency: currencySchema.default('RUB'),
    country: countrySchema.optional(),
    displayName: displayNameSchema,
  })
  .meta({ id: 'CreateWorkspaceRequest' });

export const joinWorkspaceRequestSchema = z
  .object({ inviteCode: createRequiredTextSchema(MAX_NAME_LENGTH), displayName: displayNameSchema })
  .meta({ id: 'JoinWorkspaceRequest' });

export const updateWorkspaceRequestSchema = settingsSchema
  .partial()
  .meta({ id: 'UpdateWorkspaceRequest' });

export const memberReferenceSchema = z.object({ userId: idSchema });

export type Member = z.infer<typeof memberSchema>;
export type Workspace = z.infer<typeof workspaceSchema>;
export type CreateWorkspaceRequest = z.infer<typeof createWorkspaceRequestSchema>;
export type JoinWorkspaceRequest = z.infer<typeof joinWorkspaceRequestSchema>;
export type UpdateWorkspaceRequest = z.infer<typeof updateWorkspaceRequestSchema>;

export const workspacePaths: ZodOpenApiPathsObject = {
  '/workspaces': {
    post: describeOperation({
      operationId: 'createWorkspace',
      summary: 'Creates a workspace that the user owns',
      body: createWorkspaceRequestSchema,
      response: workspaceSchema,
    }),
  },
  '/workspaces/join': {
    post: describeOperation({
      operationId: 'joinWorkspace',
      summary: 'Adds the user to the workspace of an invite code',
      body: joinWorkspaceRequestSchema,
      response: workspaceSchema,
    }),
  },
  '/workspaces/current': {
    get: describeOperation({
      operationId: 'getWorkspace',
      summary: "Returns the user's workspace",
      response: workspaceSchema,
    }),
    patch: describeOperation({
      operationId: 'updateWorkspace',
      summary: 'Changes the settings (owner only)',
      body: updateWorkspaceRequestSchema,
      response: workspaceSchema,
    }),
  },
  '/workspaces/current/invite-code': {
    post: describeOperation({
      operationId: 'renewInviteCode',
      summary: 'Replaces the invite code (owner only)',
      response: workspaceSchema,
    }),
  },
  '/workspaces/current/owner': {
    post: describeOperation({
      operationId: 'transferOwnership',
      summary: 'Makes another member the owner (owner only)',
      body: memberReferenceSchema,
      response: workspaceSchema,
    }),
  },
  '/workspaces/current/members/{userId}': {
    delete: describeOperation({
      operationId: 'removeMember',
      summary: 'Removes a member (owner only) or leaves the workspace',
      description: 'When the last member leaves, the workspace is deleted with all its data.',
      requestParams: { path: memberReferenceSchema },
    }),
  },
};
