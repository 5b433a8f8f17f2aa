import type { Transaction } from '../../database/database';
import { insertRecord, queueChanges, type NewRecord } from '../../database/recordWrites';
import type { RecordByTable } from '../../domain/records';
import { ApiError } from '../api/apiError';
import { downloadFile, type FileTableName } from '../api/fileApi';
import type { ServiceContext } from '../serviceContext';

export interface FileReference {
  table: FileTableName;
  recordId: string;
  fileKey: string;
}

export const FILES_DIRECTORY = 'files';

export const FILE_FORMATS = {
  certificates: { extension: 'pdf', mimeType: 'application/pdf' },
  photos: { extension: 'jpg', mimeType: 'image/jpeg' },
} as const;

const MAX_FILE_BYTES = 10 * 1024 * 1024;

export function getFilePath(fileKey: string): string {
  return `${FILES_DIRECTORY}/${fileKey}`;
}

export function queueUploads(transaction: Transaction, files: FileReference[]): Promise<void> {
  const createdAt = transaction.clock.createTimestamp();
  return queueChanges(
    transaction,
    files.map(({ table, recordId, fileKey }) => ({
      table,
      recordId,
      op: 'upload',
      payload: { fileKey },
      createdAt,
    })),
  );
}

/** Stores `bytes` with a new certificate or photo record, and queues the upload. */
export async function saveRecordWithFile<Name extends FileTableName>(
  { services, database }: Pick<ServiceContext, 'services' | 'database'>,
  table: Name,
  fields: Omit<NewRecord<Name>, 'id' | 'fileKey'>,
  bytes: Uint8Array,
): Promise<RecordByTable[Name]> {
  if (bytes.length > MAX_FILE_BYTES) {
    throw new ApiError(
      'file_too_large',
      `A file may have ${MAX_FILE_BYTES} bytes, received ${bytes.length}`,
    );
  }
  const id = database.createId();
  const fileKey = `${id}.${FILE_FORMATS[table].extension}`;
  // The file is written first, so that an interruption leaves no record without its file.
  await services.files.writeFile(getFilePath(fileKey), bytes);

  return database.runTransaction(async (transaction) => {
    // TypeScript cannot prove that adding the omitted keys back gives the generic type.
    const record = await insertRecord(transaction, table, {
      ...fields,
      id,
      fileKey,
    } as NewRecord<Name>);
    await queueUploads(transaction, [{ table, recordId: id, fileKey }]);
    return record;
  });
}

/** Returns the record's file, which it downloads and keeps if this device lacks it. */
export async function readRecordFile(
  { services, apiClient }: Pick<ServiceContext, 'services' | 'apiClient'>,
  table: FileTableName,
  record: Pick<RecordByTable[FileTableName], 'id' | 'fileKey'>,
): Promise<Uint8Array> {
  const path = getFilePath(record.fileKey);
  if (await services.files.hasFile(path)) return services.files.readFile(path);

  const bytes = await downloadFile(apiClient, table, record.id);
  await services.files.writeFile(path, bytes);
  return bytes;
}
