export type SqlValue = string | number | null;

/** An open SQLite connection. Callers serialize access to it; see `createDatabase`. */
export interface SqliteConnection {
  /** Runs one statement and returns its rows, each as an array of column values. */
  executeStatement: (sql: string, parameters: SqlValue[]) => Promise<SqlValue[][]>;
}
