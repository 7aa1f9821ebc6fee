import { VOICE_PROFILES } from '../../../src/voices/catalog';

export async function run(): Promise<void> {
  const voices = VOICE_PROFILES.map(({ sampleAsset, ...voice }) => ({
    ...voice,
    sample: sampleAsset,
  }));
  console.log(JSON.stringify(voices));
}
