import { useDatabase } from '../context/RuntimeContext';
import { deleteRecord, restoreRecord } from '../database/recordWrites';
import type { SyncedTableName } from '../domain/records';
import { useUndoableRemoval } from './useUndoableRemoval';

interface DeletionOptions {
  /** The text of the toast that offers Undo. */
  message: string;
  onDeleted: () => void;
}

/** Returns a function that deletes a record of `table` and offers Undo. */
export function useRecordDeletion(
  table: SyncedTableName,
  { message, onDeleted }: DeletionOptions,
): (recordId: string) => Promise<void> {
  const database = useDatabase();
  const removeWithUndo = useUndoableRemoval();

  return (recordId) =>
    removeWithUndo({
      remove: () => deleteRecord(database, table, recordId),
      restore: () => restoreRecord(database, table, recordId),
      message,
      onRemoved: onDeleted,
    });
}
