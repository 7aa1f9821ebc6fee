// What the app and the backend say to each other. Both sides check against these schemas.
import { z } from 'zod';
import type { BuiltVoice, PublishedVoice } from '../types/voice';

const LATEST_TIME_MS = Date.UTC(2200, 0);
const epochMs = z.number().int().min(0).max(LATEST_TIME_MS);

export const installSchema = z.object({ installId: z.string().min(1) });

// It becomes part of a path on the phone, so it can name no folder and no hidden file.
const plainFileName = z.string().regex(/^\w[\w.-]{0,127}$/);

const voiceFileSchema = z.object({
  role: z.enum(['model', 'config', 'pack', 'style']),
  name: plainFileName,
  bytes: z.number(),
  md5: z.string(),
});

export const builtVoiceSchema = z.object({
  id: z.string(),
  engine: z.enum(['piper', 'kokoro', 'kitten']),
  language: z.string(),
  sizeMb: z.number(),
  files: z.array(voiceFileSchema),
}) satisfies z.ZodType<BuiltVoice>;

export const publishedVoiceSchema = builtVoiceSchema.extend({
  url: z.string(),
  files: z.array(voiceFileSchema.extend({ url: z.string() })),
}) satisfies z.ZodType<PublishedVoice>;

/** A page with fewer books is the last one. */
export const CATALOG_PAGE_SIZE = 30;
export const MAX_QUERY_LENGTH = 200;

export interface CatalogSearch {
  /** Empty for the popular titles. */
  query: string;
  /** A primary subtag such as `en`, or null for every language. */
  language: string | null;
  /** Counted from 1. */
  page: number;
}

export const catalogBookSchema = z.object({
  id: z.number().int(),
  title: z.string(),
  /** Surname first, several joined by semicolons, empty when unknown. */
  author: z.string(),
  language: z.string(),
  coverUrl: z.string(),
});
export type CatalogBook = z.infer<typeof catalogBookSchema>;

const EMAIL_HINT = 'Enter one e-mail address, like name@example.com';

export const emailAddressSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, EMAIL_HINT)
  .pipe(z.email(EMAIL_HINT));

export const emailChoiceSchema = z.strictObject({
  email: emailAddressSchema,
  trialReminder: z.boolean(),
  newsletter: z.boolean(),
});
export type EmailChoice = z.infer<typeof emailChoiceSchema>;

const EVENT_NAMES = [
  'app_opened',
  'onboarding_finished',
  'book_imported',
  'catalog_book_downloaded',
  'voice_downloaded',
  'playback_started',
  'sleep_timer_set',
  'voice_unavailable',
  'turbo_limit_reached',
  'read_along_limit_reached',
  'voice_earned',
  'trial_started',
  'paid_plan_started',
  'premium_ended',
] as const;

export const usageEventSchema = z.strictObject({ name: z.enum(EVENT_NAMES), ts: epochMs });
export type UsageEvent = z.infer<typeof usageEventSchema>;

export const receiptSchema = z.strictObject({
  store: z.enum(['apple', 'google']),
  /** StoreKit's signed transaction, or Play's purchase token. */
  proof: z.string().min(1).max(16_000),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const verdictSchema = z.discriminatedUnion('outcome', [
  z.object({ outcome: z.literal('entitled'), isTrial: z.boolean(), expiresAt: epochMs }),
  z.object({ outcome: z.literal('not-entitled') }),
  z.object({ outcome: z.literal('could-not-check') }),
]);
export type Verdict = z.infer<typeof verdictSchema>;
