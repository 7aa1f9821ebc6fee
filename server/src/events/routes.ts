import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { usageEventSchema } from '../../../src/api/contract';
import type { Database } from '../db/database';

export function addEventRoute(app: FastifyInstance, db: Database): void {
  app
    .withTypeProvider<ZodTypeProvider>()
    .post('/events', { schema: { body: usageEventSchema } }, async (request, reply) => {
      // An exact time could be matched with the moment at which an e-mail address was saved.
      const hour = new Date(request.body.ts);
      hour.setUTCMinutes(0, 0, 0);
      await db.insertInto('events').values({ name: request.body.name, hour }).execute();
      return reply.code(204).send();
    });
}
