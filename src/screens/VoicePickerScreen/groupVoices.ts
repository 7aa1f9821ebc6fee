import type { ShelfVoice } from '../../stores/voices';
import type { EngineId, VoiceTier } from '../../types/voice';
import { languageName } from '../../utils/languageName';

const ENGINE_NAMES: Record<EngineId, string> = {
  piper: 'Piper',
  kitten: 'Kitten Turbo',
  kokoro: 'Kokoro',
};
const TIER_ORDER: VoiceTier[] = ['free', 'turbo', 'reward', 'premium'];

function mostOpenFirst(a: ShelfVoice, b: ShelfVoice): number {
  const byTier = TIER_ORDER.indexOf(a.tier) - TIER_ORDER.indexOf(b.tier);
  return byTier || (a.rewardHours ?? 0) - (b.rewardHours ?? 0);
}

/** After the first come English and then the rest by name. */
export function languagesOf(voices: ShelfVoice[], firstLanguage: string): string[] {
  const spoken = voices
    .map((voice) => voice.language)
    .sort((a, b) => (languageName(a) < languageName(b) ? -1 : 1));
  return [...new Set([firstLanguage, 'en', ...spoken])].filter((one) => spoken.includes(one));
}

/** The picker's lines: a heading for each language and engine, followed by its voices. */
export function groupVoices(voices: ShelfVoice[], languages: string[]): (string | ShelfVoice)[] {
  const lines: (string | ShelfVoice)[] = [];
  for (const language of languages) {
    for (const [engine, engineName] of Object.entries(ENGINE_NAMES)) {
      const group = voices.filter(
        (voice) => voice.language === language && voice.engine === engine,
      );
      if (group.length === 0) continue;
      lines.push(`${languageName(language)} · ${engineName}`, ...group.sort(mostOpenFirst));
    }
  }
  return lines;
}
