import { and, eq, gt } from 'drizzle-orm';
import type { Database } from '../../database/connection.js';
import { devices, sessions } from '../../database/schema/accounts.js';
import { members } from '../../database/schema/workspaces.js';
import { ApiError } from '../../errors.js';
import { hashSecret } from '../../hash.js';
import { addSeconds, SECONDS_PER_MINUTE } from '../../time.js';

// Devices poll every few seconds; a write for each poll would dominate the database load.
const LAST_SEEN_RESOLUTION_SECONDS = 5 * SECONDS_PER_MINUTE;

export interface Caller {
  userId: string;
  deviceId: string;
  workspaceId: string | null;
  tokenHash: string;
}

export function createDeviceRevokedError(deviceId: string): ApiError {
  return new ApiError('device_revoked', `Device ${deviceId} is revoked`);
}

export async function authenticateToken(database: Database, token: string): Promise<Caller> {
  const now = new Date();
  const tokenHash = hashSecret(token);
  const [device] = await database
    .select({
      id: devices.id,
      userId: devices.userId,
      lastSeenAt: devices.lastSeenAt,
      workspaceId: members.workspaceId,
    })
    .from(sessions)
    .innerJoin(devices, eq(devices.id, sessions.deviceId))
    .leftJoin(members, eq(members.userId, devices.userId))
    .where(and(eq(sessions.tokenHash, tokenHash), gt(sessions.expiresAt, now)));
  if (!device) throw new ApiError('unauthorized', 'The bearer token is unknown or expired');
  if (!device.userId) throw createDeviceRevokedError(device.id);

  if (addSeconds(device.lastSeenAt, LAST_SEEN_RESOLUTION_SECONDS) < now) {
    await database.update(devices).set({ lastSeenAt: now }).where(eq(devices.id, device.id));
  }
  return { userId: device.userId, deviceId: device.id, workspaceId: device.workspaceId, tokenHash };
}
