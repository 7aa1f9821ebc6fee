import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import type { Speaker } from '../../src/speech/speaker';
import type { BuiltVoice, VoiceFile } from '../../src/types/voice';
import { prepareModel } from './graph/prepareModel';
import { readHubFile, type Workshop } from './hub';
import { loudnessOf, SHARED_LOUDNESS } from './loudness';
import { publish, readManifest, type ManifestEntry } from './manifest';
import { recipeOf } from './recipe';
import { SAMPLE_SENTENCES, sentenceRequest } from './sampleSentences';
import { findVoice } from './sources';
import { readConfig } from './sources/readConfig';
import { speakWhole } from './speak';
import { describeBuilt, installedIn, packPath, writeVoiceFile } from './voiceFiles';

const PLAUSIBLE_SAMPLE_MS = { least: 2500, most: 12_000 };

interface Build extends Workshop {
  /** Where a voice's files wait until it has spoken. */
  draftDir: string;
  /** Reads from `draftDir`. */
  speaker: Speaker;
}

async function wholeEntries(voicesDir: string): Promise<ManifestEntry[]> {
  const isThere = ({ name }: VoiceFile): boolean => existsSync(join(voicesDir, 'files', name));
  return (await readManifest(voicesDir)).filter(({ files }) => files.every(isThere));
}

/** Prepares a voice's model, unless `sibling` was built from the same one in the same way. */
async function draftModel(
  id: string,
  sibling: BuiltVoice | undefined,
  build: Build,
): Promise<VoiceFile> {
  const shared = sibling?.files.find(({ role }) => role === 'model');
  if (shared) {
    const draft = join(build.draftDir, shared.name);
    if (!existsSync(draft)) await fs.link(join(build.voicesDir, 'files', shared.name), draft);
    return shared;
  }
  const { profile, source } = findVoice(id);
  const stock = await readHubFile(source.model, build);
  build.report({ message: 'preparing the model' });
  return writeVoiceFile(
    build.draftDir,
    'model',
    profile.engine,
    prepareModel(stock, profile.engine),
  );
}

/** Proves that a voice speaks, and gives the gain that makes it as loud as the others. */
async function audition(voice: BuiltVoice, { speaker, report }: Build): Promise<number> {
  report({ message: 'trying the voice' });
  const request = sentenceRequest(SAMPLE_SENTENCES[voice.language]);
  const speech = await speakWhole(speaker, installedIn('.', voice), request);
  const { least, most } = PLAUSIBLE_SAMPLE_MS;
  if (speech.durationMs < least || speech.durationMs > most) {
    throw new Error(`${voice.id} took ${speech.durationMs} ms over a five-second sentence.`);
  }
  return Number((SHARED_LOUDNESS / loudnessOf(speech)).toPrecision(3));
}

export async function buildVoice(id: string, build: Build): Promise<BuiltVoice> {
  const { voicesDir, draftDir } = build;
  const { profile, source } = findVoice(id);
  const recipe = recipeOf(source);
  const entries = await wholeEntries(voicesDir);
  const built = entries.find((entry) => entry.id === id && entry.recipe?.voice === recipe.voice);
  if (built) return built;

  const config = await readConfig(source, build);
  const styles = await source.readStyles?.(build);
  const pack = gunzipSync(await fs.readFile(packPath(source.pack)));
  const sibling = entries.find((entry) => entry.recipe?.model === recipe.model);
  const files = [
    await draftModel(id, sibling, build),
    await writeVoiceFile(draftDir, 'pack', source.pack, pack),
    ...(styles ? [await writeVoiceFile(draftDir, 'style', id, styles)] : []),
  ];

  async function draftWithGain(gain: number): Promise<BuiltVoice> {
    const json = JSON.stringify({ ...config, gain });
    return describeBuilt(profile, [...files, await writeVoiceFile(draftDir, 'config', id, json)]);
  }

  const gain = await audition(await draftWithGain(1), build);
  const voice = await draftWithGain(gain);
  await publish({ ...voice, recipe }, draftDir, voicesDir);
  return voice;
}
