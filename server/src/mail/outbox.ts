import { sql } from 'kysely';
import type { Database } from '../db/database';
import { messageWithCauses, withoutPrivateParts } from '../http/privateLog';
import type { Letter } from './letters';
import type { Mailer } from './mailer';

// The queue waits longer after each failure; this many attempts span about two days.
const MAX_ATTEMPTS = 18;

/** False when that address already has a letter on the topic. */
export async function queueLetter(
  db: Database,
  recipientId: string,
  letter: Letter,
): Promise<boolean> {
  // One statement, so that there is never a letter without its job.
  const { rows } = await sql`
    WITH queued AS (
      INSERT INTO outbox (recipient_id, email_hash, topic, subject, body)
      SELECT id, email_hash, ${letter.topic}, ${letter.subject}, ${letter.body}
      FROM recipients WHERE id = ${recipientId}
      ON CONFLICT DO NOTHING
      RETURNING id
    )
    SELECT graphile_worker.add_job(
      'send_mail', json_build_object('outboxId', id::text), max_attempts => ${MAX_ATTEMPTS}
    ) FROM queued
  `.execute(db);
  return rows.length > 0;
}

interface DeliveryParts {
  db: Database;
  mailer: Mailer;
  publicUrl: string;
}

/** The letter is claimed before it is sent, so a job that runs twice sends it once. */
export async function deliver(
  { db, mailer, publicUrl }: DeliveryParts,
  outboxId: string,
): Promise<'sent' | 'refused' | 'skipped'> {
  const updateLetter = db.updateTable('outbox').where('outbox.id', '=', outboxId);
  const letter = await updateLetter
    .from('recipients')
    .set({ is_claimed: true })
    .whereRef('recipients.id', '=', 'recipient_id')
    .where('is_claimed', '=', false)
    .returning(['email', 'link_token', 'subject', 'body'])
    .executeTakeFirst();
  if (!letter?.email) return 'skipped';

  const unsubscribeUrl = `${publicUrl}/email/unsubscribe/${letter.link_token}`;
  const text = `${letter.body}\n\n-- \nStop all mail from Inkhum:\n${unsubscribeUrl}\n`;
  try {
    return await mailer({ to: letter.email, subject: letter.subject, text, unsubscribeUrl });
  } catch (error) {
    await updateLetter.set({ is_claimed: false }).execute();
    // The queue stores this message, and an SMTP server's reply often quotes the address.
    throw new Error(withoutPrivateParts(messageWithCauses(error)));
  }
}
