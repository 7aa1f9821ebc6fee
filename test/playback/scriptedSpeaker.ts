import { UnspeakableError, VoiceUnavailableError } from '../../src/speech/speaker';
import { splitWords, wordKey } from '../../src/utils/words';

export const WORD_MS = 500;
export const SAMPLE_MS = 10;
const OPENING_WORDS = 4;
export const WAV_HEADER_BYTES = 44;

/**
 * Says each word in half a second, on the simulated clock. Every sample holds its word's number, so
 * a test can tell from the audio alone what was heard and in which voice.
 */
export function createScriptedSpeaker(phone) {
  const sayings = [null];
  let busy = false;
  let processNumber = 0;

  async function render(voice, request, words) {
    if (busy) throw new Error('Two renders overlapped');
    busy = true;
    const processAtStart = processNumber;
    await phone.wait(words.length * WORD_MS * (speaker.costs[voice.id] ?? 0.05));
    if (processAtStart !== processNumber) await new Promise(() => {});
    busy = false;
    if (words.some(({ text }) => text === speaker.unspeakable)) throw new UnspeakableError();

    const perWord = WORD_MS / SAMPLE_MS;
    const samples = new Float32Array(words.length * perWord);
    const wordTimings = words.map(({ text, offset }, index) => {
      const word = request.respellings.get(wordKey(text)) ?? wordKey(text);
      const number = sayings.push({ voiceId: voice.id, word }) - 1;
      samples.fill((number + 0.5) / 32_767, index * perWord, (index + 1) * perWord);
      return {
        w: text,
        startMs: index * WORD_MS,
        endMs: (index + 1) * WORD_MS,
        charOffset: offset,
      };
    });
    speaker.renders.push({
      voiceId: voice.id,
      words: words.map(({ text }) => wordKey(text)),
      endedAtMs: phone.clock.monotonicMs(),
    });
    return {
      samples,
      sampleRate: 1000 / SAMPLE_MS,
      durationMs: words.length * WORD_MS,
      wordTimings,
    };
  }

  const speaker = {
    /** Render time for each unit of audio, by voice. */
    costs: {},
    corruptVoiceId: null,
    unspeakable: null,
    loadedVoiceId: null,
    renders: [],

    async load(voice) {
      if (voice.id === speaker.corruptVoiceId) throw new VoiceUnavailableError();
      speaker.loadedVoiceId = voice.id;
    },
    async prepare(voice, request) {
      await speaker.load(voice);
      const words = splitWords(request.text);
      return {
        words,
        openingEnd: (from) => Math.min(words.length, from + OPENING_WORDS),
        render: (from, to) => render(voice, request, words.slice(from, to)),
      };
    },
    async release() {
      speaker.loadedVoiceId = null;
    },
    /** The render under way never returns. */
    kill() {
      processNumber++;
      busy = false;
    },

    /** What a stretch of a WAV file says. */
    transcribe(wav, fromMs, toMs) {
      const samples = new Int16Array(wav.buffer, WAV_HEADER_BYTES);
      const stretch = samples.subarray(
        Math.round(fromMs / SAMPLE_MS),
        Math.round(toMs / SAMPLE_MS),
      );
      return [...new Set(stretch)].filter(Boolean).map((number) => sayings[number]);
    },
  };
  return speaker;
}
