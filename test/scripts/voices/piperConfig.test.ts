import { fromPiperConfig } from '../../../scripts/voices/sources/piper';
import { inAlphabet } from '../../../src/speech/alphabets';
import { symbolIds } from '../../../src/speech/beats';

function configWith(more) {
  return fromPiperConfig(
    JSON.stringify({
      audio: { sample_rate: 22_050 },
      espeak: { voice: 'en-us' },
      inference: { length_scale: 1, noise_w: 0.333, noise_scale: 0.5 },
      phoneme_id_map: { '^': [1], a: [14], n: [26], ɪ: [74], aɪ: [161] },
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

test("eSpeak's ^ inside a word is not taken for the start token", () => {
  expect(idsOf('nɪ^', configWith({}))).toEqual([26, 74]);
});
