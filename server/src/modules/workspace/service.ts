import { and, eq, sql } from 'drizzle-orm';
import { COUNTRY_BY_CURRENCY } from '../../currencies.js';
import { getSingleRow, type Database, type Executor } from '../../database/connection.js';
import {
  formerMembers,
  inviteCodes,
  members,
  workspaces,
} from '../../database/schema/workspaces.js';
import { ApiError } from '../../errors.js';
import { getOwnerId, listMembers, lockWorkspaceAsOwner, type Membership } from './access.js';
import { generateEpoch } from './epoch.js';
import { replaceInviteCode, resolveInviteCode } from './inviteCodes.js';
import type {
  CreateWorkspaceRequest,
  JoinWorkspaceRequest,
  Member,
  UpdateWorkspaceRequest,
  Workspace,
} from './schemas.js';

export async function getWorkspace(database: Executor, workspaceId: string): Promise<Workspace> {
  const { workspace, inviteCode } = await database
    .select({ workspace: workspaces, inviteCode: inviteCodes })
    .from(workspaces)
    .innerJoin(inviteCodes, eq(inviteCodes.workspaceId, workspaces.id))
    .where(eq(workspaces.id, workspaceId))
    .then(getSingleRow);
  const workspaceMembers = await listMembers(database, workspaceId);

  return {
    id: workspace.id,
    name: workspace.name,
    currency: workspace.currency,
    country: workspace.country,
    certificateHeader: workspace.certificateHeader,
    defaultWarrantyMonths: workspace.defaultWarrantyMonths,
    needsReview: workspace.needsReview,
    inviteCode: inviteCode.code,
    inviteCodeExpiresAt: inviteCode.expiresAt.toISOString(),
    ownerId: getOwnerId(workspaceMembers),
    members: workspaceMembers,
  };
}

/** Stores `settings`, if any, and makes the next pull of every device include the workspace. */
export async function publishWorkspaceChange(
  transaction: Executor,
  workspaceId: string,
  settings: UpdateWorkspaceRequest = {},
): Promise<void> {
  const nextVersion = sql`${workspaces.version} + 1`;
  await transaction
    .update(workspaces)
    .set({ ...settings, version: nextVersion, settingsVersion: nextVersion })
    .where(eq(workspaces.id, workspaceId));
}

export async function publishNewInviteCode(
  transaction: Executor,
  workspaceId: string,
): Promise<void> {
  await replaceInviteCode(transaction, workspaceId);
  await publishWorkspaceChange(transaction, workspaceId);
}

async function addMember(
  transaction: Executor,
  workspaceId: string,
  member: Member,
): Promise<void> {
  const { rowCount } = await transaction
    .insert(members)
    .values({ ...member, workspaceId })
    .onConflictDoNothing();
  if (rowCount === 0) {
    throw new ApiError('already_in_workspace', `User ${member.userId} already has a workspace`);
  }
  await transaction
    .delete(formerMembers)
    .where(
      and(eq(formerMembers.userId, member.userId), eq(formerMembers.workspaceId, workspaceId)),
    );
}

export function createWorkspace(
  database: Database,
  userId: string,
  request: CreateWorkspaceRequest,
): Promise<Workspace> {
  const { id, name, currency, country = COUNTRY_BY_CURRENCY[currency], displayName } = request;
  // A recreated workspace starts in a new epoch, so that devices send their records back.
  const epoch = id ? generateEpoch() : 0;

  return database.transaction(async (transaction) => {
    const [workspace] = await transaction
      .insert(workspaces)
      .values({ id, name, currency, country, epoch, version: epoch })
      .onConflictDoNothing()
      .returning();
    if (!workspace) throw new ApiError('workspace_exists', `Workspace ${id} already exists`);

    await addMember(transaction, workspace.id, { userId, displayName, role: 'owner' });
    await publishNewInviteCode(transaction, workspace.id);
    return getWorkspace(transaction, workspace.id);
  });
}

export function joinWorkspace(
  database: Database,
  userId: string,
  { inviteCode, displayName }: JoinWorkspaceRequest,
): Promise<Workspace> {
  return database.transaction(async (transaction) => {
    const workspaceId = await resolveInviteCode(transaction, inviteCode);
    await publishWorkspaceChange(transaction, workspaceId);
    // The code may have been replaced while the statement above waited for the workspace lock.
    await resolveInviteCode(transaction, inviteCode);
    await addMember(transaction, workspaceId, { userId, displayName, role: 'member' });
    return getWorkspace(transaction, workspaceId);
  });
}

export function updateWorkspace(
  database: Database,
  membership: Membership,
  settings: UpdateWorkspaceRequest,
): Promise<Workspace> {
  return database.transaction(async (transaction) => {
    const { id } = await lockWorkspaceAsOwner(transaction, membership);
    await publishWorkspaceChange(transaction, id, settings);
    return getWorkspace(transaction, id);
  });
}

export function renewInviteCode(database: Database, membership: Membership): Promise<Workspace> {
  return database.transaction(async (transaction) => {
    const { id } = await lockWorkspaceAsOwner(transaction, membership);
    await publishNewInviteCode(transaction, id);
    return getWorkspace(transaction, id);
  });
}
