import { z } from 'zod';

export const SPEED = { min: 0.5, max: 3, step: 0.1 };
export const SYNC_OFFSET_MS = { min: -500, max: 500, step: 25 };
export const READING_SCALE = { min: 0.8, max: 2, step: 0.1 };

export const PREMIUM_THEME_IDS = ['vellum', 'heather', 'pinewood', 'lamplight'] as const;
export const THEME_IDS = ['system', 'light', 'dark', ...PREMIUM_THEME_IDS] as const;
export const PREMIUM_FONT_IDS = ['literata', 'lora', 'garamond'] as const;
export const FONT_IDS = ['newsreader', 'atkinson', ...PREMIUM_FONT_IDS] as const;

function within(range: { min: number; max: number }): z.ZodNumber {
  return z.number().min(range.min).max(range.max);
}

/** Each field falls back alone, so one damaged value does not cost the listener the rest. */
export const settingsSchema = z.object({
  themeId: z.enum(THEME_IDS).catch('system'),
  fontId: z.enum(FONT_IDS).catch('newsreader'),
  readingScale: within(READING_SCALE).catch(1),
  speed: within(SPEED).catch(1),
  syncOffsetMs: within(SYNC_OFFSET_MS).catch(0),
  doubleTapJump: z.boolean().catch(false),
  pauseAfterSentence: z.boolean().catch(false),
  activeVoiceId: z.string().nullable().catch(null),
  analyticsOn: z.boolean().default(true).catch(false),
  email: z.string().nullable().catch(null),
  trialReminder: z.boolean().catch(false),
  newsletter: z.boolean().catch(false),
  librarySort: z.enum(['recent', 'added', 'title', 'author']).catch('recent'),
  playerView: z.enum(['cover', 'text', 'readAlong']).catch('cover'),
  welcomed: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;
export type ThemeId = Settings['themeId'];
export type FontId = Settings['fontId'];
