import { fromPiperConfig } from '../../../scripts/voices/sources/piper';
import { inAlphabet } from '../../../src/speech/alphabets';
import { symbolIds } from '../../../src/speech/beats';

function configWith(more) {
  return fromPiperConfig(
    JSON.stringify({
      audio: { sample_rate: 22_050 },
      espeak: { voice: 'en-us' },
      inference: { length_scale: 1, noise_w: 0.333, noise_scale: 0.5 },
      num_speakers: 1,
      piper_version: '1.5.0',
      phoneme_id_map: {
        '^': [1],
        ',': [8],
        ';': [12],
        a: [14],
        n: [26],
        ɑ: [51],
        ɪ: [74],
        aɪ: [161],
      },
      ...more,
    }),
  );
}

const idsOf = (phonemes, { alphabet, tokenIds }) =>
  symbolIds(inAlphabet(phonemes, alphabet), tokenIds);

test('a diphthong is one token for a voice that was trained with vowel clusters', () => {
  expect(idsOf('na͡ɪn', configWith({ vowel_clusters: [['a', 'ɪ']] }))).toEqual([26, 161, 26]);
});

test('it is two tokens for any other voice, even if its map lists the diphthong', () => {
  expect(idsOf('na͡ɪn', configWith({}))).toEqual([26, 14, 74, 26]);
});

test('the scales come in the order that the model reads them', () => {
  expect(configWith({}).scales).toEqual([0.5, 1, 0.333]);
});

test("eSpeak's ^ for a Russian soft sign keeps the token that it had in training", () => {
  expect(idsOf('nɪ^', configWith({ phoneme_counts: { n: 9, ɪ: 9 } }))).toEqual([26, 74, 1]);
});

test("a sound that is not in a voice's recordings is said as the nearest that is", () => {
  expect(idsOf('ɑ', configWith({ phoneme_counts: { a: 9 } }))).toEqual([14]);
});

test('a sound that is in them keeps its own token', () => {
  expect(idsOf('ɑ', configWith({ phoneme_counts: { a: 9, ɑ: 9 } }))).toEqual([51]);
});

test('a voice that never read a semicolon pauses as for a comma', () => {
  expect(idsOf('a;', configWith({ phoneme_counts: { a: 9, ',': 9 } }))).toEqual([14, 8]);
});

test.each([
  ['1.0.0', 'piper'],
  ['1.5.0', 'piper-american'],
  ['1.10.0', 'piper-american'],
])('an American voice of Piper %s takes the alphabet %s', (version, alphabet) => {
  expect(configWith({ piper_version: version }).alphabet).toBe(alphabet);
});

test('a model with several speakers is refused', () => {
  expect(() => configWith({ num_speakers: 2 })).toThrow('several speakers');
});
