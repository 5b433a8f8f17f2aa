import { randomInt } from 'node:crypto';
import { and, eq, gt } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { inviteCodes } from '../../database/schema/workspaces.js';
import { ApiError } from '../../errors.js';
import { addSeconds, SECONDS_PER_HOUR } from '../../time.js';

// Omits the look-alikes 0 and O, and 1, I and L.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 6;
const CODE_LIFETIME_SECONDS = 72 * SECONDS_PER_HOUR;

// A code that is typed on a Russian keyboard looks right and consists of other code points.
const CYRILLIC_HOMOGLYPHS = 'АВСЕНКМРТХУ';
const LATIN_HOMOGLYPHS = 'ABCEHKMPTXY';

function generateInviteCode(): string {
  return Array.from({ length: CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}

function normalizeInviteCode(text: string): string {
  return [...text.toUpperCase().replace(/[\s-]/g, '')]
    .map((character) => LATIN_HOMOGLYPHS[CYRILLIC_HOMOGLYPHS.indexOf(character)] ?? character)
    .join('');
}

export async function replaceInviteCode(transaction: Executor, workspaceId: string): Promise<void> {
  await transaction.delete(inviteCodes).where(eq(inviteCodes.workspaceId, workspaceId));
  const { rowCount } = await transaction
    .insert(inviteCodes)
    .values({
      workspaceId,
      code: generateInviteCode(),
      expiresAt: addSeconds(new Date(), CODE_LIFETIME_SECONDS),
    })
    .onConflictDoNothing();

  // Another workspace has the generated code.
  if (rowCount === 0) await replaceInviteCode(transaction, workspaceId);
}

/** Returns the id of the workspace that `text` is the current invite code of. */
export async function resolveInviteCode(database: Executor, text: string): Promise<string> {
  const [inviteCode] = await database
    .select()
    .from(inviteCodes)
    .where(
      and(eq(inviteCodes.code, normalizeInviteCode(text)), gt(inviteCodes.expiresAt, new Date())),
    );
  if (!inviteCode) throw new ApiError('invalid_invite_code', 'inviteCode is unknown or expired');
  return inviteCode.workspaceId;
}
