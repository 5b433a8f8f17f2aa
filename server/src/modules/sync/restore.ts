import type { Database } from '../../database/connection.js';
import { lockWorkspace, type Membership } from '../workspace/access.js';
import { writeBatch } from './batch.js';
import { listResults, parseCopy, parseItems } from './items.js';
import { mergeCopy } from './merge.js';
import type { ChangeResult, RestoreEnvelope } from './schemas.js';

/** Merges the records that a device holds and the restored backup lacks. */
export function restoreRecords(
  database: Database,
  membership: Membership,
  request: RestoreEnvelope,
): Promise<ChangeResult[]> {
  const items = request.copies.map((copy) => ({ ...copy, id: copy.record.id }));
  const { writes: copies, rejections: parseRejections } = parseItems(items, parseCopy);

  return database.transaction(async (transaction) => {
    const workspace = await lockWorkspace(transaction, membership, copies.length);
    // A version of the current epoch cannot have been lost.
    const lostCopies = copies.filter((copy) => copy.version < workspace.epoch);
    const mergeRejections = await writeBatch(transaction, workspace, lostCopies, mergeCopy);
    return listResults(items, new Map([...parseRejections, ...mergeRejections]));
  });
}
