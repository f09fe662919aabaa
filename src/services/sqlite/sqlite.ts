export type SqlValue = string | number | null | Uint8Array;

/** One SQLite connection. Calls have no order of their own, so the caller must queue them. */
export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns each row as an array of column values. */
  executeQuery(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export interface MemoryConnection extends SqlConnection {
  /** Returns the database as the bytes of a database file. */
  serializeDatabase(): Promise<Uint8Array>;
}

export interface Sqlite {
  /** Opens the database named `fileName`, and creates it if it does not exist. */
  openConnection(fileName: string): Promise<SqlConnection>;
  /** Opens a private in-memory database, which is empty or a copy of the file in `bytes`. */
  openMemoryConnection(bytes?: Uint8Array): Promise<MemoryConnection>;
}
