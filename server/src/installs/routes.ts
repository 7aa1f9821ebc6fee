import type { FastifyInstance } from 'fastify';
import type { Clock } from '../../../src/types/system';
import type { Database } from '../db/database';
import type { RouteLimits } from '../http/rateLimits';
import { randomToken, sha256 } from '../secrets';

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
