import type { SqliteConnection } from '../../src/database/connection';
import { fakeDevice, throwIfFailing } from './fakeDevice';

/** Lets a test wait for the database, or make it fail to reach a screen's error state. */
export function instrumentConnection(connection: SqliteConnection): SqliteConnection {
  return {
    async executeStatement(sql, parameters) {
      // A failed rollback would leave the connection inside its transaction.
      if (!/^rollback/i.test(sql)) {
        throwIfFailing('database');
      }
      fakeDevice.isDatabaseBusy = true;
      try {
        return await connection.executeStatement(sql, parameters);
      } finally {
        fakeDevice.isDatabaseBusy = false;
      }
    },
  };
}
