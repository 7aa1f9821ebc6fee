import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { auth } from '@googleapis/androidpublisher';
import { z } from 'zod';
import type { Clock } from '../../../src/types/system';
import type { Database } from '../db/database';
import { appleSettings, googleSettings, readOptionalSettings, type Environment } from '../settings';
import { createAppleVerifier } from './apple';
import { createGoogleVerifier } from './google';
import type { StoreVerifier, StoreVerifiers } from './verifier';

const STORE_TIMEOUT_MS = 6_000;
const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string() });

export function verifiersFromSettings(
  environment: Environment,
  db: Database,
  clock: Clock,
): StoreVerifiers {
  return {
    apple: appleVerifier(environment, clock),
    google: googleVerifier(environment, db, clock),
  };
}

function appleVerifier(environment: Environment, clock: Clock): StoreVerifier | null {
  const settings = readOptionalSettings(appleSettings, environment);
  if (!settings) return null;

  return createAppleVerifier({
    bundleId: settings.APPLE_BUNDLE_ID,
    appAppleId: settings.APPLE_APP_ID,
    productIds: settings.APPLE_PRODUCT_IDS,
    rootCertificates: settings.APPLE_ROOT_FILES.map((path) =>
      readAs('a certificate', path, (bytes) => new X509Certificate(bytes).raw),
    ),
    issuerId: settings.APPLE_ISSUER_ID,
    keyId: settings.APPLE_KEY_ID,
    signingKey: readAs('a private key', settings.APPLE_KEY_FILE, (bytes) =>
      createPrivateKey(bytes).export({ type: 'pkcs8', format: 'pem' }).toString(),
    ),
    apiUrls: {
      Production: 'https://api.storekit.apple.com',
      Sandbox: 'https://api.storekit-sandbox.apple.com',
    },
    timeoutMs: STORE_TIMEOUT_MS,
    clock,
  });
}

function googleVerifier(
  environment: Environment,
  db: Database,
  clock: Clock,
): StoreVerifier | null {
  const settings = readOptionalSettings(googleSettings, environment);
  if (!settings) return null;

  const account = readAs("a service account's key", settings.GOOGLE_KEY_FILE, (bytes) =>
    serviceAccountSchema.parse(JSON.parse(bytes.toString())),
  );
  return createGoogleVerifier({
    packageName: settings.GOOGLE_PACKAGE_NAME,
    productIds: settings.GOOGLE_PRODUCT_IDS,
    credentials: new auth.JWT({
      email: account.client_email,
      key: account.private_key,
      scopes: ['https://www.googleapis.com/auth/androidpublisher'],
      transporterOptions: { timeout: STORE_TIMEOUT_MS },
    }),
    apiUrl: 'https://androidpublisher.googleapis.com',
    timeoutMs: STORE_TIMEOUT_MS,
    db,
    clock,
  });
}

function readAs<Content>(kind: string, path: string, parse: (bytes: Buffer) => Content): Content {
  const bytes = readFileSync(path);
  try {
    return parse(bytes);
  } catch {
    // The parser's own message may quote the secret.
    throw new Error(`${path} is not ${kind}`);
  }
}
