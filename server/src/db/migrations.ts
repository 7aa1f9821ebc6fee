/** Run in the order of their names. A released one is never edited: add the next. */
export const MIGRATIONS: Record<string, string> = {
  '001-installs': `
    CREATE TABLE installs (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      token_hash bytea NOT NULL UNIQUE,
      created_at timestamptz NOT NULL
    );
  `,
  '002-catalog': `
    CREATE TABLE catalog_books (
      id integer PRIMARY KEY,
      title text NOT NULL,
      author text NOT NULL,
      languages text[] NOT NULL,
      downloads integer NOT NULL,
      death_year integer,
      is_erotica boolean NOT NULL,
      terms tsvector NOT NULL
    );
    CREATE INDEX ON catalog_books (downloads DESC, id);
    CREATE INDEX ON catalog_books USING gin (terms, languages);

    CREATE TABLE catalog_words (
      word text COLLATE "C" NOT NULL,
      book_count integer NOT NULL,
      typo_keys text[] COLLATE "C" NOT NULL
    );
    CREATE INDEX ON catalog_words USING gin (typo_keys);
  `,
  '003-events': `
    CREATE TABLE events (name text NOT NULL, hour timestamptz NOT NULL);
  `,
  '004-entitlement': `
    ALTER TABLE installs ADD trial_ends_at timestamptz;
    CREATE INDEX ON installs (trial_ends_at) WHERE trial_ends_at IS NOT NULL;

    CREATE TABLE retired_purchase_tokens (token_hash bytea PRIMARY KEY);
  `,
  '005-mail': `
    CREATE TABLE recipients (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      install_id bigint NOT NULL UNIQUE REFERENCES installs ON DELETE CASCADE,
      email text,
      email_hash bytea NOT NULL,
      link_token text NOT NULL UNIQUE,
      trial_reminder boolean NOT NULL,
      newsletter boolean NOT NULL,
      is_confirmed boolean NOT NULL DEFAULT false,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON recipients (email_hash);

    CREATE TABLE confirmation_counts (
      email_hash bytea,
      day date,
      count integer NOT NULL,
      PRIMARY KEY (email_hash, day)
    );

    CREATE TABLE outbox (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      recipient_id bigint NOT NULL REFERENCES recipients ON DELETE CASCADE,
      email_hash bytea NOT NULL,
      topic text NOT NULL,
      subject text NOT NULL,
      body text NOT NULL,
      is_done boolean NOT NULL DEFAULT false,
      UNIQUE (email_hash, topic)
    );
    CREATE INDEX ON outbox (recipient_id);
  `,
};
