import { z } from 'zod';
import type { PlanState } from '../stores/plan';
import { readStored } from '../stores/readStored';
import type { Entitlement } from '../types/plan';
import type { Clock, KeyValueStore, ReportError } from '../types/system';
import { DAY_MS, MINUTE_MS } from '../utils/time';

const STORAGE_KEY = 'entitlement';
const TRUSTED_MS = 7 * DAY_MS;
const WARN_AFTER_MS = 5 * DAY_MS;
const SAVE_AGE_EVERY_MS = MINUTE_MS;

const cachedSchema = z.object({
  entitlement: z.object({
    isPremium: z.boolean(),
    isTrial: z.boolean(),
    expiresAt: z.number().nullable(),
    lastVerifiedAt: z.number(),
  }),
  proof: z.string().nullable(),
  /** Time since it was verified. It only ever grows, whatever is done to the clock. */
  ageMs: z.number(),
  agedAt: z.number(),
});

const NEVER_SUBSCRIBED: z.infer<typeof cachedSchema> = {
  entitlement: { isPremium: false, isTrial: false, expiresAt: null, lastVerifiedAt: 0 },
  proof: null,
  ageMs: 0,
  agedAt: 0,
};

/** The backend's last answer. It outlasts `expiresAt`, since a plan may renew while offline. */
export interface EntitlementCache {
  current(): Pick<PlanState, 'isPremium' | 'entitlement' | 'daysToVerify'>;
  proof(): string | null;
  replace(entitlement: Entitlement, proof: string | null): Promise<void>;
}

export async function openEntitlementCache(
  storage: KeyValueStore,
  clock: Clock,
  reportError: ReportError,
): Promise<EntitlementCache> {
  let cached = (await readStored(storage, STORAGE_KEY, cachedSchema)) ?? NEVER_SUBSCRIBED;
  let savedAgeMs = cached.ageMs;
  let agedAtMonotonicMs = clock.monotonicMs();

  function save(): Promise<void> {
    savedAgeMs = cached.ageMs;
    return storage.setItem(STORAGE_KEY, JSON.stringify(cached)).catch(reportError);
  }

  function growOlder(): void {
    const now = clock.now();
    const passedMs = Math.max(now - cached.agedAt, clock.monotonicMs() - agedAtMonotonicMs);
    const wasSetBack = now < cached.agedAt;
    cached = { ...cached, ageMs: cached.ageMs + passedMs, agedAt: now };
    agedAtMonotonicMs = clock.monotonicMs();
    if (wasSetBack || cached.ageMs - savedAgeMs >= SAVE_AGE_EVERY_MS) void save();
  }

  return {
    current() {
      const { entitlement } = cached;
      if (!entitlement.isPremium) return { isPremium: false, entitlement, daysToVerify: null };
      growOlder();
      const daysLeft = Math.max(0, Math.ceil((TRUSTED_MS - cached.ageMs) / DAY_MS));
      const daysToVerify = cached.ageMs >= WARN_AFTER_MS ? daysLeft : null;
      return { isPremium: daysLeft > 0, entitlement, daysToVerify };
    },
    proof: () => cached.proof,
    replace(entitlement, proof) {
      cached = { entitlement, proof, ageMs: 0, agedAt: entitlement.lastVerifiedAt };
      agedAtMonotonicMs = clock.monotonicMs();
      return save();
    },
  };
}
