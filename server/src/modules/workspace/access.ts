import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import {
  formerMembers,
  members,
  workspaces,
  type WorkspaceRow,
} from '../../database/schema/workspaces.js';
import { ApiError } from '../../errors.js';
import type { Caller } from '../auth/caller.js';
import type { Member } from './schemas.js';

export interface Membership {
  userId: string;
  workspaceId: string;
}

export interface LockedWorkspace extends WorkspaceRow {
  members: Member[];
}

export async function findWorkspaceId(
  database: Executor,
  userId: string,
): Promise<string | undefined> {
  const [member] = await database.select().from(members).where(eq(members.userId, userId));
  return member?.workspaceId;
}

export async function listFormerWorkspaceIds(
  database: Executor,
  userId: string,
): Promise<string[]> {
  const rows = await database.select().from(formerMembers).where(eq(formerMembers.userId, userId));
  return rows.map((row) => row.workspaceId);
}

export function listMembers(database: Executor, workspaceId: string): Promise<Member[]> {
  return database
    .select({ userId: members.userId, displayName: members.displayName, role: members.role })
    .from(members)
    .where(eq(members.workspaceId, workspaceId))
    .orderBy(members.createdAt, members.userId);
}

function createMemberRemovedError(userId: string): ApiError {
  return new ApiError('member_removed', `User ${userId} is no longer a member of the workspace`);
}

/**
 * Returns the caller's membership, which must be in `requestedWorkspaceId` if that is given.
 * `member_removed` makes a device erase its data, so it is reported only for a recorded removal.
 */
export async function requireMembership(
  database: Executor,
  { userId, workspaceId }: Caller,
  requestedWorkspaceId = workspaceId,
): Promise<Membership> {
  if (workspaceId && workspaceId === requestedWorkspaceId) return { userId, workspaceId };

  const formerIds = await listFormerWorkspaceIds(database, userId);
  const isRemoved = requestedWorkspaceId
    ? formerIds.includes(requestedWorkspaceId)
    : formerIds.length > 0;
  if (isRemoved) throw createMemberRemovedError(userId);
  if (!workspaceId) throw new ApiError('workspace_required', `User ${userId} has no workspace`);
  throw new ApiError(
    'workspace_mismatch',
    `User ${userId} is not a member of workspace ${requestedWorkspaceId}`,
  );
}

/**
 * Locks the workspace row until the transaction ends, and reserves the `versionCount` versions
 * that end with the returned `version`. Every write to a workspace starts here, so versions
 * commit in order and writers cannot deadlock.
 */
export async function lockWorkspace(
  transaction: Executor,
  { userId, workspaceId }: Membership,
  versionCount = 0,
): Promise<LockedWorkspace> {
  const [workspace] = await transaction
    .update(workspaces)
    .set({ version: sql`${workspaces.version} + ${versionCount}` })
    .where(eq(workspaces.id, workspaceId))
    .returning();

  // The member may have been removed while this request waited for the lock.
  const currentMembers = await listMembers(transaction, workspaceId);
  if (!workspace || !currentMembers.some((member) => member.userId === userId)) {
    throw createMemberRemovedError(userId);
  }
  return { ...workspace, members: currentMembers };
}

export function getOwnerId(workspaceMembers: Member[]): string {
  const owner = workspaceMembers.find((member) => member.role === 'owner');
  if (!owner) throw new Error(`None of the ${workspaceMembers.length} members has the role owner`);
  return owner.userId;
}

export async function lockWorkspaceAsOwner(
  transaction: Executor,
  membership: Membership,
): Promise<LockedWorkspace> {
  const workspace = await lockWorkspace(transaction, membership);
  if (getOwnerId(workspace.members) !== membership.userId) {
    throw new ApiError('owner_required', `User ${membership.userId} does not own the workspace`);
  }
  return workspace;
}
