import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import closeWithGrace from 'close-with-grace';
import { systemClock } from '../../src/utils/systemClock';
import { startApp } from './app';
import { createMirrorSource } from './catalog/mirror';
import { createPool, databaseOn } from './db/database';
import { verifiersFromSettings } from './entitlement/fromSettings';
import { exitWithReason } from './exitWithReason';
import { createHttpServer } from './http/httpServer';
import { createSmtpMailer } from './mail/mailer';
import { readSettings, serverSettings } from './settings';

const SHUTDOWN_GRACE_MS = 25_000;

/** In a process of its own, because reading the feed would hold up requests for minutes. */
function reloadCatalog(signal: AbortSignal): Promise<unknown> {
  const command = join(__dirname, 'commands', 'loadCatalog.ts');
  return promisify(execFile)(process.execPath, [...process.execArgv, command], { signal });
}

async function main(): Promise<void> {
  const settings = readSettings(serverSettings, process.env);
  const server = createHttpServer({
    logLevel: settings.LOG_LEVEL,
    trustedProxies: settings.TRUSTED_PROXIES,
  });
  const pool = createPool(settings.DATABASE_URL, (err) =>
    server.log.warn({ err }, 'lost a database connection'),
  );
  const verifiers = verifiersFromSettings(process.env, databaseOn(pool), systemClock);
  for (const [store, verifier] of Object.entries(verifiers)) {
    if (!verifier) server.log.warn({ store }, 'no credentials: purchases cannot be checked');
  }

  const app = await startApp(server, {
    pool,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    catalogSource: createMirrorSource(settings),
    verifiers,
    clock: systemClock,
    reloadCatalog,
    host: settings.HOST,
    port: settings.PORT,
    publicUrl: settings.PUBLIC_URL,
    voicesDir: settings.VOICES_DIR,
    cache: { folder: settings.CACHE_DIR, limitBytes: settings.CACHE_LIMIT_MB * 1024 ** 2 },
    yearsAfterDeath: settings.CATALOG_YEARS_AFTER_DEATH,
    requestsPerMinute: settings.RATE_LIMIT_PER_MINUTE,
  });

  closeWithGrace({ delay: SHUTDOWN_GRACE_MS, logger: server.log }, async ({ err, signal }) => {
    if (err) server.log.error({ err }, 'stopping after an unexpected error');
    else server.log.info({ signal }, 'stopping');
    await app.stop();
    await pool.end();
  });
}

main().catch(exitWithReason);
