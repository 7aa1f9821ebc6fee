import { Mutex } from 'async-mutex';
import type { FileStore } from '../types/files';
import type { OnnxRuntime } from '../types/onnx';
import type { InstalledVoice } from '../types/voice';
import { renderWords } from './renderWords';
import { findOpeningEnd, writeScript } from './script';
import { RENDER_THREADS, VoiceUnavailableError, type Speaker } from './speaker';
import { readVoiceData, type LoadedVoice } from './voiceData';

export function createSpeaker({ files, onnx }: { files: FileStore; onnx: OnnxRuntime }): Speaker {
  const turns = new Mutex();
  let current: { paths: InstalledVoice['paths']; loaded: LoadedVoice } | null = null;

  async function unload(): Promise<void> {
    const session = current?.loaded.session;
    current = null;
    await session?.release();
  }

  async function switchTo(voice: InstalledVoice): Promise<LoadedVoice> {
    const { paths } = voice;
    for (const path of Object.values(paths)) {
      if ((await files.size(path)) === null) throw new Error(`${path} is missing`);
    }
    if (current && JSON.stringify(current.paths) === JSON.stringify(paths)) return current.loaded;

    const data = await readVoiceData(files, voice);
    // Voices that share a model, as all of Kokoro's do, share its session.
    if (current?.paths.model !== paths.model) await unload();
    const session =
      current?.loaded.session ?? (await onnx.load(paths.model, { threads: RENDER_THREADS }));
    current = { paths, loaded: { ...data, session } };
    return current.loaded;
  }

  function withVoice<Result>(
    voice: InstalledVoice,
    work: (loaded: LoadedVoice) => Result | Promise<Result>,
  ): Promise<Result> {
    return turns.runExclusive(async () => {
      try {
        const loaded = await switchTo(voice).catch((cause) => {
          throw new VoiceUnavailableError(`${voice.id} will not load`, { cause });
        });
        return await work(loaded);
      } catch (error) {
        // Downloading the voice again brings the same paths, which must then be read afresh.
        if (error instanceof VoiceUnavailableError) await unload();
        throw error;
      }
    });
  }

  return {
    load: (voice) => withVoice(voice, () => undefined),
    prepare: (voice, request) =>
      withVoice(voice, (loaded) => {
        const script = writeScript(loaded, request);
        const { openingShare } = loaded.engine;
        return {
          words: script.words,
          openingEnd: (fromWord) => findOpeningEnd(script, fromWord, openingShare),
          render: (fromWord, toWord) =>
            withVoice(voice, (reloaded) => renderWords(reloaded, script, fromWord, toWord)),
        };
      }),
    release: () => turns.runExclusive(unload),
  };
}
