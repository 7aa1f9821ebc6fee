import { Mutex } from 'async-mutex';

import { PdfHostStoppedError, type PdfHost } from '../../types/pdf';
import type { PdfAnswers, PdfReply, PdfRequest } from './messages';

// Far above any real page. Without it, a file that sends pdf.js into a loop would never end.
const REPLY_LIMIT_SECONDS = 90;

export interface ChannelEvents {
  onMessage(message: string): void;
  onStopped(reason: string): void;
}

interface Channel {
  send(message: string): void;
  close(): void;
}

/** Starts pdf.js afresh for the file at `uri`. No event comes before its promise resolves. */
export type StartChannel = (uri: string, events: ChannelEvents) => Promise<Channel>;

interface Conversation {
  ask<Request extends PdfRequest>(request: Request): Promise<PdfAnswers[Request['ask']]>;
  close(): void;
}

/** A host whose pdf.js runs elsewhere, and lives only as long as one file is open. */
export function createMessageHost(start: StartChannel): PdfHost {
  return {
    async open(uri) {
      const { ask, close } = await converse(start, uri);
      const facts = await ask({ ask: 'open', uri }).catch((error: unknown) => {
        close();
        throw error;
      });
      if (typeof facts === 'string') {
        close();
        return facts;
      }
      return {
        facts,
        page: (pageIndex) => ask({ ask: 'page', pageIndex }),
        async cover() {
          const base64 = await ask({ ask: 'cover' });
          if (base64 === null) return null;
          return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
        },
        close,
      };
    },
  };
}

async function converse(start: StartChannel, uri: string): Promise<Conversation> {
  const oneAtATime = new Mutex();
  let waiting: { resolve(message: string): void; reject(error: Error): void } | null = null;
  let stopped: PdfHostStoppedError | null = null;

  function stop(reason: string): void {
    stopped ??= new PdfHostStoppedError(reason);
    waiting?.reject(stopped);
  }

  async function nextAnswer(): Promise<unknown> {
    // Counted a second at a time, so that the minutes an app spends suspended count as one.
    let waitedSeconds = 0;
    const timer = setInterval(() => {
      waitedSeconds++;
      if (waitedSeconds >= REPLY_LIMIT_SECONDS) stop('pdf.js did not answer');
    }, 1000);
    const message = await new Promise<string>((resolve, reject) => {
      waiting = { resolve, reject };
      if (stopped) reject(stopped);
    }).finally(() => clearInterval(timer));
    const reply: PdfReply = JSON.parse(message);
    if ('error' in reply) throw new Error(reply.error);
    return reply.answer;
  }

  const channel = await start(uri, {
    onMessage: (message) => waiting?.resolve(message),
    onStopped: stop,
  });
  const ready = nextAnswer();

  return {
    ask: <Request extends PdfRequest>(request: Request) =>
      oneAtATime.runExclusive(async () => {
        await ready;
        if (stopped) throw stopped;
        channel.send(JSON.stringify(request));
        return (await nextAnswer()) as PdfAnswers[Request['ask']];
      }),
    close() {
      stop('The PDF was closed');
      channel.close();
    },
  };
}
