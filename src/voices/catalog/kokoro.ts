import { creditsFor, type Work } from './credits';
import type { VoiceFacts } from './voiceFacts';

const SIZE_MB = 162;
/** The CC BY recordings that Kokoro's model card lists, by their language. */
const RECORDINGS: Record<string, Work[] | undefined> = { fr: ['siwis'], ja: ['koniwa'] };

/** Kokoro names a voice by a letter for its language, one for its sex, and a name. */
const GROUPS: [prefix: string, language: string, accent: string, names: string][] = [
  ['af', 'en', 'American', 'Heart Bella Nicole Aoede Kore Sarah Alloy Nova Sky Jessica River'],
  ['am', 'en', 'American', 'Michael Fenrir Puck Echo Eric Liam Onyx Santa Adam'],
  ['bf', 'en', 'British', 'Emma Isabella Alice Lily'],
  ['bm', 'en', 'British', 'George Fable Lewis Daniel'],
  ['ef', 'es', 'Spanish', 'Dora'],
  ['em', 'es', 'Spanish', 'Alex Santa'],
  ['ff', 'fr', 'French', 'Siwis'],
  ['if', 'it', 'Italian', 'Sara'],
  ['im', 'it', 'Italian', 'Nicola'],
  ['pf', 'pt', 'Brazilian', 'Dora'],
  ['pm', 'pt', 'Brazilian', 'Alex Santa'],
  ['hf', 'hi', 'Indian', 'Alpha Beta'],
  ['hm', 'hi', 'Indian', 'Omega Psi'],
  ['zf', 'zh', 'Mandarin', 'Xiaoxiao Xiaobei Xiaoni Xiaoyi'],
  ['zm', 'zh', 'Mandarin', 'Yunjian Yunxi Yunxia Yunyang'],
  ['jf', 'ja', 'Japanese', 'Alpha Gongitsune Nezumi Tebukuro'],
  ['jm', 'ja', 'Japanese', 'Kumo'],
];

export const KOKORO_VOICES = GROUPS.flatMap(([prefix, language, accent, names]) =>
  names.split(' ').map((name): VoiceFacts => ({
    id: `kokoro-${prefix}-${name.toLowerCase()}`,
    engine: 'kokoro',
    name,
    language,
    accent,
    sizeMb: SIZE_MB,
    credits: creditsFor(['kokoro', ...(RECORDINGS[language] ?? [])]),
  })),
);
