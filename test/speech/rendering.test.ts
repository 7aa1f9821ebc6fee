import fc from 'fast-check';
import { peakOf } from '../../src/speech/samples';
import { UnspeakableError } from '../../src/speech/speaker';
import { unrulyText } from '../support/unrulyText';
import { expectWordsToTile, speakerWith, textOf, tokensOf } from './speakerWith';

const lengthOf = ({ startMs, endMs }) => endMs - startMs;

test('each printed word gets one timing, however many words are said for it', async () => {
  const { say } = await speakerWith();

  const { wordTimings } = await say('She paid $1,250 today.');

  expect(wordTimings.map(({ w, charOffset }) => [w, charOffset])).toEqual([
    ['She', 0],
    ['paid', 4],
    ['$1,250', 9],
    ['today.', 16],
  ]);
});

test('a number lasts as long as all the words that are said for it', async () => {
  const { say } = await speakerWith();

  const { wordTimings } = await say('She paid $1,250 today.');

  expect(lengthOf(wordTimings[2])).toBeGreaterThan(4 * lengthOf(wordTimings[1]));
});

test("a word's time comes from the model's durations", async () => {
  const usual = await speakerWith({ id: 'kitten-otis' });
  const drawled = await speakerWith({
    id: 'kitten-otis',
    answer(outputs) {
      const frames = outputs.durations.data;
      frames[2] += 2;
      frames[frames.length - 1] -= 2;
      return outputs;
    },
  });

  const [, early] = (await usual.say('Come home.')).wordTimings;
  const [, late] = (await drawled.say('Come home.')).wordTimings;

  expect(late.startMs - early.startMs).toBe(50);
});

test("the model's leading silence delays the words by only the 15 ms that are kept of it", async () => {
  const usual = await speakerWith({ id: 'kitten-otis' });
  const slow = await speakerWith({
    id: 'kitten-otis',
    answer({ waveform, durations }) {
      const data = new Float32Array(20 * 600 + waveform.data.length);
      data.set(waveform.data, 20 * 600);
      durations.data[0] += 20;
      return { durations, waveform: { ...waveform, data } };
    },
  });

  const [, expected] = (await usual.say('Come home.')).wordTimings;
  const [, trimmed] = (await slow.say('Come home.')).wordTimings;

  expect(trimmed.startMs - expected.startMs).toBe(15);
});

test('the pause grows from a clause to a scene break', async () => {
  const { say } = await speakerWith();
  const endings = ['clause', 'line', 'sentence', 'paragraph', 'heading', 'scene'];

  const speeches = await Promise.all(endings.map((ending) => say('Come home.', { ending })));

  for (let index = 1; index < speeches.length; index++) {
    expect(speeches[index].durationMs).toBeGreaterThan(speeches[index - 1].durationMs);
  }
});

test('a heading is given the full stop that it lacks', async () => {
  const { say, runs } = await speakerWith();

  await say('The Harbour', { kind: 'heading', ending: 'heading' });

  expect(textOf(runs[0])).toMatch(/\p{L}\.$/u);
});

test('a render that would clip is turned down', async () => {
  const { say } = await speakerWith({
    answer(outputs) {
      outputs.waveform.data[3000] = -4;
      return outputs;
    },
  });

  expect(peakOf((await say('Come home.')).samples)).toBeCloseTo(0.99);
});

test.each(['* * *', '🎉🎉', '…', ' '])('"%s" is a short silence with one timing', async (text) => {
  const { say } = await speakerWith();

  const speech = await say(text);

  expect(speech.wordTimings).toMatchObject([{ startMs: 0, endMs: 500 }]);
});

test('the model is not run when there is nothing to say', async () => {
  const { say, runs } = await speakerWith();

  await say('* * *');

  expect(runs).toEqual([]);
});

test.each(['Привет', 'Ελλάδα', '東京', 'https://example.org/tides'])(
  '"%s" is not skipped',
  async (word) => {
    const { say } = await speakerWith();

    const { wordTimings } = await say(`She wrote ${word} twice.`);

    expect(lengthOf(wordTimings[2])).toBeGreaterThan(200);
  },
);

describe.each([
  ['a sentence of 500 words with no stop', 'and the tide came in '.repeat(100)],
  ['a word of 1,200 letters', 'balo'.repeat(300)],
])('%s', (_, text) => {
  test('is said in runs that the model can take', async () => {
    const { say, runs } = await speakerWith({ id: 'kokoro-af-heart' });

    await say(text);

    expect(Math.max(...runs.map((inputs) => tokensOf(inputs).length))).toBeLessThanOrEqual(512);
  });

  test('has no word left out', async () => {
    const { say } = await speakerWith({ id: 'kokoro-af-heart' });

    const { wordTimings } = await say(text);

    expect(Math.min(...wordTimings.map(lengthOf))).toBeGreaterThan(100);
  });
});

describe('a sentence', () => {
  async function sayAfterSpoiledRun(spoil) {
    const { say, runs } = await speakerWith({
      async answer(outputs) {
        if (runs.length === 1) await spoil(outputs);
        return outputs;
      },
    });
    return { speech: await say('The tide was out, and the boats lay still.'), runs };
  }

  test.each([
    ['rejects', () => Promise.reject('out of memory')],
    ['gives a sample that is not a number', (outputs) => (outputs.waveform.data[900] = NaN)],
    ['gives durations that miss its audio', (outputs) => (outputs.durations.data[4] += 1)],
    ['gives only silence', (outputs) => outputs.waveform.data.fill(0)],
  ])('is said again in halves when the model %s', async (_, spoil) => {
    const { runs } = await sayAfterSpoiledRun(spoil);

    expect(runs).toHaveLength(3);
  });

  test('keeps all its words when it is said in halves', async () => {
    const { speech } = await sayAfterSpoiledRun(() => Promise.reject('out of memory'));

    expect(speech.wordTimings.filter((timing) => lengthOf(timing) > 100)).toHaveLength(9);
  });
});

test('a word that fails even alone makes the text unspeakable', async () => {
  const { say } = await speakerWith({
    answer: (outputs, inputs) => (textOf(inputs).includes('ɡ') ? Promise.reject('no') : outputs),
  });

  await expect(say('The tug was late.')).rejects.toThrow(UnspeakableError);
});

test('the words of any text tile its audio', async () => {
  const { say } = await speakerWith();

  await fc.assert(
    fc.asyncProperty(unrulyText, async (text) => expectWordsToTile(await say(text.slice(0, 60)))),
    { seed: 7, numRuns: 40 },
  );
});
