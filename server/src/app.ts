import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Pool } from 'pg';
import type { Clock } from '../../src/types/system';
import { databaseOn } from './db/database';
import { addInstallRoute, requireInstall } from './installs/routes';
import { addVoiceRoutes } from './voices/routes';

export interface AppParts {
  pool: Pool;
  clock: Clock;
  voicesDir: string;
  publicUrlFor(request: FastifyRequest): string;
}

export async function backendApp(app: FastifyInstance, parts: AppParts): Promise<void> {
  const db = databaseOn(parts.pool);
  app.get('/health', async () => {
    await parts.pool.query('SELECT 1');
    return { status: 'ok' };
  });
  addInstallRoute(app, db, parts.clock);
  app.register(async (scope) => {
    requireInstall(scope, db);
    addVoiceRoutes(scope, parts);
  });
}
