import { z } from 'zod';
import type { VoiceProfile } from '../../../src/types/voice';
import { readHubFile } from '../hub';
import { PIPER_MODELS } from './piperModels';
import type { ModelConfig, VoiceSource } from './source';

const REPO = 'rhasspy/piper-voices';
/** The map's names for padding, start and end. eSpeak also writes ^ inside Russian words. */
const FRAMING_SYMBOLS = ['_', '^', '$'];

const piperConfigSchema = z.object({
  audio: z.object({ sample_rate: z.number() }),
  espeak: z.object({ voice: z.string() }),
  hop_length: z.number().default(256),
  inference: z.object({ noise_scale: z.number(), length_scale: z.number(), noise_w: z.number() }),
  phoneme_id_map: z.record(z.string(), z.tuple([z.number()])),
  vowel_clusters: z.array(z.array(z.string())).default([]),
});

export function fromPiperConfig(json: string): ModelConfig {
  const piper = piperConfigSchema.parse(JSON.parse(json));
  const { noise_scale, length_scale, noise_w } = piper.inference;
  // The map may list a diphthong that this voice never learned as one token.
  const clusters = piper.vowel_clusters.map((vowels) => vowels.join(''));
  const tokens = Object.entries(piper.phoneme_id_map)
    .filter(([symbol]) => symbol.length === 1 || clusters.includes(symbol))
    .filter(([symbol]) => !FRAMING_SYMBOLS.includes(symbol))
    .map(([symbol, [id]]) => [symbol, id]);
  return {
    sampleRate: piper.audio.sample_rate,
    samplesPerFrame: piper.hop_length,
    alphabet: piper.espeak.voice === 'pt-br' ? 'piper-brazilian' : 'piper',
    tokenIds: Object.fromEntries(tokens),
    scales: [noise_scale, length_scale, noise_w],
  };
}

export function piperSource({ id }: VoiceProfile): VoiceSource {
  const [name, pack, md5] = PIPER_MODELS[id];
  const path = `${name.slice(0, 2)}/${name.replaceAll('-', '/')}/${name}.onnx`;
  return {
    model: { repo: REPO, path, md5 },
    pack,
    readConfig: async (workshop) =>
      fromPiperConfig(String(await readHubFile({ repo: REPO, path: `${path}.json` }, workshop))),
  };
}
