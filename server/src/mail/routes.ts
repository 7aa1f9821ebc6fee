import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { emailChoiceSchema } from '../../../src/api/contract';
import type { Clock } from '../../../src/types/system';
import type { Database } from '../db/database';
import type { RouteLimits } from '../http/rateLimits';
import { deleteAddress, saveChoice } from './recipients';

interface EmailRouteParts {
  db: Database;
  clock: Clock;
  limits: RouteLimits;
  publicUrlFor(request: FastifyRequest): string;
}

export function addEmailRoutes(app: FastifyInstance, parts: EmailRouteParts): void {
  const options = { schema: { body: emailChoiceSchema }, config: parts.limits.seldom };

  app.withTypeProvider<ZodTypeProvider>().post('/email', options, async (request, reply) => {
    await saveChoice(parts.db, parts.clock, {
      installId: request.installId,
      choice: request.body,
      publicUrl: parts.publicUrlFor(request),
    });
    return reply.code(204).send();
  });

  app.delete('/email', async (request, reply) => {
    await deleteAddress(parts.db, request.installId);
    return reply.code(204).send();
  });
}
