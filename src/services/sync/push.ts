import {
  listChangesToPush,
  storePushOutcomes,
  type ChangeOutcome,
} from '../../database/repositories/pendingChanges';
import type { PendingChange } from '../../database/schema/device';
import { pushChanges } from '../api/syncApi';
import type { Change, ChangeResult } from '../api/types';
import { splitByByteSize } from './batches';
import { requestWithClockCorrection } from './clockCorrection';
import type { SyncContext } from './syncContext';

function toRequestChange({ id, table, recordId, op, payload, createdAt }: PendingChange): Change {
  return {
    id,
    table,
    recordId,
    op: op === 'delete' ? op : 'upsert',
    payload,
    updatedAt: createdAt,
  };
}

function toOutcome(
  { id, sequence }: PendingChange,
  result: ChangeResult | undefined,
): ChangeOutcome {
  if (result?.id !== id) throw new Error(`The push response has no result for change ${id}`);
  if (result.status === 'applied') return { sequence, rejectionCode: null };
  return { sequence, rejectionCode: result.error?.code ?? 'validation_failed' };
}

async function pushBatch(
  { database, apiClient, workspaceId, signal }: SyncContext,
  batch: PendingChange[],
  cursor: string | undefined,
): Promise<void> {
  const request = { workspaceId, cursor, changes: batch.map(toRequestChange) };
  const { results } = await requestWithClockCorrection(database, () =>
    pushChanges(apiClient, request, signal),
  );
  await storePushOutcomes(
    database,
    batch.map((change, index) => toOutcome(change, results[index])),
  );
}

/** Sends the queue in order. Given a `cursor`, a server that was restored since then refuses it. */
export async function pushQueue(context: SyncContext, cursor?: string): Promise<void> {
  let afterSequence = 0;
  while (true) {
    const changes = await listChangesToPush(context.database, afterSequence);
    const lastChange = changes.at(-1);
    if (!lastChange) return;
    for (const batch of splitByByteSize(changes)) await pushBatch(context, batch, cursor);
    afterSequence = lastChange.sequence;
  }
}
