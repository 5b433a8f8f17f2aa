import { and, eq, notInArray } from 'drizzle-orm';
import type { Database, Executor } from '../../database/connection.js';
import { orders } from '../../database/schema/records.js';
import {
  appliedChanges,
  formerMembers,
  members,
  workspaces,
} from '../../database/schema/workspaces.js';
import { ApiError } from '../../errors.js';
import { writeBatch } from '../sync/batch.js';
import { mergeChange, type RecordWrite } from '../sync/merge.js';
import { CLOSED_ORDER_STATUSES } from '../sync/orders.js';
import {
  getOwnerId,
  lockWorkspace,
  lockWorkspaceAsOwner,
  type LockedWorkspace,
  type Membership,
} from './access.js';
import type { Workspace } from './schemas.js';
import { getWorkspace, publishNewInviteCode, publishWorkspaceChange } from './service.js';

function assertMemberExists(workspace: LockedWorkspace, userId: string): void {
  if (!workspace.members.some((member) => member.userId === userId)) {
    throw new ApiError('not_found', `User ${userId} is not a member of the workspace`);
  }
}

async function unassignOpenOrders(transaction: Executor, membership: Membership): Promise<void> {
  const openOrders = await transaction
    .select({ id: orders.id })
    .from(orders)
    .where(
      and(
        eq(orders.workspaceId, membership.workspaceId),
        eq(orders.assignedTo, membership.userId),
        notInArray(orders.status, CLOSED_ORDER_STATUSES),
      ),
    );

  const workspace = await lockWorkspace(transaction, membership, openOrders.length);
  const updatedAt = new Date(Math.max(Date.now(), workspace.latestTimestampMs)).toISOString();
  const writes = openOrders.map(({ id }): RecordWrite => ({
    id,
    table: 'orders',
    recordId: id,
    payload: { assignedTo: null },
    updatedAt,
  }));
  await writeBatch(transaction, workspace, writes, mergeChange);
}

async function deleteMembership(transaction: Executor, membership: Membership): Promise<void> {
  await unassignOpenOrders(transaction, membership);
  await transaction.delete(members).where(eq(members.userId, membership.userId));
  await transaction.insert(formerMembers).values(membership);
  await publishNewInviteCode(transaction, membership.workspaceId);
}

/** The workspace is deleted with its last member, since nobody could reach it afterwards. */
export async function leaveWorkspace(transaction: Executor, membership: Membership): Promise<void> {
  const workspace = await lockWorkspace(transaction, membership);
  if (getOwnerId(workspace.members) !== membership.userId) {
    await deleteMembership(transaction, membership);
    return;
  }
  if (workspace.members.length > 1) {
    throw new ApiError(
      'ownership_transfer_required',
      `The owner cannot leave a workspace with ${workspace.members.length} members`,
    );
  }
  await transaction.delete(appliedChanges).where(eq(appliedChanges.workspaceId, workspace.id));
  await transaction.delete(workspaces).where(eq(workspaces.id, workspace.id));
  await transaction.insert(formerMembers).values(membership);
}

export function removeMember(
  database: Database,
  membership: Membership,
  userId: string,
): Promise<void> {
  return database.transaction(async (transaction) => {
    if (userId === membership.userId) return leaveWorkspace(transaction, membership);

    const workspace = await lockWorkspaceAsOwner(transaction, membership);
    assertMemberExists(workspace, userId);
    return deleteMembership(transaction, { userId, workspaceId: workspace.id });
  });
}

export function transferOwnership(
  database: Database,
  membership: Membership,
  userId: string,
): Promise<Workspace> {
  return database.transaction(async (transaction) => {
    const workspace = await lockWorkspaceAsOwner(transaction, membership);
    assertMemberExists(workspace, userId);
    await transaction
      .update(members)
      .set({ role: 'member' })
      .where(eq(members.userId, membership.userId));
    await transaction.update(members).set({ role: 'owner' }).where(eq(members.userId, userId));
    await publishWorkspaceChange(transaction, workspace.id);
    return getWorkspace(transaction, workspace.id);
  });
}

export function renameMember(
  database: Database,
  membership: Membership,
  displayName: string,
): Promise<Workspace> {
  return database.transaction(async (transaction) => {
    const { id } = await lockWorkspace(transaction, membership);
    await transaction
      .update(members)
      .set({ displayName })
      .where(eq(members.userId, membership.userId));
    await publishWorkspaceChange(transaction, id);
    return getWorkspace(transaction, id);
  });
}
