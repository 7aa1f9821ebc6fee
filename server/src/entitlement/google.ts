import { androidpublisher, type auth } from '@googleapis/androidpublisher';
import { z } from 'zod';
import type { Clock } from '../../../src/types/system';
import type { Database } from '../db/database';
import { sha256 } from '../secrets';
import { longestRunning, type StoreVerifier } from './verifier';

// A cancelled subscription runs to the end of what was paid for.
const PAID_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];
// A change of plan that is not paid for leaves the old plan running.
const UNPAID_STATES = [
  'SUBSCRIPTION_STATE_PENDING',
  'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED',
];

interface GoogleOptions {
  packageName: string;
  productIds: string[];
  /** Always given, so that the client never goes looking for default credentials. */
  credentials: InstanceType<typeof auth.OAuth2>;
  apiUrl: string;
  timeoutMs: number;
  db: Database;
  clock: Clock;
}

export function createGoogleVerifier(options: GoogleOptions): StoreVerifier {
  const { packageName, productIds, db, clock } = options;
  const { purchases } = androidpublisher({
    version: 'v3',
    auth: options.credentials,
    rootUrl: options.apiUrl,
    timeout: options.timeoutMs,
    retry: false,
    fetchImplementation: fetch,
  });

  return async (token) => {
    if (await isRetired(db, token)) return null;
    const answer = await purchases.subscriptionsv2.get({ packageName, token }).catch(nullIfUnknown);
    if (!answer) return null;

    const { linkedPurchaseToken, lineItems = [], acknowledgementState } = answer.data;
    const state = answer.data.subscriptionState;
    if (!state) throw new Error('Google answered without a subscription state');
    if (linkedPurchaseToken && !UNPAID_STATES.includes(state))
      await retire(db, linkedPurchaseToken);
    if (!PAID_STATES.includes(state)) return null;

    const ourItems = lineItems.filter((item) => productIds.includes(item.productId ?? ''));
    const subscriptions = ourItems.map((item) => ({
      isTrial: Boolean(item.offerPhase?.freeTrial),
      expiresAt: Date.parse(item.expiryTime ?? ''),
    }));
    const subscription = longestRunning(subscriptions, clock.now());

    // Google refunds a purchase left unacknowledged for three days. If this call fails, so does
    // the check, and the app asks again.
    if (subscription && acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING') {
      const subscriptionId = ourItems[0].productId ?? '';
      await purchases.subscriptions.acknowledge({
        packageName,
        subscriptionId,
        token,
        requestBody: {},
      });
    }
    return subscription;
  };
}

const apiErrorSchema = z.object({
  response: z.object({
    data: z.object({
      error: z.object({
        code: z.number(),
        errors: z.array(z.object({ reason: z.string() })).default([]),
      }),
    }),
  }),
});

/** A wrong key gives a 400 too, and a wrong package name a 404; neither may cost anyone a plan. */
function nullIfUnknown(error: unknown): null {
  const refusal = apiErrorSchema.safeParse(error).data?.response.data.error;
  const isAboutTheToken =
    refusal &&
    [400, 404, 410].includes(refusal.code) &&
    !refusal.errors.some(({ reason }) => reason === 'applicationNotFound');
  if (!isAboutTheToken) throw error;
  return null;
}

async function isRetired(db: Database, token: string): Promise<boolean> {
  const row = await db
    .selectFrom('retired_purchase_tokens')
    .select('token_hash')
    .where('token_hash', '=', sha256(token))
    .executeTakeFirst();
  return row !== undefined;
}

/** A token that a new purchase replaced must not go on granting a second plan. */
async function retire(db: Database, token: string): Promise<void> {
  await db
    .insertInto('retired_purchase_tokens')
    .values({ token_hash: sha256(token) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
