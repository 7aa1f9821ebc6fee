import { fastifyRateLimit } from '@fastify/rate-limit';
import type { FastifyContextConfig, FastifyInstance } from 'fastify';

/** For routes that need another limit than the usual one. Each such route counts by itself. */
export interface RouteLimits {
  seldom: FastifyContextConfig;
  often: FastifyContextConfig;
}

/** Limits each IP address on the routes added after this call. */
export async function limitRequests(app: FastifyInstance, perMinute: number): Promise<RouteLimits> {
  await app.register(fastifyRateLimit, { max: perMinute, timeWindow: '1 minute' });
  return {
    seldom: { rateLimit: { max: Math.ceil(perMinute / 10) } },
    often: { rateLimit: { max: perMinute * 5 } },
  };
}
