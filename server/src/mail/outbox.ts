import { sql } from 'kysely';
import type { EmailChoice } from '../../../src/api/contract';
import type { Database } from '../db/database';
import { NEWSLETTER_TOPIC_PREFIX, TRIAL_REMINDER_TOPIC, type Letter } from './letters';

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

/** A letter can wait for days, and must not go out once its box has been unticked. */
export async function dropUnwantedLetters(
  db: Database,
  recipientId: string,
  choice: EmailChoice,
): Promise<void> {
  const dropUnsent = db
    .deleteFrom('outbox')
    .where('recipient_id', '=', recipientId)
    .where('is_done', '=', false);
  if (!choice.trialReminder) await dropUnsent.where('topic', '=', TRIAL_REMINDER_TOPIC).execute();
  if (!choice.newsletter) {
    await dropUnsent.where('topic', 'like', `${NEWSLETTER_TOPIC_PREFIX}%`).execute();
  }
}
