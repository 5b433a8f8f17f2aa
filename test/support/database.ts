import { randomUUID } from 'node:crypto';

import { createClock } from '../../src/database/clock';
import type { Database, DatabaseOptions } from '../../src/database/database';
import { openDatabase } from '../../src/database/openDatabase';
import { openNodeSqliteConnection } from './sqliteConnection';

export function openTestDatabase(options: Partial<DatabaseOptions> = {}): Promise<Database> {
  return openDatabase({
    connection: openNodeSqliteConnection(),
    clock: createClock(),
    createId: () => randomUUID(),
    ...options,
  });
}
