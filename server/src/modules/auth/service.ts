import { randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { getSingleRow, type Database, type Executor } from '../../database/connection.js';
import { devices, sessions, users } from '../../database/schema/accounts.js';
import { hashSecret } from '../../hash.js';
import { addSeconds, SECONDS_PER_DAY } from '../../time.js';
import { findWorkspaceId, listFormerWorkspaceIds } from '../workspace/access.js';
import { getWorkspace } from '../workspace/service.js';
import { createDeviceRevokedError, type Caller } from './caller.js';
import type { Session, SessionRequest } from './schemas.js';

const TOKEN_BYTES = 32;
const SESSION_LIFETIME_SECONDS = 30 * SECONDS_PER_DAY;

type DeviceIdentity = Pick<typeof devices.$inferSelect, 'id' | 'userId'>;

export async function findDevice(
  database: Executor,
  deviceKey: string,
): Promise<DeviceIdentity | undefined> {
  const [device] = await database
    .select()
    .from(devices)
    .where(eq(devices.keyHash, hashSecret(deviceKey)));
  return device;
}

export function createAccount(
  database: Database,
  { deviceKey, deviceName }: SessionRequest,
): Promise<DeviceIdentity> {
  return database.transaction(async (transaction) => {
    const user = await transaction.insert(users).values({}).returning().then(getSingleRow);
    const device = await transaction
      .insert(devices)
      .values({ userId: user.id, keyHash: hashSecret(deviceKey), name: deviceName })
      .onConflictDoUpdate({ target: devices.keyHash, set: { lastSeenAt: new Date() } })
      .returning()
      .then(getSingleRow);

    // A concurrent request with the same key has created the account first.
    if (device.userId !== user.id) await transaction.delete(users).where(eq(users.id, user.id));
    return device;
  });
}

export async function createSession(
  database: Executor,
  { id: deviceId, userId }: DeviceIdentity,
): Promise<Session> {
  if (!userId) throw createDeviceRevokedError(deviceId);

  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  const expiresAt = addSeconds(new Date(), SESSION_LIFETIME_SECONDS);
  await database.insert(sessions).values({ tokenHash: hashSecret(token), deviceId, expiresAt });

  const user = await database.select().from(users).where(eq(users.id, userId)).then(getSingleRow);
  const workspaceId = await findWorkspaceId(database, userId);
  return {
    token,
    userId,
    deviceId,
    email: user.email,
    workspace: workspaceId ? await getWorkspace(database, workspaceId) : null,
    formerWorkspaceIds: await listFormerWorkspaceIds(database, userId),
    serverTime: new Date().toISOString(),
  };
}

export async function deleteSession(database: Database, caller: Caller): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, caller.tokenHash));
}
