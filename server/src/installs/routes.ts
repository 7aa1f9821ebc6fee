import type { FastifyInstance } from 'fastify';
import type { Clock } from '../../../src/types/system';
import type { Database } from '../db/database';
import { HttpError } from '../http/httpError';
import type { RouteLimits } from '../http/rateLimits';
import { randomToken, sha256 } from '../secrets';

declare module 'fastify' {
  interface FastifyRequest {
    /** The caller's row in `installs`, on routes behind `requireInstall`. */
    installId: string;
  }
}

interface InstallRouteParts {
  db: Database;
  clock: Clock;
  limits: RouteLimits;
}

export function addInstallRoute(
  app: FastifyInstance,
  { db, clock, limits }: InstallRouteParts,
): void {
  app.post('/installs', { config: limits.seldom }, async (_request, reply) => {
    const token = randomToken();
    await db
      .insertInto('installs')
      .values({ token_hash: sha256(token), created_at: new Date(clock.now()) })
      .execute();
    return reply.code(201).send({ installId: token });
  });
}

/** Refuses every request to this scope that does not carry an install id we issued. */
export function requireInstall(scope: FastifyInstance, db: Database): void {
  scope.decorateRequest('installId', '');
  // Not `onRequest`, which would run ahead of the rate limit and leave wrong tokens uncounted.
  scope.addHook('preParsing', async (request, reply) => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const install =
      token &&
      (await db
        .selectFrom('installs')
        .select('id')
        .where('token_hash', '=', sha256(token))
        .executeTakeFirst());
    if (!install) {
      reply.header('www-authenticate', 'Bearer');
      throw new HttpError(401, 'Send an install id from POST /installs as the bearer token');
    }
    request.installId = install.id;
  });
}
