import { mapValues } from 'es-toolkit/object/mapValues';
import { pickBy } from 'es-toolkit/object/pickBy';

import { SYNCED_TABLES } from '../../src/database/syncedTables';
import type { Change } from '../../src/services/api/types';

type StoredRecord = Record<string, unknown> & { version: number; updatedAt: string };

export interface RecordStore {
  applyChange: (change: Change) => void;
  findRecord: (recordId: string) => StoredRecord | undefined;
  listRecordsAfter: (version: number) => Record<Change['table'], StoredRecord[]>;
  getVersion: () => number;
}

/** Unlike the real server, it validates nothing. The last write wins, field by field. */
export function createRecordStore(): RecordStore {
  const tables = mapValues(SYNCED_TABLES, () => new Map<string, StoredRecord>());
  const timestampByField = new Map<string, string>();
  let version = 0;

  return {
    applyChange({ table, recordId, payload, updatedAt }) {
      const records = tables[table];
      const record = records.get(recordId);
      const winningFields = pickBy(
        { ...payload, updatedAt },
        (_, field) => updatedAt >= (timestampByField.get(`${recordId}.${field}`) ?? ''),
      );
      for (const field of Object.keys(winningFields)) {
        timestampByField.set(`${recordId}.${field}`, updatedAt);
      }
      const fields = { updatedAt, ...record, ...winningFields };
      const orderFields = table === 'orders' && { number: record?.number ?? records.size + 1 };
      version += 1;
      records.set(recordId, { ...fields, ...orderFields, id: recordId, version });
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
