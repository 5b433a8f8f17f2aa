import { uniq } from 'es-toolkit';
import type { RecordWrite } from './merge.js';

/** Payload fields that a device reads from its clock. Times that a user chooses are not clamped. */
const CLOCK_FIELDS = ['createdAt', 'removedAt', 'statusChangedAt'];

export interface ServerClock {
  nowMs: number;
  /** The latest timestamp that the workspace has accepted. */
  latestTimestampMs: number;
}

export interface ClampResult<Write> {
  writes: Write[];
  latestTimestampMs: number;
}

function listTimestamps({ updatedAt, payload }: RecordWrite): string[] {
  const values = [updatedAt, ...CLOCK_FIELDS.map((field) => payload[field])];
  return values.filter((value) => typeof value === 'string');
}

function replaceTimestamps<Write extends RecordWrite>(
  write: Write,
  replacements: Map<unknown, string>,
): Write {
  const payload = { ...write.payload };
  for (const field of CLOCK_FIELDS) {
    if (replacements.has(payload[field])) payload[field] = replacements.get(payload[field]);
  }
  return { ...write, payload, updatedAt: replacements.get(write.updatedAt) ?? write.updatedAt };
}

/**
 * Moves future timestamps back to the server's time. Setting them all to `nowMs` would erase
 * their order, on which stock depends, so they become consecutive milliseconds that end at
 * `nowMs`. They also stay after every timestamp accepted earlier, even if that takes them
 * slightly past `nowMs`: otherwise an edit could lose to the version that it edits.
 */
export function clampFutureTimestamps<Write extends RecordWrite>(
  writes: Write[],
  clock: ServerClock,
): ClampResult<Write> {
  const timestamps = uniq(writes.flatMap(listTimestamps)).sort();
  const replacements = new Map<unknown, string>();
  let { latestTimestampMs } = clock;

  for (const [index, timestamp] of timestamps.entries()) {
    let timestampMs = Date.parse(timestamp);
    if (timestampMs > clock.nowMs) {
      const laterCount = timestamps.length - 1 - index;
      const clampedMs = Math.max(clock.nowMs - laterCount, latestTimestampMs + 1);
      timestampMs = Math.min(timestampMs, clampedMs);
      replacements.set(timestamp, new Date(timestampMs).toISOString());
    }
    latestTimestampMs = Math.max(latestTimestampMs, timestampMs);
  }

  if (replacements.size === 0) return { writes, latestTimestampMs };
  return {
    writes: writes.map((write) => replaceTimestamps(write, replacements)),
    latestTimestampMs,
  };
}
