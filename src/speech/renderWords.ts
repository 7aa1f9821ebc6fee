import type { SegmentEnding } from '../types/book';
import type { PrintedWord, WordTiming } from '../types/speech';
import { symbolIds } from './beats';
import { joinSpeech } from './joinSpeech';
import { renderPart } from './renderPart';
import { samplesIn } from './samples';
import { firstBeatOf, type Script } from './script';
import { UnspeakableError, VoiceUnavailableError, type Speech } from './speaker';
import type { LoadedVoice } from './voiceData';

const PAUSE_MS: Record<SegmentEnding, number> = {
  clause: 180,
  line: 280,
  sentence: 400,
  paragraph: 700,
  heading: 900,
  scene: 1400,
};
const NOTHING_TO_SAY_MS = 100;
/** A syllable that every alphabet has. A voice that fails on it is broken, whatever the text. */
const PLAIN_SYLLABLE = 'mˈi.';

function silence(durationMs: number, sampleRate: number): Speech {
  const samples = new Float32Array(samplesIn(durationMs, sampleRate));
  return { samples, sampleRate, durationMs, wordTimings: [] };
}

/** A word starts with its first beat and lasts until the next word. A silent one takes no time. */
function timeWords(words: PrintedWord[], speech: Speech): WordTiming[] {
  const startsMs = words.map((word, index) => {
    const beat = speech.wordTimings.find((timing) => timing.charOffset >= word.offset);
    return index === 0 ? 0 : (beat?.startMs ?? speech.durationMs);
  });
  return words.map((word, index) => ({
    w: word.text,
    startMs: startsMs[index],
    endMs: startsMs[index + 1] ?? speech.durationMs,
    charOffset: word.offset,
  }));
}

async function blame(voice: LoadedVoice, script: Script, cause: unknown): Promise<Error> {
  const beat = { ...script.beats[0], symbols: symbolIds(PLAIN_SYLLABLE, voice.config.tokenIds) };
  return renderPart(voice, { beats: [beat], from: 0, to: 1 }).then(
    () => new UnspeakableError('The voice cannot say this text', { cause }),
    () => new VoiceUnavailableError("The voice's model does not run", { cause }),
  );
}

export async function renderWords(
  voice: LoadedVoice,
  script: Script,
  fromWord: number,
  toWord: number,
): Promise<Speech> {
  const { words, beats, ending } = script;
  const { sampleRate } = voice.config;
  const from = firstBeatOf(script, fromWord);
  const to = firstBeatOf(script, toWord);

  let speech = silence(NOTHING_TO_SAY_MS, sampleRate);
  try {
    if (from < to) speech = await renderPart(voice, { beats, from, to });
  } catch (cause) {
    throw await blame(voice, script, cause);
  }
  if (toWord >= words.length) speech = joinSpeech([speech, silence(PAUSE_MS[ending], sampleRate)]);
  return { ...speech, wordTimings: timeWords(words.slice(fromWord, toWord), speech) };
}
