export type SqlValue = string | number | null;

/** Any call may reject with `DiskFullError` or `DamagedDatabaseError`. */
export interface Sql {
  /** Runs several statements that take no parameters. */
  exec(script: string): Promise<void>;
  run(statement: string, params?: SqlValue[]): Promise<void>;
  all<Row>(query: string, params?: SqlValue[]): Promise<Row[]>;
}
