import type { Database } from '../database';
import { defineLocalValue } from './localValues';

/** How far sync has come. It is written in the transaction of the data that it describes. */
export interface SyncCheckpoint {
  /** Absent until the first page has been pulled. */
  cursor?: string;
  /** The server has answered every record change up to this sequence number. */
  pushedSequence: number;
  pulledCount: number;
  remainingCount: number;
  lastSyncedAt: string | null;
}

const INITIAL_CHECKPOINT: SyncCheckpoint = {
  pushedSequence: 0,
  pulledCount: 0,
  remainingCount: 0,
  lastSyncedAt: null,
};

const storedCheckpoint = defineLocalValue<SyncCheckpoint>('syncCheckpoint');

export const CLOCK_OFFSET_KEY = 'clockOffsetMs';
export const storedClockOffsetMs = defineLocalValue<number>(CLOCK_OFFSET_KEY);

export async function getSyncCheckpoint(database: Database): Promise<SyncCheckpoint> {
  return (await storedCheckpoint.read(database)) ?? INITIAL_CHECKPOINT;
}

export function updateSyncCheckpoint(
  database: Database,
  changes: Partial<SyncCheckpoint>,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const checkpoint = await getSyncCheckpoint(transaction);
    await storedCheckpoint.write(transaction, { ...checkpoint, ...changes });
  });
}
