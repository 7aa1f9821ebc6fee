/** Run in the order of their names. A released one is never edited: add the next. */
export const MIGRATIONS: Record<string, string> = {
  '001-installs': `
    CREATE TABLE installs (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      token_hash bytea NOT NULL UNIQUE,
      created_at timestamptz NOT NULL
    );
  `,
};
