import { sql } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';
import type { Database, Executor } from '../../database/connection.js';
import { appliedChanges } from '../../database/schema/workspaces.js';
import { ApiError } from '../../errors.js';
import { lockWorkspace, type Membership } from '../workspace/access.js';
import { writeBatch, type MergeFunction } from './batch.js';
import { assertCursorNotAhead, parseCursor } from './cursor.js';
import { getImpliedFields } from './impliedFields.js';
import { listResults, parseChange, parseItems } from './items.js';
import { mergeChange, type RecordWrite } from './merge.js';
import { findExistingIds } from './rows.js';
import type { ChangeResult, PushEnvelope } from './schemas.js';

async function storeAppliedIds(
  transaction: Executor,
  workspaceId: string,
  ids: string[],
): Promise<void> {
  await transaction
    .insert(appliedChanges)
    .select(sql`select ${workspaceId}::uuid, unnest(${sql.param(ids)}::uuid[])`);
}

export async function pushChanges(
  database: Database,
  membership: Membership,
  request: PushEnvelope,
): Promise<ChangeResult[]> {
  const cursor = request.cursor ? parseCursor(request.cursor) : undefined;
  const distinctItems = uniqBy(request.changes, (item) => item.id.toLowerCase());
  const { writes: changes, rejections: parseRejections } = parseItems(distinctItems, parseChange);
  const changeIds = changes.map((change) => change.id);

  return database.transaction(async (transaction) => {
    const workspace = await lockWorkspace(transaction, membership, changes.length);
    if (cursor && cursor.epoch !== workspace.epoch) {
      throw new ApiError(
        'epoch_changed',
        `Cursor epoch ${cursor.epoch} is not the current epoch ${workspace.epoch}`,
      );
    }
    if (cursor) assertCursorNotAhead(cursor, workspace.version - changes.length);

    const replayedIds = await findExistingIds(transaction, appliedChanges, workspace.id, changeIds);
    const mergeUnlessReplayed: MergeFunction<RecordWrite> = (row, change, version) => {
      // The new version makes the sender's next pull deliver the current values.
      if (row && replayedIds.has(change.id)) return { ...row, version };

      const payload = { ...getImpliedFields(row, change, workspace.currency), ...change.payload };
      return mergeChange(row, { ...change, payload }, version);
    };
    const mergeRejections = await writeBatch(transaction, workspace, changes, mergeUnlessReplayed);

    const appliedIds = changeIds.filter((id) => !mergeRejections.has(id) && !replayedIds.has(id));
    await storeAppliedIds(transaction, workspace.id, appliedIds);
    return listResults(request.changes, new Map([...parseRejections, ...mergeRejections]));
  });
}
