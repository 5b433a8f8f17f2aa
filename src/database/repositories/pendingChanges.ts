import {
  and,
  count,
  eq,
  gt,
  gte,
  inArray,
  isNotNull,
  isNull,
  lt,
  ne,
  not,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';

import type { Database, Transaction } from '../database';
import type { Page } from '../paging';
import { pendingChanges, type PendingChange } from '../schema/device';
import { isOneOf, sumOrZero } from '../sqlExpressions';
import { getSyncCheckpoint, updateSyncCheckpoint } from './syncCheckpoint';

// A change is waiting, rejected or acknowledged; the first two are "unsynced". An acknowledged
// change is kept until its record has been pulled back: until then the local record lacks the
// version by which it would be returned to a server that is restored from a backup.

/** At this count the banner shows, and a rejected change is resent only by Retry. */
const FAILED_ATTEMPT_COUNT = 5;
export const MAX_BATCH_SIZE = 1000;

export interface QueueSummary {
  unsyncedCount: number;
  rejectedCount: number;
  /** Changes with at least `FAILED_ATTEMPT_COUNT` attempts. */
  failedCount: number;
}

export const EMPTY_QUEUE_SUMMARY: QueueSummary = {
  unsyncedCount: 0,
  rejectedCount: 0,
  failedCount: 0,
};

export interface ChangeOutcome {
  sequence: number;
  /** Null for an applied change. */
  rejectionCode: string | null;
}

const { sequence, attempts, rejectionCode, recordId } = pendingChanges;
const isUpload = eq(pendingChanges.op, 'upload');
const isRejected = isNotNull(rejectionCode);
const isSendable = or(isNull(rejectionCode), lt(attempts, FAILED_ATTEMPT_COUNT));

async function buildUnsyncedCondition(database: Database): Promise<SQL> {
  const { pushedSequence } = await getSyncCheckpoint(database);
  return sql`(${gt(sequence, pushedSequence)} or ${isRejected} or ${isUpload})`;
}

export async function getQueueSummary(database: Database): Promise<QueueSummary> {
  const [summary] = await database.orm
    .select({
      unsyncedCount: count(),
      rejectedCount: count(rejectionCode),
      failedCount: sumOrZero(gte(attempts, FAILED_ATTEMPT_COUNT)),
    })
    .from(pendingChanges)
    .where(await buildUnsyncedCondition(database));
  return summary ?? EMPTY_QUEUE_SUMMARY;
}

/** Rejected changes come first. */
export async function listUnsyncedChanges(
  database: Database,
  page: Page,
): Promise<PendingChange[]> {
  return database.orm
    .select()
    .from(pendingChanges)
    .where(await buildUnsyncedCondition(database))
    .orderBy(isNull(rejectionCode), sequence)
    .limit(page.limit)
    .offset(page.offset);
}

export async function listUnsyncedEdits(
  database: Database,
  recordIds: string[],
): Promise<PendingChange[]> {
  const isUnsynced = await buildUnsyncedCondition(database);
  return database.orm
    .select()
    .from(pendingChanges)
    .where(and(isOneOf(recordId, recordIds), isUnsynced, not(isUpload)));
}

/** Lists the changes of other records that refer to the record `parentId`. */
export async function listDependentChanges(
  database: Database,
  parentId: string,
): Promise<PendingChange[]> {
  const refersToParent = sql`${parentId} in (select value from json_each(${pendingChanges.payload}))`;
  return database.orm
    .select()
    .from(pendingChanges)
    .where(and(ne(recordId, parentId), refersToParent));
}

export async function listChangesToPush(
  database: Database,
  afterSequence: number,
): Promise<PendingChange[]> {
  const isUnsynced = await buildUnsyncedCondition(database);
  return database.orm
    .select()
    .from(pendingChanges)
    .where(and(gt(sequence, afterSequence), isUnsynced, isSendable, not(isUpload)))
    .orderBy(sequence)
    .limit(MAX_BATCH_SIZE);
}

/** A file that keeps failing comes last, so that it does not hold up the others. */
export async function listUploadsToSend(database: Database): Promise<PendingChange[]> {
  return database.orm
    .select()
    .from(pendingChanges)
    .where(and(isUpload, isSendable))
    .orderBy(attempts, sequence);
}

/** Stores the server's answer to one batch of record changes. */
export function storePushOutcomes(database: Database, outcomes: ChangeOutcome[]): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const outcomeCode = sql`value ->> 'rejectionCode'`;
    await transaction.orm
      .update(pendingChanges)
      .set({ rejectionCode: outcomeCode, attempts: sql`${attempts} + 1` })
      .from(sql`json_each(${JSON.stringify(outcomes)})`)
      .where(and(eq(sequence, sql`value ->> 'sequence'`), or(isRejected, isNotNull(outcomeCode))));

    const { pushedSequence } = await getSyncCheckpoint(transaction);
    await updateSyncCheckpoint(transaction, {
      pushedSequence: Math.max(pushedSequence, ...outcomes.map((outcome) => outcome.sequence)),
    });
    transaction.markChanged('pendingChanges');
  });
}

/** Counts an attempt for the first batch of waiting record changes; the rest were never sent. */
export async function countFailedPush(database: Database): Promise<void> {
  const { pushedSequence } = await getSyncCheckpoint(database);
  await database.runTransaction(async (transaction) => {
    const firstBatch = transaction.orm
      .select({ sequence })
      .from(pendingChanges)
      .where(and(gt(sequence, pushedSequence), not(isUpload)))
      .orderBy(sequence)
      .limit(MAX_BATCH_SIZE);
    const updatedRows = await transaction.orm
      .update(pendingChanges)
      .set({ attempts: sql`${attempts} + 1` })
      .where(inArray(sequence, firstBatch))
      .returning({ sequence });
    if (updatedRows.length > 0) transaction.markChanged('pendingChanges');
  });
}

export function countFailedUpload(database: Database, outcome: ChangeOutcome): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.orm
      .update(pendingChanges)
      .set({ attempts: sql`${attempts} + 1`, rejectionCode: outcome.rejectionCode })
      .where(eq(sequence, outcome.sequence));
    transaction.markChanged('pendingChanges');
  });
}

/** Gives one more attempt to each rejected change that has used up its attempts. */
export function requeueRejectedChanges(database: Database): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.orm
      .update(pendingChanges)
      .set({ attempts: FAILED_ATTEMPT_COUNT - 1 })
      .where(and(isRejected, gte(attempts, FAILED_ATTEMPT_COUNT)));
    transaction.markChanged('pendingChanges');
  });
}

export async function deleteAcknowledgedChanges(transaction: Transaction): Promise<void> {
  await transaction.orm
    .delete(pendingChanges)
    .where(not(await buildUnsyncedCondition(transaction)));
}

function deleteChanges(database: Database, condition: SQL | undefined): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.orm.delete(pendingChanges).where(condition);
    transaction.markChanged('pendingChanges');
  });
}

export function deleteChange(database: Database, changeSequence: number): Promise<void> {
  return deleteChanges(database, eq(sequence, changeSequence));
}

export function deleteChangesOfRecord(database: Database, id: string): Promise<void> {
  return deleteChanges(database, eq(recordId, id));
}

export function deleteUploads(database: Database, recordIds: string[]): Promise<void> {
  return deleteChanges(database, and(isOneOf(recordId, recordIds), isUpload));
}
