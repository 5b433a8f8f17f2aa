import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  foreignKey,
  index,
  jsonb,
  primaryKey,
  timestamp,
  uuid,
  type AnyPgColumn,
  type ExtraConfigColumn,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core';
import { INSTANT, SAFE_INTEGER } from './columnOptions.js';
import { workspaces } from './workspaces.js';

/** The last accepted edit of each field that has been edited since the row was inserted. */
export type FieldEdits = Record<string, { timestampMs: number; version: number }>;

interface KeyColumns<Column> {
  workspaceId: Column;
  id: Column;
  version: Column;
}

export const syncColumns = {
  workspaceId: uuid()
    .notNull()
    .references(() => workspaces.id, { onDelete: 'cascade' }),
  id: uuid().notNull(),
  version: bigint(SAFE_INTEGER).notNull(),
  createdAt: timestamp(INSTANT).notNull(),
  updatedAt: timestamp(INSTANT).notNull(),
  /** Timestamp of the fields that have no entry in `fieldEdits`. */
  initialTimestampMs: bigint(SAFE_INTEGER).notNull(),
  /** Version of the newest device copy merged after a restore, or 0. */
  restoredVersion: bigint(SAFE_INTEGER).notNull(),
  fieldEdits: jsonb().$type<FieldEdits>().notNull(),
  deleted: boolean().notNull(),
};

export function defineSyncKeys(table: KeyColumns<ExtraConfigColumn>): PgTableExtraConfigValue[] {
  return [
    primaryKey({ columns: [table.workspaceId, table.id] }),
    // The predicate holds for every row. It keeps lookups by id off this index, which the
    // planner would otherwise scan in full for a workspace that has no statistics yet.
    index()
      .on(table.workspaceId, table.version)
      .where(sql`version > 0`),
  ];
}

/** Defines an indexed foreign key to a parent row of the same workspace. */
export function defineParentKey(
  name: string,
  columns: [workspaceId: ExtraConfigColumn, parentId: ExtraConfigColumn],
  parent: KeyColumns<AnyPgColumn>,
): PgTableExtraConfigValue[] {
  const [workspaceId, parentId] = columns;
  return [
    foreignKey({ name: `${name}_fk`, columns, foreignColumns: [parent.workspaceId, parent.id] }),
    index(`${name}_index`)
      .on(parentId, workspaceId)
      .where(sql`${parentId} is not null`),
  ];
}
