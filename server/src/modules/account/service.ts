import { and, eq, isNull, notExists } from 'drizzle-orm';
import { getSingleRow, type Database, type Executor } from '../../database/connection.js';
import { devices, sessions, users } from '../../database/schema/accounts.js';
import { ApiError } from '../../errors.js';
import type { Caller } from '../auth/caller.js';
import type { Session } from '../auth/schemas.js';
import { createSession } from '../auth/service.js';
import { findWorkspaceId, lockWorkspace } from '../workspace/access.js';
import { leaveWorkspace } from '../workspace/members.js';
import { publishNewInviteCode } from '../workspace/service.js';
import { redeemEmailCode } from './emailCodes.js';
import type { Account, EmailConfirmation } from './schemas.js';

const REVOKED_DEVICE_VALUES = { userId: null, name: '' };

async function findUserIdByEmail(database: Executor, email: string): Promise<string | undefined> {
  const [user] = await database.select().from(users).where(eq(users.email, email));
  return user?.id;
}

/** Keeps the user from creating or joining a workspace until the transaction ends. */
async function lockUser(transaction: Executor, userId: string): Promise<void> {
  await transaction.select().from(users).where(eq(users.id, userId)).for('update');
}

export async function getAccount(
  database: Executor,
  { userId, deviceId }: Caller,
): Promise<Account> {
  const user = await database.select().from(users).where(eq(users.id, userId)).then(getSingleRow);
  const userDevices = await database
    .select()
    .from(devices)
    .where(eq(devices.userId, userId))
    .orderBy(devices.createdAt);

  return {
    userId,
    email: user.email,
    devices: userDevices.map((device) => ({
      id: device.id,
      name: device.name,
      createdAt: device.createdAt.toISOString(),
      lastSeenAt: device.lastSeenAt.toISOString(),
      isCurrent: device.id === deviceId,
    })),
  };
}

export function revokeDevice(database: Database, caller: Caller, deviceId: string): Promise<void> {
  const { userId, workspaceId } = caller;
  return database.transaction(async (transaction) => {
    // A lost device displays the invite code, with which its holder could join as a new member.
    if (workspaceId && deviceId !== caller.deviceId) {
      await lockWorkspace(transaction, { userId, workspaceId });
      await publishNewInviteCode(transaction, workspaceId);
    }

    const { rowCount } = await transaction
      .update(devices)
      .set(REVOKED_DEVICE_VALUES)
      .where(and(eq(devices.id, deviceId), eq(devices.userId, userId)));
    if (rowCount === 0) throw new ApiError('not_found', `The account has no device ${deviceId}`);
  });
}

export function confirmEmail(
  database: Database,
  caller: Caller,
  confirmation: EmailConfirmation,
): Promise<Account> {
  return redeemEmailCode(database, caller.deviceId, confirmation, async (transaction) => {
    const { email } = confirmation;
    const existingUserId = await findUserIdByEmail(transaction, email);
    if (existingUserId && existingUserId !== caller.userId) {
      throw new ApiError('email_in_use', 'email belongs to another account');
    }
    await transaction.update(users).set({ email }).where(eq(users.id, caller.userId));
    return getAccount(transaction, caller);
  });
}

/** Deletes an account that has neither a device nor a recovery address. */
async function deleteUserIfUnreachable(transaction: Executor, userId: string): Promise<void> {
  const userDevices = transaction.select().from(devices).where(eq(devices.userId, userId));
  await transaction
    .delete(users)
    .where(and(eq(users.id, userId), isNull(users.email), notExists(userDevices)));
}

export function recoverAccount(
  database: Database,
  caller: Caller,
  confirmation: EmailConfirmation,
): Promise<Session> {
  return redeemEmailCode(database, caller.deviceId, confirmation, async (transaction) => {
    const userId = await findUserIdByEmail(transaction, confirmation.email);
    if (!userId) throw new ApiError('account_not_found', 'No account has this email');

    await lockUser(transaction, caller.userId);
    if (userId !== caller.userId && (await findWorkspaceId(transaction, caller.userId))) {
      throw new ApiError(
        'already_in_workspace',
        `User ${caller.userId} must leave the workspace first`,
      );
    }

    await transaction.update(devices).set({ userId }).where(eq(devices.id, caller.deviceId));
    await transaction.delete(sessions).where(eq(sessions.deviceId, caller.deviceId));
    await deleteUserIfUnreachable(transaction, caller.userId);
    return createSession(transaction, { id: caller.deviceId, userId });
  });
}

export function deleteAccount(database: Database, { userId }: Caller): Promise<void> {
  return database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const workspaceId = await findWorkspaceId(transaction, userId);
    if (workspaceId) await leaveWorkspace(transaction, { userId, workspaceId });

    await transaction.update(devices).set(REVOKED_DEVICE_VALUES).where(eq(devices.userId, userId));
    await transaction.delete(users).where(eq(users.id, userId));
  });
}
