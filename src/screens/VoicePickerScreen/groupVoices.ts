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

/** The picker's lines: a heading for each language and engine, followed by its voices. */
export function groupVoices(voices: ShelfVoice[], firstLanguage: string): (string | ShelfVoice)[] {
  const byName = voices
    .map((voice) => voice.language)
    .sort((a, b) => (languageName(a) < languageName(b) ? -1 : 1));

  const lines: (string | ShelfVoice)[] = [];
  for (const language of new Set([firstLanguage, 'en', ...byName])) {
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
