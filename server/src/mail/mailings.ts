import type { NotNull } from 'kysely';
import type { Clock } from '../../../src/types/system';
import { DAY_MS } from '../../../src/utils/time';
import type { Database } from '../db/database';
import { TRIAL_REMINDER_TOPIC, trialReminderLetter, type Letter } from './letters';
import { queueLetter } from './outbox';

const REMINDER_NOTICE_MS = 3 * DAY_MS;

export async function queueDueReminders(db: Database, clock: Clock): Promise<void> {
  const due = await db
    .selectFrom('recipients')
    .innerJoin('installs', 'installs.id', 'install_id')
    .leftJoin('outbox', (join) =>
      join
        .onRef('outbox.email_hash', '=', 'recipients.email_hash')
        .on('topic', '=', TRIAL_REMINDER_TOPIC),
    )
    .select(['recipients.id', 'trial_ends_at'])
    .where('outbox.id', 'is', null)
    .where('is_confirmed', '=', true)
    .where('trial_reminder', '=', true)
    .where('trial_ends_at', '>', new Date(clock.now()))
    .where('trial_ends_at', '<=', new Date(clock.now() + REMINDER_NOTICE_MS))
    .$narrowType<{ trial_ends_at: NotNull }>()
    .execute();

  for (const recipient of due) {
    await queueLetter(db, recipient.id, trialReminderLetter(recipient.trial_ends_at));
  }
}

/** Says for how many addresses it was queued. Those who already have it are passed over. */
export async function queueNewsletter(db: Database, letter: Letter): Promise<number> {
  const readers = await db
    .selectFrom('recipients')
    .select('id')
    .where('is_confirmed', '=', true)
    .where('newsletter', '=', true)
    .execute();

  let queuedCount = 0;
  for (const reader of readers) {
    if (await queueLetter(db, reader.id, letter)) queuedCount += 1;
  }
  return queuedCount;
}
