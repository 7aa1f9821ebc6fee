import type { EmailChoice } from '../../../src/api/contract';
import type { Clock } from '../../../src/types/system';
import { DAY_MS } from '../../../src/utils/time';
import type { Database } from '../db/database';
import { HttpError } from '../http/httpError';
import { randomToken, sha256 } from '../secrets';
import { confirmationLetter } from './letters';
import { dropUnwantedLetters, queueLetter } from './outbox';

const MAX_CONFIRMATIONS_PER_DAY = 3;
const UNCONFIRMED_KEPT_MS = 35 * DAY_MS;

interface ChoiceRequest {
  installId: string;
  choice: EmailChoice;
  publicUrl: string;
}

const today = (clock: Clock): string => new Date(clock.now()).toISOString().slice(0, 10);

/** The phone retries this, so a repeat neither sends anything nor undoes an unsubscribe. */
export async function saveChoice(
  db: Database,
  clock: Clock,
  request: ChoiceRequest,
): Promise<void> {
  const { installId, choice } = request;
  if (!choice.trialReminder && !choice.newsletter) return deleteAddress(db, installId);

  await db.transaction().execute(async (transaction) => {
    // Makes two requests from one install take turns.
    await transaction
      .selectFrom('installs')
      .select('id')
      .where('id', '=', installId)
      .forUpdate()
      .execute();
    const known = await transaction
      .selectFrom('recipients')
      .selectAll()
      .where('install_id', '=', installId)
      .where('email_hash', '=', sha256(choice.email))
      .executeTakeFirst();
    if (!known) return askToConfirm(transaction, clock, request);

    const hasUnsubscribed = known.email === null;
    const asksForMore =
      (choice.trialReminder && !known.trial_reminder) || (choice.newsletter && !known.newsletter);
    if (hasUnsubscribed && asksForMore) return askToConfirm(transaction, clock, request);

    await transaction
      .updateTable('recipients')
      .set({ trial_reminder: choice.trialReminder, newsletter: choice.newsletter })
      .where('id', '=', known.id)
      .execute();
    await dropUnwantedLetters(transaction, known.id, choice);
  });
}

async function askToConfirm(db: Database, clock: Clock, request: ChoiceRequest): Promise<void> {
  const { installId, choice, publicUrl } = request;
  await countConfirmation(db, clock, choice.email);
  await deleteAddress(db, installId);
  const recipient = await db
    .insertInto('recipients')
    .values({
      install_id: installId,
      email: choice.email,
      email_hash: sha256(choice.email),
      link_token: randomToken(),
      trial_reminder: choice.trialReminder,
      newsletter: choice.newsletter,
      created_at: new Date(clock.now()),
    })
    .returning(['id', 'link_token'])
    .executeTakeFirstOrThrow();
  await queueLetter(db, recipient.id, confirmationLetter(publicUrl, recipient.link_token));
}

/** Counted by address, since install ids cost nothing and could be used to flood an inbox. */
async function countConfirmation(db: Database, clock: Clock, email: string): Promise<void> {
  // ada+1@ and ada+2@ are one inbox.
  const inbox = email.replace(/\+[^@]*/, '');
  const { count } = await db
    .insertInto('confirmation_counts')
    .values({ email_hash: sha256(inbox), day: today(clock), count: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(['email_hash', 'day'])
        .doUpdateSet((eb) => ({ count: eb('confirmation_counts.count', '+', 1) })),
    )
    .returning('count')
    .executeTakeFirstOrThrow();
  if (count > MAX_CONFIRMATIONS_PER_DAY) {
    throw new HttpError(429, 'This address has been entered too often today. Try again tomorrow');
  }
}

export async function deleteAddress(db: Database, installId: string): Promise<void> {
  await db.deleteFrom('recipients').where('install_id', '=', installId).execute();
}

/** False when the link's address has since been deleted or unsubscribed. */
export async function confirmAddress(db: Database, linkToken: string): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('recipients')
    .set({ is_confirmed: true })
    .where('link_token', '=', linkToken)
    .where('email', 'is not', null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Stops all mail to the link's address, whichever installs asked for it. */
export async function unsubscribe(db: Database, linkToken: string): Promise<boolean> {
  const linkAddress = db
    .selectFrom('recipients')
    .select('email_hash')
    .where('link_token', '=', linkToken);
  const { numUpdatedRows } = await db
    .updateTable('recipients')
    .set({ email: null, is_confirmed: false })
    .where('email_hash', '=', linkAddress)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function forgetStaleAddresses(db: Database, clock: Clock): Promise<void> {
  await db.deleteFrom('confirmation_counts').where('day', '<', today(clock)).execute();
  await db
    .deleteFrom('recipients')
    .where('is_confirmed', '=', false)
    .where('email', 'is not', null)
    .where('created_at', '<', new Date(clock.now() - UNCONFIRMED_KEPT_MS))
    .execute();
}
