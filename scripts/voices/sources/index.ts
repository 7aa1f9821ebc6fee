import type { VoiceProfile } from '../../../src/types/voice';
import { VOICE_PROFILES } from '../../../src/voices/catalog';
import type { Workshop } from '../hub';
import { kittenSource } from './kitten';
import { kokoroSource } from './kokoro';
import { piperSource } from './piper';
import { readConfig } from './readConfig';
import type { ModelConfig, VoiceSource } from './source';

const SOURCES = { piper: piperSource, kokoro: kokoroSource, kitten: kittenSource };

interface FoundVoice {
  profile: VoiceProfile;
  source: VoiceSource & { readConfig(workshop: Workshop): Promise<ModelConfig> };
}

export function findVoice(id: string): FoundVoice {
  const profile = VOICE_PROFILES.find((voice) => voice.id === id);
  if (!profile) throw new Error(`There is no voice "${id}". See: npm run -s inspect -- voices`);
  const source = SOURCES[profile.engine](profile);
  return { profile, source: { ...source, readConfig: (workshop) => readConfig(source, workshop) } };
}
