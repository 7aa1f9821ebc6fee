import type { AddressInfo } from 'node:net';
import { fastifyCors } from '@fastify/cors';
import { fastify } from 'fastify';
import { backendApp } from '../../server/src/app';
import { createPool, migrate } from '../../server/src/db/database';
import { systemClock } from '../../src/utils/systemClock';

interface DevBackendOptions {
  databaseUrl: string;
  voicesDir: string;
  /** 0 for any free one. */
  port: number;
  host?: string;
  allowedOrigins: (string | RegExp)[];
}

export interface DevBackend {
  url: string;
  stop(): Promise<void>;
}

export async function startDevBackend(options: DevBackendOptions): Promise<DevBackend> {
  const pool = createPool(options.databaseUrl, (error) => console.warn(error.message));
  await migrate(pool);
  const app = fastify();
  app.register(fastifyCors, {
    origin: options.allowedOrigins,
    methods: ['GET', 'HEAD', 'POST', 'DELETE'],
    exposedHeaders: ['content-range'],
  });
  app.register(backendApp, {
    pool,
    clock: systemClock,
    voicesDir: options.voicesDir,
    publicUrlFor: (request) => `http://${request.host}`,
  });
  await app.listen({ port: options.port, host: options.host ?? '127.0.0.1' });
  return {
    url: `http://127.0.0.1:${(app.server.address() as AddressInfo).port}`,
    async stop() {
      await app.close();
      await pool.end();
    },
  };
}
