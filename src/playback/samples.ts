import type { PlaybackProblem, PlayerStore } from '../stores/player';
import type { Sample } from '../types/audio';
import { writeScratchAudio } from './cache/scratchAudio';
import type { PlayerParts } from './player';
import { problemFrom } from './problems';
import type { Studio } from './rendering/studio';
import type { Transport } from './transport';

/** One-off sounds. Each pauses the book, and gives way to the book or to a later sound. */
interface Samples {
  previewVoice(voiceId: string): Promise<void>;
  say(text: string): Promise<PlaybackProblem | null>;
  stop(): void;
}

type Parts = Pick<PlayerParts, 'files' | 'settings' | 'sampleOutput' | 'reportError'> & {
  store: PlayerStore;
  studio: Studio;
  transport: Transport;
};

export function createSamples(parts: Parts): Samples {
  const { files, settings, sampleOutput, reportError, store, studio, transport } = parts;
  let requestCount = 0;

  function stop(): void {
    requestCount++;
    sampleOutput.stop();
  }

  function makeQuiet(): void {
    stop();
    transport.hush();
  }

  async function play(sample: Sample): Promise<void> {
    store.setState({ sample });
    try {
      await sampleOutput.play(sample);
    } finally {
      if (store.getState().sample === sample) store.setState({ sample: null });
    }
  }

  async function say(text: string): Promise<PlaybackProblem | null> {
    makeQuiet();
    const request = requestCount;
    const voiceId = store.getState().voiceId ?? settings.getState().activeVoiceId;
    const problem = await transport.problemWith(voiceId);
    if (problem || voiceId === null) return problem;

    const path = await writeScratchAudio(files, await studio.say(voiceId, text));
    try {
      const isStillWanted = request === requestCount && !transport.isPlaying();
      if (isStillWanted) await play({ kind: 'file', uri: files.uri(path) });
    } finally {
      await files.remove(path);
    }
    return null;
  }

  return {
    previewVoice(voiceId) {
      makeQuiet();
      return play({ kind: 'voicePreview', voiceId }).catch(reportError);
    },
    say: (text) => say(text).catch((error) => problemFrom(error, reportError)),
    stop,
  };
}
