import {
  AppStoreServerAPIClient,
  Environment,
  OfferDiscountType,
  SignedDataVerifier,
  Status,
  VerificationException,
  type LastTransactionsItem,
} from '@apple/app-store-server-library';
import type { Clock } from '../../../src/types/system';
import { longestRunning, type StoreVerifier, type Subscription } from './verifier';

// App Review buys in the sandbox. Never add Xcode's environment: it skips the signature check.
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX] as const;
type StoreEnvironment = (typeof ENVIRONMENTS)[number];

// Online checks judge a certificate by today's date, which an honest year-old proof can fail.
// A proof only names the subscription; its state always comes fresh from Apple.
const ONLINE_CERTIFICATE_CHECKS = false;

interface AppleOptions {
  bundleId: string;
  appAppleId: number;
  productIds: string[];
  rootCertificates: Buffer[];
  issuerId: string;
  keyId: string;
  signingKey: string;
  apiUrls: Record<StoreEnvironment, string>;
  timeoutMs: number;
  clock: Clock;
}

export function createAppleVerifier(options: AppleOptions): StoreVerifier {
  const stores = ENVIRONMENTS.map((environment) => ({
    client: new TimedApiClient(options, environment),
    signatures: new SignedDataVerifier(
      options.rootCertificates,
      ONLINE_CERTIFICATE_CHECKS,
      environment,
      options.bundleId,
      options.appAppleId,
    ),
  }));

  return async (proof) => {
    for (const { client, signatures } of stores) {
      const purchase = await signatures.verifyAndDecodeTransaction(proof).catch(nullIfRejected);
      if (!purchase?.originalTransactionId) continue;

      const { data: groups = [] } = await client.getAllSubscriptionStatuses(
        purchase.originalTransactionId,
      );
      const subscriptions: Subscription[] = [];
      for (const latest of groups.flatMap((group) => group.lastTransactions ?? [])) {
        const subscription = await readSubscription(latest, signatures, options.productIds);
        if (subscription) subscriptions.push(subscription);
      }
      return longestRunning(subscriptions, options.clock.now());
    }
    return null;
  };
}

function nullIfRejected(error: unknown): null {
  if (!(error instanceof VerificationException)) throw error;
  return null;
}

/** Apple's library checks the signature and the app. Product, refund and expiry are left to us. */
async function readSubscription(
  { status, signedTransactionInfo = '', signedRenewalInfo = '' }: LastTransactionsItem,
  signatures: SignedDataVerifier,
  productIds: string[],
): Promise<Subscription | null> {
  if (status !== Status.ACTIVE && status !== Status.BILLING_GRACE_PERIOD) return null;

  const transaction = await signatures.verifyAndDecodeTransaction(signedTransactionInfo);
  if (transaction.revocationDate || !productIds.includes(transaction.productId ?? '')) return null;

  if (status === Status.BILLING_GRACE_PERIOD) {
    const renewal = await signatures.verifyAndDecodeRenewalInfo(signedRenewalInfo);
    return { isTrial: false, expiresAt: renewal.gracePeriodExpiresDate ?? 0 };
  }
  return {
    isTrial: transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL,
    expiresAt: transaction.expiresDate ?? 0,
  };
}

type ApiResponse = Awaited<ReturnType<AppStoreServerAPIClient['makeFetchRequest']>>;

/** Apple's client has no timeout, and leaves this method for subclasses to replace. */
class TimedApiClient extends AppStoreServerAPIClient {
  private readonly apiUrl: string;
  private readonly timeoutMs: number;

  constructor(options: AppleOptions, environment: StoreEnvironment) {
    super(options.signingKey, options.keyId, options.issuerId, options.bundleId, environment);
    this.apiUrl = options.apiUrls[environment];
    this.timeoutMs = options.timeoutMs;
  }

  protected override async makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | undefined,
    headers: Record<string, string>,
  ): Promise<ApiResponse> {
    const signal = AbortSignal.timeout(this.timeoutMs);
    const response = await fetch(`${this.apiUrl}${path}?${query}`, {
      method,
      body,
      headers,
      signal,
    });
    // The client's own error for this has no message to log.
    if (!response.ok) throw new Error(`Apple answered ${response.status}`);
    // The client is typed for node-fetch, but reads only `ok` and `json()`.
    return response as unknown as ApiResponse;
  }
}
