import { setTimeout as pause } from 'node:timers/promises';
import type { Database } from '../db/database';
import { withoutPrivateParts } from '../http/privateLog';
import { messageWithCauses } from '../messageWithCauses';
import { sha256 } from '../secrets';
import type { Mailer } from './mailer';

const MARKING_ATTEMPTS = 120;
const MARKING_PAUSE_MS = 500;

interface DeliveryParts {
  db: Database;
  mailer: Mailer;
  publicUrl: string;
}

/**
 * A letter is marked only once it is sent, so a process that dies in between loses nothing. It may
 * then be sent again, under the same Message-ID, by which an inbox can drop the copy.
 */
export async function deliver(
  { db, mailer, publicUrl }: DeliveryParts,
  outboxId: string,
): Promise<'sent' | 'refused' | 'skipped'> {
  const letter = await db
    .selectFrom('outbox')
    .innerJoin('recipients', 'recipients.id', 'recipient_id')
    .select(['email', 'link_token', 'topic', 'subject', 'body'])
    .where('outbox.id', '=', outboxId)
    .where('is_done', '=', false)
    .executeTakeFirst();
  if (!letter?.email) return 'skipped';

  const unsubscribeUrl = `${publicUrl}/email/unsubscribe/${letter.link_token}`;
  const fingerprint = sha256(letter.link_token + letter.topic).toString('base64url');
  const outcome = await mailer({
    to: letter.email,
    subject: letter.subject,
    text: `${letter.body}\n\n-- \nStop all mail from Inkhum:\n${unsubscribeUrl}\n`,
    messageId: `<${fingerprint}@${new URL(publicUrl).hostname}>`,
    unsubscribeUrl,
  }).catch((error: unknown) => {
    // The queue stores this message, and an SMTP server's reply often quotes the address.
    throw new Error(withoutPrivateParts(messageWithCauses(error)));
  });
  await markDone(db, outboxId);
  return outcome;
}

/** Waits out a database restart, because failing here would send the letter again. */
async function markDone(db: Database, outboxId: string): Promise<void> {
  for (let attempt = 1; ; attempt++) {
    try {
      await db.updateTable('outbox').set({ is_done: true }).where('id', '=', outboxId).execute();
      return;
    } catch (error) {
      if (attempt === MARKING_ATTEMPTS) throw error;
      await pause(MARKING_PAUSE_MS);
    }
  }
}
