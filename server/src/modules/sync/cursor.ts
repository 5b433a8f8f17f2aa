import { z } from 'zod';
import { ApiError } from '../../errors.js';
import { idSchema } from '../../validation.js';

export interface Cursor {
  workspaceId: string;
  epoch: number;
  /** The device holds every change up to and including this version. */
  version: number;
  /** Carried from page to page, so that a long pull counts its rows only once. */
  remainingCount: number;
}

const counterSchema = z
  .string()
  .regex(/^\d{1,15}$/)
  .transform(Number);
const cursorPartsSchema = z.tuple([idSchema, counterSchema, counterSchema, counterSchema]);

export function formatCursor({ workspaceId, epoch, version, remainingCount }: Cursor): string {
  return [workspaceId, epoch, version, remainingCount].join('.');
}

export function parseCursor(text: string): Cursor {
  const { data: parts } = cursorPartsSchema.safeParse(text.split('.'));
  if (!parts) throw new ApiError('invalid_cursor', 'The cursor was not issued by a pull');

  const [workspaceId, epoch, version, remainingCount] = parts;
  return { workspaceId, epoch, version, remainingCount };
}

/** Detects a backup that was loaded without the restore command. Syncing on would lose data. */
export function assertCursorNotAhead(cursor: Cursor, workspaceVersion: number): void {
  if (cursor.version <= workspaceVersion) return;
  throw new ApiError(
    'database_unavailable',
    `Cursor version ${cursor.version} is above workspace version ${workspaceVersion}. After loading a backup, run npm run db:restore -- --already-loaded`,
  );
}
