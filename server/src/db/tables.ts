import type { Generated } from 'kysely';

export interface Tables {
  installs: {
    id: Generated<string>;
    token_hash: Buffer;
    created_at: Date;
    /** As the store last verified it. Null outside a trial. */
    trial_ends_at: Date | null;
  };
  catalog_books: {
    id: number;
    title: string;
    author: string;
    languages: string[];
    downloads: number;
    death_year: number | null;
    is_erotica: boolean;
    terms: string;
  };
  catalog_words: { word: string; book_count: number; typo_keys: string[] };
  events: { name: string; hour: Date };
  retired_purchase_tokens: { token_hash: Buffer };
  recipients: {
    id: Generated<string>;
    install_id: string;
    /** Null once unsubscribed. The hash stays, so that a phone's retry is recognised. */
    email: string | null;
    email_hash: Buffer;
    link_token: string;
    trial_reminder: boolean;
    newsletter: boolean;
    is_confirmed: Generated<boolean>;
    created_at: Date;
  };
  confirmation_counts: { email_hash: Buffer; day: string; count: number };
  outbox: {
    id: Generated<string>;
    recipient_id: string;
    email_hash: Buffer;
    topic: string;
    subject: string;
    body: string;
    /** Sent, or refused for good. */
    is_done: Generated<boolean>;
  };
}
