import { mapValues } from 'es-toolkit';

import { SYNCED_TABLES } from '../../src/database/syncedTables';
import type { Change } from '../../src/services/api/types';

type StoredRecord = Record<string, unknown> & { version: number; updatedAt: string };

export interface RecordStore {
  applyChange: (change: Change) => void;
  findRecord: (recordId: string) => StoredRecord | undefined;
  listRecordsAfter: (version: number) => Record<Change['table'], StoredRecord[]>;
  getVersion: () => number;
}

/** Unlike the real server, it validates nothing, and the last write wins per record. */
export function createRecordStore(): RecordStore {
  const tables = mapValues(SYNCED_TABLES, () => new Map<string, StoredRecord>());
  let version = 0;

  return {
    applyChange({ table, recordId, payload, updatedAt }) {
      const records = tables[table];
      const record = records.get(recordId);
      const winner =
        record && record.updatedAt > updatedAt ? record : { ...record, ...payload, updatedAt };
      const orderFields = table === 'orders' && { number: record?.number ?? records.size + 1 };
      version += 1;
      records.set(recordId, { ...winner, ...orderFields, id: recordId, version });
    },
    findRecord: (recordId) =>
      Object.values(tables)
        .find((records) => records.has(recordId))
        ?.get(recordId),
    listRecordsAfter: (afterVersion) =>
      mapValues(tables, (records) =>
        [...records.values()].filter((record) => record.version > afterVersion),
      ),
    getVersion: () => version,
  };
}
