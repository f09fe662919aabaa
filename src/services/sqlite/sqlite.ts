export type SqlValue = string | number | null | Uint8Array;

/** One SQLite connection. Calls have no order of their own, so the caller must queue them. */
export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns each row as an array of column values. */
  executeQuery(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export interface Sqlite {
  /** Opens the database named `fileName`, and creates it if it does not exist. */
  openConnection(fileName: string): Promise<SqlConnection>;
}
