import { existsSync } from 'node:fs';
import { z } from 'zod';

export const DEFAULT_YEARS_AFTER_DEATH = 70;

const webAddress = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));
const existingPath = z.string().refine(existsSync, 'there is nothing at this path');
const wholeNumber = z.coerce.number().int().min(0);
const commaList = z.string().transform((list) => list.split(',').map((item) => item.trim()));

export const databaseSettings = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
});

export const mirrorSettings = z.object({
  CATALOG_MIRROR_URL: webAddress,
  CATALOG_FEED_URL: webAddress.optional(),
});

export const serverSettings = z.object({
  ...databaseSettings.shape,
  ...mirrorSettings.shape,
  PUBLIC_URL: webAddress,
  VOICES_DIR: existingPath,
  CACHE_DIR: z.string(),
  CACHE_LIMIT_MB: wholeNumber.min(1).default(2048),
  CATALOG_YEARS_AFTER_DEATH: wholeNumber.max(200).default(DEFAULT_YEARS_AFTER_DEATH),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber.max(65_535).default(8787),
  TRUSTED_PROXIES: commaList.optional(),
  RATE_LIMIT_PER_MINUTE: wholeNumber.min(1).default(600),
  LOG_LEVEL: z.enum(['error', 'warn', 'info']).default('info'),
});

export const appleSettings = z.object({
  APPLE_BUNDLE_ID: z.string(),
  APPLE_APP_ID: z.string().regex(/^\d+$/, 'must be a number').transform(Number),
  APPLE_ISSUER_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_KEY_FILE: existingPath,
  APPLE_ROOT_FILES: commaList.pipe(z.array(existingPath)),
  APPLE_PRODUCT_IDS: commaList,
});

export const googleSettings = z.object({
  GOOGLE_PACKAGE_NAME: z.string(),
  GOOGLE_KEY_FILE: existingPath,
  GOOGLE_PRODUCT_IDS: commaList,
});

export type Environment = Record<string, string | undefined>;

/** Throws one message that names every setting at fault, and none of their values. */
export function readSettings<Schema extends z.ZodObject>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(given);
  if (result.success) return result.data;

  const faults = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in given ? `  ${name}: ${message}` : `  ${name} is missing`;
  });
  throw new Error(['Check these settings (see docs/backend.md):', ...faults].join('\n'));
}

/** For settings that are given all together or not at all. */
export function readOptionalSettings<Schema extends z.ZodObject>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> | null {
  const anyGiven = Object.keys(schema.shape).some((name) => environment[name]);
  return anyGiven ? readSettings(schema, environment) : null;
}
