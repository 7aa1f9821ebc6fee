import fc from 'fast-check';
import { splitWords } from '../../../src/utils/words';
import { unrulyText } from '../../support/unrulyText';
import { say, sayEach } from './say';

test('each printed word carries all that is said for it', () => {
  expect(sayEach('By 1762 he owed £9.')).toEqual([
    'By',
    'seventeen sixty-two',
    'he',
    'owed',
    'nine pounds.',
  ]);
});

test('the punctuation that shapes speech is kept', () => {
  expect(say('“Wait... (why?)—no!”')).toBe('“Wait… (why?)— no!”');
});

test('an abbreviation keeps its dot only where it also ends the segment', () => {
  expect(say('Mr. Fenn sells rope, tar, etc.')).toBe('mister Fenn sells rope, tar, et cetera.');
});

test('emoji say nothing', () => {
  expect(say('Land 🏝️ at last 👨‍👩‍👧')).toBe('Land at last');
});

test.each(['* * *', '…', '❦'])('%s alone says nothing', (text) => {
  expect(sayEach(text)).toEqual(['']);
});

test('a foreign script is left for the pronouncer', () => {
  expect(say('He wrote море and بحر')).toBe('He wrote море and بحر');
});

describe('a respelling', () => {
  const respellings = { niamh: 'neev', aoife: 'EE-fa', sql: 'sequel', 1066: 'ten six six' };

  test.each([
    ['replaces the word inside its punctuation', '“Niamh!”', '“neev!”'],
    ['takes a possessive', 'Niamh’s oar', "neev's oar"],
    ['is not spelled out where its capitals mark stress', 'Aoife rowed', 'ee-fa rowed'],
    ['wins over the rules', 'SQL in 1066', 'sequel in ten six six'],
  ])('%s', (_, text, spoken) => {
    expect(say(text, { respellings })).toBe(spoken);
  });
});

describe('whatever the text', () => {
  const languages = fc.constantFrom(...'en en en es fr de it pt nl pl ru hi zh ja ar'.split(' '));
  const always = (holds) =>
    fc.assert(
      fc.property(unrulyText, languages, (text, language) =>
        holds(sayEach(text, { language }), text),
      ),
      { seed: 7, numRuns: 300 },
    );

  test('one word comes out for each that goes in', () => {
    always((spoken, text) => spoken.length === splitWords(text).length);
  });

  test('no digit or symbol survives', () => {
    always((spoken) => !/[\p{N}\p{S}%&@#*/]|undefined/u.test(spoken.join('')));
  });
});
