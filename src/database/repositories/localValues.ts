import { eq } from 'drizzle-orm';

import type { Database } from '../database';
import { localValues } from '../schema/device';

/** A JSON value that stays on this device. */
export interface LocalValue<Value> {
  read: (database: Database) => Promise<Value | null>;
  write: (database: Database, value: Value) => Promise<void>;
  clear: (database: Database) => Promise<void>;
}

export function defineLocalValue<Value>(key: string): LocalValue<Value> {
  return {
    async read(database) {
      const [row] = await database.orm.select().from(localValues).where(eq(localValues.key, key));
      // Only `write` stores under this key, so the JSON has the type `Value`.
      return row ? (row.value as Value) : null;
    },
    async write(database, value) {
      await database.orm
        .insert(localValues)
        .values({ key, value })
        .onConflictDoUpdate({ target: localValues.key, set: { value } });
    },
    async clear(database) {
      await database.orm.delete(localValues).where(eq(localValues.key, key));
    },
  };
}
