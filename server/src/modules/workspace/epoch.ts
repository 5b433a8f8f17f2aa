import { sql } from 'drizzle-orm';
import type { Database } from '../../database/connection.js';
import { emailCodes } from '../../database/schema/accounts.js';
import { workspaces } from '../../database/schema/workspaces.js';
import { replaceInviteCode } from './inviteCodes.js';

/**
 * Returns a version above all that were issued before a restore, including the lost ones: no
 * workspace averages a change per millisecond. Versions therefore compare across epochs.
 */
export function generateEpoch(): number {
  return Date.now();
}

/** Marks every workspace as restored from a backup, and returns their number. */
export async function startNewEpoch(database: Database): Promise<number> {
  const epoch = sql`greatest(${workspaces.version} + 1, ${generateEpoch()})`;

  const workspaceCount = await database.transaction(async (transaction) => {
    const restoredWorkspaces = await transaction
      .update(workspaces)
      .set({
        backupEpoch: workspaces.epoch,
        backupVersion: workspaces.version,
        epoch,
        version: epoch,
        settingsVersion: epoch,
        needsReview: true,
      })
      .returning({ id: workspaces.id });

    // The backup can hold codes that have been replaced or used since.
    for (const { id } of restoredWorkspaces) await replaceInviteCode(transaction, id);
    await transaction.delete(emailCodes);
    return restoredWorkspaces.length;
  });

  // A dump has no planner statistics.
  await database.execute(sql`analyze`);
  return workspaceCount;
}
