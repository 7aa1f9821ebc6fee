import { z } from 'zod';
import type { VoiceProfile } from '../../../src/types/voice';
import { withNearestSounds } from './nearestSounds';
import { PIPER_MODELS } from './piperModels';
import type { ModelConfig, VoiceSource } from './source';

const REPO = 'rhasspy/piper-voices';

const FIRST_VERSION_WITH_NEWER_ESPEAK = '1.5';
/** By eSpeak voice, where that eSpeak differs from the one that built the pack. */
const NEWER_ALPHABETS: Record<string, ModelConfig['alphabet'] | undefined> = {
  'en-us': 'piper-american',
  es: 'piper-gliding',
  fr: 'piper-gliding',
  pl: 'piper-gliding',
  de: 'piper-german',
  it: 'piper-italian',
  'pt-br': 'piper-brazilian',
  ru: 'piper-russian',
};

const piperConfigSchema = z.object({
  audio: z.object({ sample_rate: z.number() }),
  espeak: z.object({ voice: z.string() }),
  hop_length: z.number().default(256),
  inference: z.object({ noise_scale: z.number(), length_scale: z.number(), noise_w: z.number() }),
  num_speakers: z.number(),
  /** How often each symbol occurs in the voice's recordings. */
  phoneme_counts: z.record(z.string(), z.number()).optional(),
  phoneme_id_map: z.record(z.string(), z.tuple([z.number()])),
  piper_version: z.string(),
  vowel_clusters: z.array(z.array(z.string())).default([]),
});

type PiperConfig = z.infer<typeof piperConfigSchema>;

function alphabetOf({ piper_version, espeak }: PiperConfig): ModelConfig['alphabet'] {
  const isOlder =
    piper_version.localeCompare(FIRST_VERSION_WITH_NEWER_ESPEAK, 'en', { numeric: true }) < 0;
  return isOlder ? 'piper' : (NEWER_ALPHABETS[espeak.voice] ?? 'piper');
}

/** Piper's voices all have much the same map, so it lists symbols that this one never learned. */
function learnedTokenIds(piper: PiperConfig): ModelConfig['tokenIds'] {
  const clusters = piper.vowel_clusters.map((vowels) => vowels.join(''));
  const learned = Object.entries(piper.phoneme_id_map)
    .filter(([symbol]) => symbol.length === 1 || clusters.includes(symbol))
    // The counts leave out ^, the start token, which eSpeak also writes for a Russian soft sign.
    .filter(
      ([symbol]) => !piper.phoneme_counts || symbol in piper.phoneme_counts || symbol === '^',
    );
  return Object.fromEntries(learned.map(([symbol, [id]]) => [symbol, id]));
}

export function fromPiperConfig(json: string): ModelConfig {
  const piper = piperConfigSchema.parse(JSON.parse(json));
  if (piper.num_speakers > 1) {
    throw new Error('This model has several speakers, and the app cannot choose among them.');
  }
  const { noise_scale, length_scale, noise_w } = piper.inference;
  return {
    sampleRate: piper.audio.sample_rate,
    samplesPerFrame: piper.hop_length,
    alphabet: alphabetOf(piper),
    tokenIds: withNearestSounds(learnedTokenIds(piper)),
    scales: [noise_scale, length_scale, noise_w],
  };
}

export function piperSource({ id }: VoiceProfile): VoiceSource {
  const [name, pack, md5] = PIPER_MODELS[id];
  const path = `${name.slice(0, 2)}/${name.replaceAll('-', '/')}/${name}.onnx`;
  return {
    model: { repo: REPO, path, md5 },
    config: { repo: REPO, path: `${path}.json` },
    pack,
    parseConfig: fromPiperConfig,
  };
}
