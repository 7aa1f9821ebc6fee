import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fastifyCors } from '@fastify/cors';
import { startApp, type RunningApp } from '../../server/src/app';
import { loadCatalog } from '../../server/src/catalog/load';
import { createMirrorSource } from '../../server/src/catalog/mirror';
import { createPool, databaseOn } from '../../server/src/db/database';
import { createHttpServer } from '../../server/src/http/httpServer';
import { createSmtpMailer } from '../../server/src/mail/mailer';
import {
  DEFAULT_YEARS_AFTER_DEATH,
  mirrorSettings,
  readOptionalSettings,
} from '../../server/src/settings';
import type { Clock } from '../../src/types/system';
import { systemClock } from '../../src/utils/systemClock';
import { createFakeStoreVerifier } from './fakeStoreVerifier';
import { inboxPage, startLocalInbox, type ReceivedMail } from './localInbox';
import { sampleMirror } from './mirror/sampleMirror';

const INBOX_PATH = '/dev/inbox';
const CACHE_LIMIT_BYTES = 512 * 1024 ** 2;
const REQUESTS_PER_MINUTE = 6_000;

interface DevBackendOptions {
  databaseUrl: string;
  voicesDir: string;
  /** 0 for any free one. */
  port: number;
  /** Loopback unless given. A phone on the same network needs `0.0.0.0`. */
  host?: string;
  allowedOrigins: (string | RegExp)[];
  clock?: Clock;
}

export interface DevBackend {
  url: string;
  /** A page that shows `receivedMail`. */
  inboxUrl: string;
  receivedMail: ReceivedMail[];
  stop(): Promise<void>;
}

/** The real backend with stand-ins for mail, the stores and, unless one is set, the mirror. */
export async function startDevBackend(options: DevBackendOptions): Promise<DevBackend> {
  const { host = '127.0.0.1', clock = systemClock } = options;
  const mirror = readOptionalSettings(mirrorSettings, process.env);
  const catalogSource = mirror ? createMirrorSource(mirror) : sampleMirror;
  const verifier = createFakeStoreVerifier(clock);
  const cacheFolder = await mkdtemp(join(tmpdir(), 'inkhum-catalog-'));
  const inbox = await startLocalInbox();

  const server = createHttpServer({ logLevel: 'warn' });
  await server.register(fastifyCors, {
    origin: options.allowedOrigins,
    methods: ['GET', 'HEAD', 'POST', 'DELETE'],
    exposedHeaders: ['content-range'],
  });
  server.get(INBOX_PATH, (_request, reply) =>
    reply.type('text/html').send(inboxPage(inbox.received)),
  );

  const pool = createPool(options.databaseUrl, (err) =>
    server.log.warn({ err }, 'lost a database connection'),
  );
  const reloadCatalog = (): Promise<number> =>
    loadCatalog(databaseOn(pool), catalogSource.records());

  let app: RunningApp | undefined;
  async function stop(): Promise<void> {
    await app?.stop();
    await Promise.all([pool.end(), inbox.stop(), rm(cacheFolder, { recursive: true })]);
  }

  try {
    app = await startApp(server, {
      pool,
      mailer: createSmtpMailer(inbox.smtpUrl, 'Inkhum <hello@inkhum.test>'),
      catalogSource,
      verifiers: { apple: verifier, google: verifier },
      clock,
      reloadCatalog,
      host,
      port: options.port,
      publicUrl: null,
      voicesDir: options.voicesDir,
      cache: { folder: cacheFolder, limitBytes: CACHE_LIMIT_BYTES },
      yearsAfterDeath: DEFAULT_YEARS_AFTER_DEATH,
      requestsPerMinute: REQUESTS_PER_MINUTE,
    });
    await reloadCatalog();
  } catch (error) {
    await stop();
    throw error;
  }
  const url = app.loopbackUrl;
  return { url, inboxUrl: url + INBOX_PATH, receivedMail: inbox.received, stop };
}
