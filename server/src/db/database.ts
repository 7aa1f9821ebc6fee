import { runMigrations } from 'graphile-worker';
import { Kysely, Migrator, PostgresDialect, sql, type Migration } from 'kysely';
import { Pool } from 'pg';
import { MIGRATIONS } from './migrations';
import type { Tables } from './tables';

const CONNECT_TIMEOUT_MS = 5_000;
const QUERY_TIMEOUT_MS = 60_000;

export type Database = Kysely<Tables>;

export function createPool(databaseUrl: string, onLostConnection: (error: Error) => void): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  // Unheard, either event would end the process when PostgreSQL restarts.
  pool.on('error', onLostConnection);
  pool.on('connect', (client) => client.on('error', onLostConnection));
  return pool;
}

export function databaseOn(pool: Pool): Database {
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

/** Updates our tables and the job queue's. Processes that start together take turns. */
export async function migrate(pool: Pool): Promise<void> {
  const migrations: Record<string, Migration> = {};
  for (const [name, statements] of Object.entries(MIGRATIONS)) {
    migrations[name] = {
      async up(db) {
        await sql.raw(statements).execute(db);
      },
    };
  }
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db: databaseOn(pool), provider }).migrateToLatest();
  if (error) throw error;
  await runMigrations({ pgPool: pool });
}
