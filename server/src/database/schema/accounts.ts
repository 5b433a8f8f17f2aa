import { isNull } from 'drizzle-orm';
import { bigint, index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { INSTANT, SAFE_INTEGER } from './columnOptions.js';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().unique(),
  createdAt: timestamp(INSTANT).notNull().defaultNow(),
});

export const devices = pgTable(
  'devices',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null once the device is revoked. The row remains, so that its key is refused. */
    userId: uuid().references(() => users.id),
    keyHash: text().notNull().unique('devices_key_hash_unique'),
    name: text().notNull(),
    createdAt: timestamp(INSTANT).notNull().defaultNow(),
    lastSeenAt: timestamp(INSTANT).notNull().defaultNow(),
  },
  (table) => [index().on(table.userId)],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    deviceId: uuid()
      .notNull()
      .references(() => devices.id),
    expiresAt: timestamp(INSTANT).notNull(),
  },
  (table) => [index().on(table.deviceId), index().on(table.expiresAt)],
);

/** A device has at most one code: requesting another replaces it. */
export const emailCodes = pgTable('email_codes', {
  deviceId: uuid()
    .primaryKey()
    .references(() => devices.id),
  codeHash: text().notNull(),
  guessCount: integer().notNull(),
  expiresAt: timestamp(INSTANT).notNull(),
});

export const feedback = pgTable(
  'feedback',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    text: text().notNull(),
    appVersion: text().notNull(),
    createdAt: timestamp(INSTANT).notNull().defaultNow(),
    attemptCount: integer().notNull().default(0),
    nextAttemptAt: timestamp(INSTANT).notNull(),
    mailedAt: timestamp(INSTANT),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.nextAttemptAt).where(isNull(table.mailedAt)),
  ],
);

/** The columns and their order are prescribed by rate-limiter-flexible. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint(SAFE_INTEGER),
});
