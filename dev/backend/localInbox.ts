import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import escapeHtml from 'escape-html';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

export type ReceivedMail = ParsedMail & { recipients: string[] };

interface LocalInbox {
  smtpUrl: string;
  received: ReceivedMail[];
  stop(): Promise<void>;
}

/** An SMTP server on loopback that keeps its mail in memory and passes none on. */
export async function startLocalInbox(options: SMTPServerOptions = {}): Promise<LocalInbox> {
  const received: ReceivedMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, done) {
      simpleParser(stream).then((mail) => {
        received.push({ ...mail, recipients: session.envelope.rcptTo.map((to) => to.address) });
        done();
      }, done);
    },
    ...options,
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    received,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}

export function inboxPage(received: ReceivedMail[]): string {
  const articles = received.map(
    (mail) => `<hr><h2>${escapeHtml(mail.subject)}</h2>
      <p><i>To ${escapeHtml(mail.recipients.join(', '))}</i></p>${mail.textAsHtml}`,
  );
  return `<!doctype html><meta charset="utf-8"><title>Local inbox</title>
    <body style="max-width: 40rem; margin: 2rem auto; font-family: system-ui; overflow-wrap: anywhere">
    <h1>Local inbox</h1>${articles.reverse().join('') || '<p>No mail yet.</p>'}`;
}
