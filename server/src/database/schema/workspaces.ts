import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  customType,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Currency } from '../../currencies.js';
import { users } from './accounts.js';
import { INSTANT, SAFE_INTEGER } from './columnOptions.js';
import { memberRole } from './enums.js';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const workspaces = pgTable('workspaces', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  currency: text().$type<Currency>().notNull(),
  country: text().notNull(),
  certificateHeader: text().notNull().default(''),
  defaultWarrantyMonths: integer().notNull().default(0),
  needsReview: boolean().notNull().default(false),
  createdAt: timestamp(INSTANT).notNull().defaultNow(),
  lastOrderNumber: integer().notNull().default(0),
  storedFileBytes: bigint(SAFE_INTEGER).notNull().default(0),
  /** Counter from which every change takes a version that is unique in the workspace. */
  version: bigint(SAFE_INTEGER).notNull().default(0),
  /** Version of the last change to the settings, the invite code or the members. */
  settingsVersion: bigint(SAFE_INTEGER).notNull().default(0),
  /** The latest device timestamp accepted so far. */
  latestTimestampMs: bigint(SAFE_INTEGER).notNull().default(0),
  /** The version at which the last restore resumed the counter; 0 without a restore. */
  epoch: bigint(SAFE_INTEGER).notNull().default(0),
  /** The epoch and the version that the last restored backup had. */
  backupEpoch: bigint(SAFE_INTEGER).notNull().default(0),
  backupVersion: bigint(SAFE_INTEGER).notNull().default(0),
});

export type WorkspaceRow = typeof workspaces.$inferSelect;

export const inviteCodes = pgTable('invite_codes', {
  workspaceId: uuid()
    .primaryKey()
    .references(() => workspaces.id, { onDelete: 'cascade' }),
  code: text().notNull().unique(),
  expiresAt: timestamp(INSTANT).notNull(),
});

export const members = pgTable(
  'members',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id, { onDelete: 'cascade' }),
    role: memberRole().notNull(),
    displayName: text().notNull(),
    createdAt: timestamp(INSTANT).notNull().defaultNow(),
  },
  (table) => [
    index().on(table.workspaceId),
    uniqueIndex('members_single_owner')
      .on(table.workspaceId)
      .where(sql`role = 'owner'`),
  ],
);

/** Distinguishes a removed member from a user whose membership a restore has lost. */
export const formerMembers = pgTable(
  'former_members',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Not a foreign key: the row outlives a deleted workspace. */
    workspaceId: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.workspaceId] })],
);

export const appliedChanges = pgTable(
  'applied_changes',
  {
    /** Not a foreign key, whose check would run once for every change of a push. */
    workspaceId: uuid().notNull(),
    id: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.workspaceId, table.id] })],
);

export const files = pgTable(
  'files',
  {
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id, { onDelete: 'cascade' }),
    fileKey: text().notNull(),
    contentType: text().notNull(),
    content: bytea().notNull(),
    createdAt: timestamp(INSTANT).notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.workspaceId, table.fileKey] })],
);
