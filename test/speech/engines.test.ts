import { inAlphabet } from '../../src/speech/alphabets';
import { toBeats } from '../../src/speech/beats';
import { QUICK_TOKEN_IDS } from '../support/quickVoice';
import { speakerWith, textOf, tokensOf } from './speakerWith';

const PREAMBLE = 'hiː sˈɛd ɪt wʌz ɪn ðə kˈɪtʃɪn.';
/** Ten styles, each filled with the number of its row. */
const NUMBERED_STYLES = new Uint8Array(
  Float32Array.from({ length: 10 * 256 }, (_, index) => Math.floor(index / 256)).buffer,
);

const idsOf = (symbols) => [...symbols].map((symbol) => QUICK_TOKEN_IDS[symbol]);

test.each([
  ['piper-ljspeech', [1, 0, ...idsOf(`${PREAMBLE} tˈiː.`).flatMap((id) => [id, 0]), 2]],
  ['kokoro-af-heart', [0, ...idsOf('tˈi.'), 0]],
  ['kitten-otis', [0, ...idsOf('tˈi.'), 10, 0]],
])('%s frames its tokens as it was trained to', async (id, tokens) => {
  const { say, runs } = await speakerWith({ id });

  await say('Tea.');

  expect(tokensOf(runs[0])).toEqual(tokens);
});

test('Piper does not voice the sentence that it reads before a lone word', async () => {
  const { say, runs } = await speakerWith();

  await say('Tea.');

  expect(textOf(runs[0], { voiced: true })).toBe(' tˈiː.');
});

test('Piper reads nothing before a sentence of ordinary length', async () => {
  const { say, runs } = await speakerWith();

  await say('Tea was laid on the table by the window.');

  expect(textOf(runs[0])).toMatch(/^tˈiː /);
});

test("Piper runs with less noise than its voice's config gives", async () => {
  const { say, runs } = await speakerWith();

  await say('Tea.');

  expect(runs[0].scales.data).toEqual(Float32Array.of(0.333, 1, 0.8));
});

test.each([
  ['kokoro-af-heart', 3],
  ['kitten-otis', 6],
])('%s takes row %i of its styles for four symbols', async (id, row) => {
  const { say, runs, files, voice } = await speakerWith({ id });
  await files.write(voice.paths.style, NUMBERED_STYLES);

  await say('Tea.');

  expect(runs[0].style.data).toEqual(new Float32Array(256).fill(row));
});

test("a style has a buffer of its own, since the phone's runtime reads a buffer whole", async () => {
  const { say, runs, files, voice } = await speakerWith({ id: 'kitten-otis' });
  await files.write(voice.paths.style, NUMBERED_STYLES);

  await say('Tea.');

  expect(new Float32Array(runs[0].style.data.buffer)).toHaveLength(256);
});

test("a word's last symbol may depend on the next word", () => {
  const words = [{ phonemes: 'i' }, { phonemes: 'a' }];
  const config = { alphabet: 'piper-gliding', tokenIds: { i: 1, ʲ: 2, a: 3 } };

  expect(toBeats(words, 'sentence', config).map(({ symbols }) => symbols)).toEqual([[1, 2], [3]]);
});

test.each([
  ['piper', 't͡ʃˈa͡ɪld', 'tʃˈaɪld'],
  ['piper', 'ɪç', 'ɪc\u0327'],
  ['piper', '“wˈɛl—”', 'wˈɛl; '],
  ['piper', '"ɭʲˈu"dʲɪ"', 'ɭʲˈu"dʲɪ'],
  ['piper', 'wˈɒt?)', 'wˈɒt? '],
  ['piper', 'jˈɛs;\n(nˈəʊ)', 'jˈɛs; \nnˈəʊ, '],
  ['piper-gliding', 'dˈia i ˈel', 'dˈiʲa iʲ ˈel'],
  ['piper-american', 'ðɪ a͡ɪdˈi͡ə', 'ðɪʲ aɪdˈiə'],
  ['piper-american', 'nˈo͡ʊ mˈoː͡ɹ', 'nˈoʊ mˈɔːɹ'],
  ['piper-german', 'dɛɾ kɾˈiːk', 'dɛɾ krˈiːk'],
  ['piper-italian', 'per amˈore tra rˈoze', 'peɾ amˈore tɾa ɾˈoze'],
  ['piper-russian', 'vˈot pˈo pˈoɭʲu', 'vˈot pʌ pˈoɭʲu'],
  ['piper-brazilian', 'mwˈiŋtʊ', 'mˈu\u0303ɪ\u0303tʊ'],
  ['piper-brazilian', 'frˈe͡ɪŋt͡ʃy', 'fɾˈe\u0303ntʃɪ'],
  ['misaki-american', 'a͡ɪ a͡ɪdˈi͡ə', 'ˌI Idˈiə'],
  ['misaki-american', 't͡ʃˈe͡ɪnd͡ʒ', 'ʧˈAnʤ'],
  ['misaki-american', 'wˈɔːɾɚ', 'wˈɔTəɹ'],
  ['misaki-american', 'ɪɾ ɐwˈo͡ʊk ə bˈɜːd', 'ɪt əwˈOk ɐ bˈɜɹd'],
  ['misaki-american', 'lˈɪɾə͡l bˈʌʔn\u0329', 'lˈɪTᵊl bˈʌtn'],
  ['misaki-british', 'ðˈe͡əɹ ɪz nˈə͡ʊ', 'ðˈɛː ɪz nˈQ'],
  ['misaki', '«t͡sˈa͡ɪt»', '“ʦˈIt”'],
  ['misaki', 'ɭʲˈes', 'lʲˈes'],
])("in %s's alphabet, %s is %s", (alphabet, phonemes, symbols) => {
  expect(inAlphabet(phonemes, alphabet)).toBe(symbols);
});
