import { sha256 } from '../secrets';

export interface Letter {
  /** An address gets at most one letter on a topic. */
  topic: string;
  subject: string;
  body: string;
}

export const TRIAL_REMINDER_TOPIC = 'trial-reminder';
export const NEWSLETTER_TOPIC_PREFIX = 'newsletter:';

export function confirmationLetter(publicUrl: string, linkToken: string): Letter {
  return {
    topic: `confirmation:${linkToken}`,
    subject: 'Confirm your address for Inkhum',
    body: [
      'This address was entered in the Inkhum app, for a trial reminder or our newsletter.',
      `If that was you, confirm it here:\n${publicUrl}/email/confirm/${linkToken}`,
      'If it was not, do nothing. We send nothing else until an address is confirmed.',
    ].join('\n\n'),
  };
}

export function trialReminderLetter(trialEndsAt: Date): Letter {
  const end = trialEndsAt.toLocaleString('en-GB', {
    dateStyle: 'long',
    timeStyle: 'short',
    timeZone: 'UTC',
  });
  return {
    topic: TRIAL_REMINDER_TOPIC,
    subject: 'Your free month of Inkhum ends soon',
    body: [
      `You asked us to remind you: your free month ends on ${end} UTC.`,
      'To keep Premium, do nothing. To stop before you are charged, cancel at least a day ' +
        'earlier, under Subscriptions in the App Store or Google Play. ' +
        'If you have already cancelled, you will not be charged.',
      'Your books stay on your phone either way.',
    ].join('\n\n'),
  };
}

/** The first line is the subject. The same text is the same topic, so it is never sent twice. */
export function newsletterFrom(text: string): Letter {
  const [firstLine, ...otherLines] = text.trim().split(/\r?\n/);
  const subject = firstLine.trim();
  const body = otherLines.join('\n').trim();
  if (!body) throw new Error('A newsletter needs its subject on the first line and its text below');
  const topic = NEWSLETTER_TOPIC_PREFIX + sha256(`${subject}\n${body}`).toString('hex');
  return { topic, subject, body };
}
