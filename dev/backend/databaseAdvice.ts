import type { DatabaseError } from 'pg';

// PostgreSQL's SQLSTATE codes.
const ROLE_REFUSED = ['28000', '28P01'];
const NOT_PERMITTED = '42501';

/** What a developer should do about a failure to connect or to create the database, in lines. */
export function adviceFor({ code = '', message }: DatabaseError, databaseUrl: string): string[] {
  const { host, username, pathname } = new URL(databaseUrl);
  const role = decodeURIComponent(username);
  const password = databaseUrl.includes('//inkhum:inkhum@') ? 'inkhum' : '<its password>';
  const asAdministrator = (statement: string): string[] => [
    `  Linux:  sudo -u postgres psql -c "${statement}"`,
    `  macOS:  psql postgres -c "${statement}"`,
    'Or set DATABASE_URL to a server and role of your own.',
  ];

  if (ROLE_REFUSED.includes(code)) {
    return [
      `PostgreSQL at ${host} refused the role "${role}": ${message}.`,
      'Create the role (if it exists, write ALTER in place of CREATE), then try again:',
      ...asAdministrator(`CREATE ROLE ${role} LOGIN CREATEDB PASSWORD '${password}'`),
    ];
  }
  if (code === NOT_PERMITTED) {
    return [
      `The role "${role}" may not create the database "${pathname.slice(1)}". Allow it, then try again:`,
      ...asAdministrator(`ALTER ROLE ${role} CREATEDB`),
    ];
  }
  return [
    `PostgreSQL cannot be reached at ${host} (${message || code}).`,
    'Install PostgreSQL 15 or later and start it, then try again:',
    '  Linux:  sudo service postgresql start',
    '  macOS:  brew services start postgresql@15',
    'If it runs elsewhere, set DATABASE_URL to its address.',
  ];
}
