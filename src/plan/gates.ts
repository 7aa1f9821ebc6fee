import type { PlanState } from '../stores/plan';
import type { Book } from '../types/book';
import type { VoiceLock } from '../types/plan';
import { type FontId, PREMIUM_FONT_IDS, PREMIUM_THEME_IDS, type ThemeId } from '../types/settings';
import type { VoiceProfile } from '../types/voice';
import { HOUR_MS, MINUTE_MS } from '../utils/time';

export const FREE_BOOKS = 3;
export const FREE_VOICES = 3;
export const FREE_READ_ALONG_MS = 20 * MINUTE_MS;
export const FREE_TURBO_MS = 15 * MINUTE_MS;

export function hasRoomForBook(plan: PlanState, bookCount: number): boolean {
  return plan.isPremium || bookCount < FREE_BOOKS;
}

/** Without premium, books after the third still open, but no new audio is made for them. */
export function isReadOnly(
  plan: Pick<PlanState, 'isPremium'>,
  books: Book[],
  bookId: string,
): boolean {
  if (plan.isPremium) return false;
  const oldestFirst = [...books].sort((a, b) => a.addedAt - b.addedAt);
  return oldestFirst.findIndex((book) => book.id === bookId) >= FREE_BOOKS;
}

export function countsTowardVoiceLimit(voice: VoiceProfile): boolean {
  return voice.tier === 'free' || voice.tier === 'reward';
}

/** `others` are the voices that are ready or on their way, without this one. */
export function hasRoomForVoice(
  plan: PlanState,
  voice: VoiceProfile,
  others: VoiceProfile[],
): boolean {
  if (plan.isPremium || !countsTowardVoiceLimit(voice)) return true;
  return others.filter(countsTowardVoiceLimit).length < FREE_VOICES;
}

export function lockOnVoice(plan: PlanState, voice: VoiceProfile): VoiceLock | null {
  if (plan.isPremium) return null;
  if (voice.tier === 'premium') return { kind: 'premium' };
  const hoursToGo = (voice.rewardHours ?? 0) - plan.usage.totalListenedMs / HOUR_MS;
  return hoursToGo > 0 ? { kind: 'reward', hoursToGo } : null;
}

export function mayUseTurbo(plan: PlanState): boolean {
  return plan.isPremium || plan.usage.turboMs < FREE_TURBO_MS;
}

export function mayReadAlong(plan: PlanState): boolean {
  return plan.isPremium || plan.usage.readAlongMs < FREE_READ_ALONG_MS;
}

export function mayUseTheme(plan: PlanState, themeId: ThemeId): boolean {
  return plan.isPremium || !PREMIUM_THEME_IDS.some((id) => id === themeId);
}

export function mayUseFont(plan: PlanState, fontId: FontId): boolean {
  return plan.isPremium || !PREMIUM_FONT_IDS.some((id) => id === fontId);
}
