import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { receiptSchema, type Receipt, type Verdict } from '../../../src/api/contract';
import type { Database } from '../db/database';
import type { RouteLimits } from '../http/rateLimits';
import type { StoreVerifiers } from './verifier';

interface EntitlementRouteParts {
  db: Database;
  verifiers: StoreVerifiers;
  limits: RouteLimits;
}

export function addEntitlementRoute(app: FastifyInstance, parts: EntitlementRouteParts): void {
  const options = { schema: { body: receiptSchema }, config: parts.limits.seldom };

  app.withTypeProvider<ZodTypeProvider>().post('/entitlement', options, async (request) => {
    const verdict = await judge(parts.verifiers, request.body, request.log);
    if (verdict.outcome === 'could-not-check') return verdict;

    const isTrial = verdict.outcome === 'entitled' && verdict.isTrial;
    await parts.db
      .updateTable('installs')
      .set({ trial_ends_at: isTrial ? new Date(verdict.expiresAt) : null })
      .where('id', '=', request.installId)
      .execute();
    return verdict;
  });
}

async function judge(
  verifiers: StoreVerifiers,
  { store, proof }: Receipt,
  log: FastifyBaseLogger,
): Promise<Verdict> {
  const verify = verifiers[store];
  if (!verify) return { outcome: 'could-not-check' };
  try {
    const subscription = await verify(proof);
    return subscription ? { outcome: 'entitled', ...subscription } : { outcome: 'not-entitled' };
  } catch (err) {
    log.error({ err, store }, 'could not check a purchase');
    return { outcome: 'could-not-check' };
  }
}
