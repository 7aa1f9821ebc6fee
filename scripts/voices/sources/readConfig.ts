import { readHubFile, type Workshop } from '../hub';
import type { ModelConfig, VoiceSource } from './source';
import { unsaidSymbols } from './unsaidSymbols';

/** Refuses a model that lacks one of its pack's sounds, which one spoken sentence would not show. */
export async function readConfig(source: VoiceSource, workshop: Workshop): Promise<ModelConfig> {
  const config = source.parseConfig(String(await readHubFile(source.config, workshop)));
  const { missing } = unsaidSymbols(source.pack, config);
  if (missing.length > 0) {
    throw new Error(`The model lacks sounds of the ${source.pack} pack: ${missing.join(' ')}`);
  }
  return config;
}
