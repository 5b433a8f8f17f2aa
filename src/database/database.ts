import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { uniq } from 'es-toolkit/array/uniq';

import type { SyncedTableName } from '../domain/records';
import type { Clock } from './clock';
import type { SqliteConnection } from './connection';

export type TableName = SyncedTableName | 'pendingChanges' | 'aiMessages';
export type ChangeListener = (tableNames: TableName[]) => void;

/** The handle that every repository function takes. A transaction is a handle too. */
export interface Database {
  orm: SqliteRemoteDatabase;
  clock: Clock;
  createId: () => string;
  /**
   * Runs `operation` atomically; on a transaction it joins that transaction. Inside `operation`
   * use only its `transaction` parameter: the outer handle waits for the commit and deadlocks.
   */
  runTransaction: <Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ) => Promise<Result>;
  /** Calls `listener` after each commit that changed a table. Returns the unsubscribe function. */
  addChangeListener: (listener: ChangeListener) => () => void;
  /** Reports the commits made through the handle that `operation` receives once, when it ends. */
  deferChangeEvents: <Result>(
    operation: (database: Database) => Promise<Result>,
  ) => Promise<Result>;
}

export interface Transaction extends Database {
  markChanged: (tableName: TableName) => void;
}

export interface DatabaseOptions {
  connection: SqliteConnection;
  clock: Clock;
  createId: () => string;
}

// Drizzle's own expo-sqlite driver blocks the JavaScript thread and cannot roll back an
// asynchronous transaction, so Drizzle runs through its proxy driver.
function createOrm(executeStatement: SqliteConnection['executeStatement']): SqliteRemoteDatabase {
  return drizzle(async (sql, parameters, method) => {
    const rows = await executeStatement(sql, parameters);
    // For `get` the driver expects one row or undefined, although its type says an array.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
}

export function createDatabase({ connection, clock, createId }: DatabaseOptions): Database {
  // All statements share one connection. Without the mutex an unrelated statement would run
  // inside an open transaction and be rolled back with it.
  const mutex = new Mutex();
  const listeners = new Set<ChangeListener>();
  const transactionOrm = createOrm((sql, parameters) =>
    connection.executeStatement(sql, parameters),
  );
  const orm = createOrm((sql, parameters) =>
    mutex.runExclusive(() => connection.executeStatement(sql, parameters)),
  );

  function notifyListeners(tableNames: TableName[]): void {
    if (tableNames.length > 0) listeners.forEach((listener) => listener(tableNames));
  }

  function createHandle(reportChanges: ChangeListener): Database {
    const database: Database = {
      orm,
      clock,
      createId,
      async runTransaction(operation) {
        const changedTableNames = new Set<TableName>();
        const transaction: Transaction = {
          ...database,
          orm: transactionOrm,
          runTransaction: (nestedOperation) => nestedOperation(transaction),
          markChanged: (tableName) => changedTableNames.add(tableName),
        };
        const result = await mutex.runExclusive(() =>
          transactionOrm.transaction(() => operation(transaction)),
        );
        reportChanges([...changedTableNames]);
        return result;
      },
      addChangeListener(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
      deferChangeEvents(operation) {
        const changedTableNames: TableName[] = [];
        const handle = createHandle((tableNames) => changedTableNames.push(...tableNames));
        return operation(handle).finally(() => reportChanges(uniq(changedTableNames)));
      },
    };
    return database;
  }

  return createHandle(notifyListeners);
}
