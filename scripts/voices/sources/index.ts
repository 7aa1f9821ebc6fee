import type { VoiceProfile } from '../../../src/types/voice';
import { VOICE_PROFILES } from '../../../src/voices/catalog';
import { kittenSource } from './kitten';
import { kokoroSource } from './kokoro';
import { piperSource } from './piper';
import type { VoiceSource } from './source';

const SOURCES = { piper: piperSource, kokoro: kokoroSource, kitten: kittenSource };

export function findVoice(id: string): { profile: VoiceProfile; source: VoiceSource } {
  const profile = VOICE_PROFILES.find((voice) => voice.id === id);
  if (!profile) throw new Error(`There is no voice "${id}". See: npm run -s inspect -- voices`);
  return { profile, source: SOURCES[profile.engine](profile) };
}
