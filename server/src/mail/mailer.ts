import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 20_000;

interface OutgoingMail {
  to: string;
  subject: string;
  text: string;
  messageId: string;
  unsubscribeUrl: string;
}

/** Resolves with `refused` when the address will never take mail. Throws when a retry may work. */
export type Mailer = (mail: OutgoingMail) => Promise<'sent' | 'refused'>;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return async ({ to, subject, text, messageId, unsubscribeUrl }) => {
    const headers = {
      'List-Unsubscribe': { prepared: true, value: `<${unsubscribeUrl}>` },
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    };
    try {
      await transport.sendMail({ from, to, subject, text, messageId, headers });
      return 'sent';
    } catch (error) {
      const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
      if (command === 'RCPT TO' && responseCode >= 500) return 'refused';
      throw error;
    }
  };
}
