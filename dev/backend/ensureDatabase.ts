import { Client, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://inkhum:inkhum@127.0.0.1:5432/inkhum';
const CONNECT_TIMEOUT_MS = 5_000;

// PostgreSQL's SQLSTATE codes.
const NO_SUCH_DATABASE = '3D000';
const ALREADY_CREATED = ['42P04', '23505'];
const ROLE_REFUSED = ['28000', '28P01'];
const NOT_PERMITTED = '42501';

export function devDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** Creates the database if it is missing. Any failure's message says what to do about it. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  if (!/^postgres(ql)?:\/\//.test(databaseUrl) || !URL.canParse(databaseUrl)) {
    throw new Error(`DATABASE_URL must look like ${DEFAULT_DATABASE_URL}`);
  }
  try {
    await runStatement(databaseUrl, 'SELECT 1').catch((error: unknown) => {
      if (codeOf(error) !== NO_SUCH_DATABASE) throw error;
      return runOnServer(databaseUrl, `CREATE DATABASE ${quotedName(databaseUrl)}`);
    });
  } catch (error) {
    if (ALREADY_CREATED.includes(codeOf(error))) return;
    throw new Error(adviceFor(error as Error, databaseUrl).join('\n'), { cause: error });
  }
}

/** Creates a database of its own beside the dev one, for a test or a benchmark. */
export async function createScratchDatabase(): Promise<{ url: string; drop(): Promise<void> }> {
  const url = withDatabase(devDatabaseUrl(), `inkhum_scratch_${crypto.randomUUID().slice(0, 8)}`);
  await ensureDatabase(url);
  return { url, drop: () => runOnServer(url, `DROP DATABASE ${quotedName(url)} WITH (FORCE)`) };
}

const codeOf = (error: unknown): string => (error as { code?: string }).code ?? '';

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

function adviceFor(error: Error, databaseUrl: string): string[] {
  const { host, username, pathname } = new URL(databaseUrl);
  const role = decodeURIComponent(username);
  const password = databaseUrl.includes('//inkhum:inkhum@') ? 'inkhum' : '<its password>';
  const asAdministrator = (statement: string): string[] => [
    `  Linux:  sudo -u postgres psql -c "${statement}"`,
    `  macOS:  psql postgres -c "${statement}"`,
    'Or set DATABASE_URL to a server and role of your own.',
  ];

  if (ROLE_REFUSED.includes(codeOf(error))) {
    return [
      `PostgreSQL at ${host} refused the role "${role}": ${error.message}.`,
      'Create the role (if it exists, write ALTER in place of CREATE), then try again:',
      ...asAdministrator(`CREATE ROLE ${role} LOGIN CREATEDB PASSWORD '${password}'`),
    ];
  }
  if (codeOf(error) === NOT_PERMITTED) {
    return [
      `The role "${role}" may not create the database "${pathname.slice(1)}". Allow it, then try again:`,
      ...asAdministrator(`ALTER ROLE ${role} CREATEDB`),
    ];
  }
  return [
    `PostgreSQL cannot be reached at ${host} (${error.message || codeOf(error)}).`,
    'Install PostgreSQL 15 or later and start it, then try again:',
    '  Linux:  sudo service postgresql start',
    '  macOS:  brew services start postgresql@15',
    'If it runs elsewhere, set DATABASE_URL to its address.',
  ];
}
