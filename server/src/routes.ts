import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Pool } from 'pg';
import type { Clock } from '../../src/types/system';
import { createFileCache } from './catalog/fileCache';
import { addCatalogRoutes, addCoverRoute } from './catalog/routes';
import { createCatalog } from './catalog/search';
import type { CatalogSource } from './catalog/source';
import { databaseOn } from './db/database';
import { addEntitlementRoute } from './entitlement/routes';
import type { StoreVerifiers } from './entitlement/verifier';
import { addEventRoute } from './events/routes';
import { HttpError } from './http/httpError';
import { limitRequests } from './http/rateLimits';
import { requireInstall } from './installs/requireInstall';
import { addInstallRoute } from './installs/routes';
import { addMailLinkPages } from './mail/linkPages';
import { addEmailRoutes } from './mail/routes';
import { addVoiceRoutes } from './voices/routes';

export interface RouteParts {
  pool: Pool;
  clock: Clock;
  catalogSource: CatalogSource;
  verifiers: StoreVerifiers;
  voicesDir: string;
  cache: { folder: string; limitBytes: number };
  yearsAfterDeath: number;
  requestsPerMinute: number;
  /** What addresses in an answer start with, without a closing slash. */
  publicUrlFor(request: FastifyRequest): string;
}

export async function addRoutes(app: FastifyInstance, given: RouteParts): Promise<void> {
  const db = databaseOn(given.pool);
  const parts = {
    ...given,
    db,
    limits: await limitRequests(app, given.requestsPerMinute),
    catalog: createCatalog(db, given.clock, given.yearsAfterDeath),
    openFile: createFileCache(given.catalogSource, given.cache),
  };

  app.get('/health', { config: parts.limits.often, logLevel: 'warn' }, async () => {
    await parts.pool.query('SELECT 1').catch((error: unknown) => {
      throw new HttpError(503, 'The database cannot be reached', error);
    });
    return { status: 'ok' };
  });
  addInstallRoute(app, parts);
  addCoverRoute(app, parts);
  addMailLinkPages(app, db);

  app.register(async (scope) => {
    requireInstall(scope, db);
    addVoiceRoutes(scope, parts);
    addCatalogRoutes(scope, parts);
    addEmailRoutes(scope, parts);
    addEventRoute(scope, db);
    addEntitlementRoute(scope, parts);
  });
}
