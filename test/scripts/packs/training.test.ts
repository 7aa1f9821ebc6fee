import { alignClause } from '../../../scripts/packs/alignClause';
import { buildWordReader } from '../../../scripts/packs/buildWordReader';
import { phonemeError } from '../../../scripts/packs/phonemeError';
import { trainContextModel } from '../../../scripts/packs/trainContextModel';
import { formsInContext } from '../../../src/speech/pronunciation/formInContext';
import { splitSounds } from '../../../src/speech/pronunciation/sounds';
import { openWordReader } from '../../../src/speech/pronunciation/wordReader';

// A toy language: "c" is soft before "i", "h" is silent, and a last "s" is voiced before a vowel.
const transcribe = (lines) =>
  lines.map((line) =>
    line
      .toLowerCase()
      .replaceAll('totos', 'wow')
      .replaceAll('ci', 'si')
      .replaceAll('c', 'k')
      .replace(/h(?=\w)/g, '')
      .replace(/s(?= [aio])/g, 'z')
      .replace(/\b(\w*?)([aio])/g, '$1ˈ$2'),
  );
const syllables = [...'chtm'].flatMap((consonant) => [...'aio'].map((vowel) => consonant + vowel));
const words = syllables
  .flatMap((first) => syllables.map((second) => `${first}${second}s`))
  .filter((word) => word !== 'hacis');
const size = { tableBits: 14, learnedWords: Infinity, storedWords: 0 };
const reader = openWordReader(buildWordReader(words, transcribe, size));

test('spelling rules carry over to a word that was never seen', () => {
  expect(reader.read('hacis')).toBe('ˈasis');
});

test('a word that breaks the rules is stored', () => {
  expect(reader.read('totos')).toBe('wˈow');
});

test('a change between words carries over to a word that was never seen', () => {
  const clauses = words.flatMap((word, index) =>
    [7, 31, 53].map((stride) => `${word} ${words[(index * stride) % words.length]}`),
  );
  const model = trainContextModel(clauses, transcribe, reader);
  const clause = ['hacis', 'hacis', 'mimas'].map((spelling) => ({
    spelling,
    sounds: splitSounds(reader.read(spelling)),
    hyphenFollows: false,
  }));

  expect(formsInContext(model, clause)).toEqual(['ˈasiz', 'ˈasis', 'mˈimas']);
});

test('words that eSpeak ran together are told apart again', () => {
  const alone = [
    ['ˈɪ', 'n'],
    ['ð', 'ˈə'],
  ];

  expect(alignClause(alone, 'ɪnðɪ').map((sounds) => sounds.join(''))).toEqual(['ɪn', 'ðɪ']);
});

test('a wrongly stressed vowel counts as one wrong phoneme', () => {
  const pronouncer = { pronounce: () => [{ phonemes: 'mˌama' }] };

  expect(phonemeError(pronouncer, ['mama'], transcribe)).toBe(1 / 4);
});
