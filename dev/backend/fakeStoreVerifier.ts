import { z } from 'zod';
import { longestRunning, type StoreVerifier } from '../../server/src/entitlement/verifier';
import type { Clock } from '../../src/types/system';

const fakeProofSchema = z.object({
  fake: z.literal(true),
  isTrial: z.boolean(),
  expiresAt: z.number(),
});

/** Believes the proofs of the fake `Billing`. Any other proof, it cannot check. */
export function createFakeStoreVerifier(clock: Clock): StoreVerifier {
  return async (proof) => {
    const { isTrial, expiresAt } = fakeProofSchema.parse(JSON.parse(proof));
    return longestRunning([{ isTrial, expiresAt }], clock.now());
  };
}
