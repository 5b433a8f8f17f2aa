import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../database/connection.js';
import { certificates, photos } from '../../database/schema/records.js';
import { files, workspaces } from '../../database/schema/workspaces.js';
import { ApiError } from '../../errors.js';
import { lockWorkspace, type Membership } from '../workspace/access.js';
import { fileTableNameSchema, type FileTableName, type MissingFile } from './schemas.js';

const FILE_TYPES = {
  certificates: {
    table: certificates,
    contentType: 'application/pdf',
    signature: Buffer.from('%PDF-'),
  },
  photos: { table: photos, contentType: 'image/jpeg', signature: Buffer.from([0xff, 0xd8, 0xff]) },
};

export interface Upload {
  tableName: FileTableName;
  fileKey: string;
  content: Buffer;
}

export interface StoredFile {
  contentType: string;
  content: Buffer;
}

function buildFileJoinCondition(tableName: FileTableName): SQL {
  const { table } = FILE_TYPES[tableName];
  return sql`${files.workspaceId} = ${table.workspaceId} and ${files.fileKey} = ${table.fileKey}`;
}

export async function storeFile(
  database: Database,
  membership: Membership,
  { tableName, fileKey, content }: Upload,
  quotaBytes: number,
): Promise<void> {
  const { contentType, signature } = FILE_TYPES[tableName];
  if (!content.subarray(0, signature.length).equals(signature)) {
    throw new ApiError('unsupported_file_type', `file must have the type ${contentType}`);
  }

  await database.transaction(async (transaction) => {
    const workspace = await lockWorkspace(transaction, membership);
    const { rowCount } = await transaction
      .insert(files)
      .values({ workspaceId: workspace.id, fileKey, contentType, content })
      .onConflictDoNothing();
    if (rowCount === 0) return;

    const storedFileBytes = workspace.storedFileBytes + content.length;
    if (storedFileBytes > quotaBytes) {
      throw new ApiError('file_quota_exceeded', `A workspace stores at most ${quotaBytes} bytes`);
    }
    await transaction
      .update(workspaces)
      .set({ storedFileBytes })
      .where(eq(workspaces.id, workspace.id));
  });
}

export async function getFile(
  database: Database,
  workspaceId: string,
  tableName: FileTableName,
  recordId: string,
): Promise<StoredFile> {
  const { table } = FILE_TYPES[tableName];
  const [file] = await database
    .select({ contentType: files.contentType, content: files.content })
    .from(table)
    .innerJoin(files, buildFileJoinCondition(tableName))
    .where(and(eq(table.workspaceId, workspaceId), eq(table.id, recordId)));
  if (!file) throw new ApiError('file_not_found', `No file is stored for ${tableName} ${recordId}`);
  return file;
}

export async function listMissingFiles(
  database: Database,
  workspaceId: string,
): Promise<MissingFile[]> {
  const queries = fileTableNameSchema.options.map(async (tableName) => {
    const { table } = FILE_TYPES[tableName];
    const rows = await database
      .select({ recordId: table.id, fileKey: table.fileKey })
      .from(table)
      .leftJoin(files, buildFileJoinCondition(tableName))
      .where(and(eq(table.workspaceId, workspaceId), isNull(files.fileKey)));
    return rows.map((row) => ({ table: tableName, ...row }));
  });
  return (await Promise.all(queries)).flat();
}
