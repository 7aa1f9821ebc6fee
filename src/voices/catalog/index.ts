import type { VoiceProfile, VoiceTier } from '../../types/voice';
import { KITTEN_VOICES } from './kitten';
import { KOKORO_VOICES } from './kokoro';
import { PIPER_VOICES } from './piper';
import previewedIds from './previewed.json';
import type { VoiceFacts } from './voiceFacts';

/** Two of Piper's in English, and otherwise one for each language that an engine has. */
const FREE_IDS = [
  'piper-ljspeech',
  'piper-john',
  'piper-davefx',
  'piper-siwis',
  'piper-thorsten',
  'piper-paola',
  'piper-faber',
  'piper-pim',
  'piper-gosia',
  'piper-denis',
  'kokoro-af-heart',
  'kokoro-ef-dora',
  'kokoro-ff-siwis',
  'kokoro-if-sara',
  'kokoro-pf-dora',
  'kokoro-hf-alpha',
  'kokoro-zf-xiaoxiao',
  'kokoro-jf-alpha',
];

const REWARD_HOURS: Record<string, number | undefined> = {
  'kokoro-am-michael': 2,
  'kokoro-bf-emma': 5,
  'piper-cori': 10,
  'kokoro-am-fenrir': 20,
  'kokoro-af-bella': 40,
};

const PREVIEWED_IDS = new Set<string>(previewedIds);

function tierOf({ id, engine }: VoiceFacts): VoiceTier {
  if (engine === 'kitten') return 'turbo';
  if (FREE_IDS.includes(id)) return 'free';
  return id in REWARD_HOURS ? 'reward' : 'premium';
}

/** Every voice we define, the default one first. The backend offers those that have been built. */
export const VOICE_PROFILES = [...PIPER_VOICES, ...KOKORO_VOICES, ...KITTEN_VOICES].map(
  (voice): VoiceProfile => ({
    ...voice,
    tier: tierOf(voice),
    rewardHours: REWARD_HOURS[voice.id] ?? null,
    sampleAsset: PREVIEWED_IDS.has(voice.id) ? `assets/previews/${voice.id}.m4a` : null,
  }),
);
