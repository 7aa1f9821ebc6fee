import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Database } from '../db/database';
import { confirmAddress, unsubscribe } from './recipients';

/** Only our own words go on a page, so nothing here needs escaping. */
interface Page {
  heading: string;
  text: string;
  button?: string;
}

const LINKS = [
  {
    path: '/email/confirm/:token(^[0-9a-f]+$)',
    act: confirmAddress,
    question: {
      heading: 'Confirm your address',
      text: 'Inkhum will send only what you asked for in the app.',
      button: 'Confirm',
    },
    done: { heading: 'Your address is confirmed', text: 'You can close this page.' },
  },
  {
    path: '/email/unsubscribe/:token(^[0-9a-f]+$)',
    act: unsubscribe,
    question: {
      heading: 'Stop all mail from Inkhum?',
      text: 'This stops the newsletter and the trial reminder. It does not cancel a subscription.',
      button: 'Unsubscribe',
    },
    done: { heading: 'You are unsubscribed', text: 'Inkhum will not write to you again.' },
  },
];

const EXPIRED: Page = {
  heading: 'This link is no longer in use',
  text: 'You can add or remove your address under Settings in the Inkhum app.',
};

const STYLE = `
  body { margin: 0; background: #f9f5ec; color: #1f1b16; font: 17px/1.5 system-ui, sans-serif }
  main { max-width: 26rem; margin: 18vh auto 0; padding: 0 24px }
  h1 { font: 500 28px/1.2 Georgia, serif }
  button { min-height: 48px; padding: 0 24px; border: 0; border-radius: 10px; font: inherit;
    background: #08726f; color: #fffdf8; cursor: pointer }
  @media (prefers-color-scheme: dark) {
    body { background: #181613; color: #f3ede0 }
    button { background: #43b5ab; color: #0c1f1d }
  }
`;

/** Opening a link changes nothing, because mail scanners follow links. Its button posts. */
export function addMailLinkPages(app: FastifyInstance, db: Database): void {
  app.register(async (scope) => {
    // Mail programs post a one-click unsubscribe as either kind of form. The link says it all.
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, async () => null);

    for (const { path, act, question, done } of LINKS) {
      scope.get(path, (_request, reply) => sendPage(reply, question));
      scope.post<{ Params: { token: string } }>(path, async (request, reply) => {
        const isKnown = await act(db, request.params.token);
        return isKnown ? sendPage(reply, done) : sendPage(reply.code(404), EXPIRED);
      });
    }
  });
}

function sendPage(reply: FastifyReply, { heading, text, button }: Page): FastifyReply {
  const html = `<!doctype html>
    <html lang="en">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${heading}</title>
    <style>${STYLE}</style>
    <main>
      <h1>${heading}</h1>
      <p>${text}</p>
      ${button ? `<form method="post"><button>${button}</button></form>` : ''}
    </main>
    </html>`;
  return reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', "default-src 'none'; style-src 'unsafe-inline'")
    .header('x-frame-options', 'DENY')
    .send(html);
}
