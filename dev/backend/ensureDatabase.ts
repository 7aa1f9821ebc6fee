import { Client, type DatabaseError, escapeIdentifier } from 'pg';
import { adviceFor } from './databaseAdvice';

const DEFAULT_DATABASE_URL = 'postgres://inkhum:inkhum@127.0.0.1:5432/inkhum';
const CONNECT_TIMEOUT_MS = 5_000;

// PostgreSQL's SQLSTATE codes.
const NO_SUCH_DATABASE = '3D000';
const ALREADY_CREATED = ['42P04', '23505'];

export function devDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** Creates the database if it is missing. Any failure's message says what to do about it. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  if (!/^postgres(ql)?:\/\//.test(databaseUrl) || !URL.canParse(databaseUrl)) {
    throw new Error(`DATABASE_URL must look like ${DEFAULT_DATABASE_URL}`);
  }
  await createIfMissing(databaseUrl).catch((error: DatabaseError) => {
    if (ALREADY_CREATED.includes(error.code ?? '')) return;
    throw new Error(adviceFor(error, databaseUrl).join('\n'), { cause: error });
  });
}

/** Creates a database of its own beside the dev one, for a test or a benchmark. */
export async function createScratchDatabase(): Promise<{ url: string; drop(): Promise<void> }> {
  const url = withDatabase(devDatabaseUrl(), `inkhum_scratch_${crypto.randomUUID().slice(0, 8)}`);
  await ensureDatabase(url);
  return { url, drop: () => runOnServer(url, `DROP DATABASE ${quotedName(url)} WITH (FORCE)`) };
}

function createIfMissing(databaseUrl: string): Promise<void> {
  return runStatement(databaseUrl, 'SELECT 1').catch((error: DatabaseError) => {
    if (error.code !== NO_SUCH_DATABASE) throw error;
    return runOnServer(databaseUrl, `CREATE DATABASE ${quotedName(databaseUrl)}`);
  });
}

function quotedName(databaseUrl: string): string {
  return escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

function withDatabase(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

function runOnServer(databaseUrl: string, statement: string): Promise<void> {
  return runStatement(withDatabase(databaseUrl, 'postgres'), statement);
}

async function runStatement(connectionString: string, statement: string): Promise<void> {
  const client = new Client({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}
