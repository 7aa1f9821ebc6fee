import { z } from 'zod';
import type { PackId } from '../../../src/speech/pronunciation/pronouncer';
import type { VoiceConfig } from '../../../src/speech/voiceConfig';
import type { HubFile, Workshop } from '../hub';

export type ModelConfig = Omit<VoiceConfig, 'gain'>;

/** Where a voice's makers publish it, and how to read their files. */
export interface VoiceSource {
  model: HubFile;
  /** The file that holds the model's table of tokens. */
  config: HubFile;
  pack: PackId;
  parseConfig(json: string): ModelConfig;
  readStyles?(workshop: Workshop): Promise<Uint8Array>;
}

export const tokenIdsSchema = z.record(z.string(), z.number());

const MISAKI_ALPHABETS: Partial<Record<PackId, VoiceConfig['alphabet']>> = {
  'en-us': 'misaki-american',
  'en-gb': 'misaki-british',
};

/** Kokoro and Kitten share an architecture, and misaki as their phonemizer. */
export function misakiConfig(pack: PackId, tokenIds: VoiceConfig['tokenIds']): ModelConfig {
  const alphabet = MISAKI_ALPHABETS[pack] ?? 'misaki';
  return { sampleRate: 24_000, samplesPerFrame: 600, alphabet, tokenIds };
}
