import { createHash, randomBytes } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import type { Clock } from '../../../src/types/system';
import type { Database } from '../db/database';
import { HttpError } from '../http/httpError';

declare module 'fastify' {
  interface FastifyRequest {
    /** The caller's row in `installs`, on routes behind `requireInstall`. */
    installId: string;
  }
}

// A token is 256 random bits, so a plain digest is as safe as a slow one.
const hashOf = (token: string): Buffer => createHash('sha256').update(token).digest();

export function addInstallRoute(app: FastifyInstance, db: Database, clock: Clock): void {
  app.post('/installs', async (_request, reply) => {
    const token = randomBytes(32).toString('base64url');
    await db
      .insertInto('installs')
      .values({ token_hash: hashOf(token), created_at: new Date(clock.now()) })
      .execute();
    return reply.code(201).send({ installId: token });
  });
}

/** Refuses every request to this scope that does not carry an install id we issued. */
export function requireInstall(scope: FastifyInstance, db: Database): void {
  scope.decorateRequest('installId', '');
  scope.addHook('onRequest', async (request, reply) => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const install =
      token &&
      (await db
        .selectFrom('installs')
        .select('id')
        .where('token_hash', '=', hashOf(token))
        .executeTakeFirst());
    if (!install) {
      reply.header('www-authenticate', 'Bearer');
      throw new HttpError(401, 'Send an install id from POST /installs as the bearer token');
    }
    request.installId = install.id;
  });
}
