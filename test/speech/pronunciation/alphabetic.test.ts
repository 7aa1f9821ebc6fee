import { pronounce, say } from './packs';

test('the two halves of a diphthong are tied', () => {
  expect(pronounce('en-us', 'day')[0].phonemes).toBe('dˈe\u0361ɪ');
});

test('each English has its own accent', () => {
  expect([say('en-us', 'water'), say('en-gb', 'water')]).toEqual(['wˈɔːɾɚ', 'wˈɔːtə']);
});

test('punctuation stays in its place', () => {
  expect(say('en-us', '“Yes,” (no)!')).toBe('“jˈɛs,” (nˈoʊ)!');
});

test('"the" changes before a vowel', () => {
  expect(say('en-us', 'the cat, the egg')).toBe('ðə kˈæt, ðɪ ˈɛɡ');
});

test('the pronoun "I" is unstressed', () => {
  expect(say('en-us', 'I kept bees')).toBe('aɪ kˈɛpt bˈiːz');
});

test('an acronym is said by the names of its letters', () => {
  expect(say('en-us', 'the CIA')).toBe('ðə sˈiː ˈaɪ ˈeɪ');
});

test('an invented word is sounded out', () => {
  expect(say('en-us', 'blimpton')).toBe('blˈɪmptən');
});

test('a word that is sounded out always has a stress', () => {
  expect(say('es', 'Zürich')).toBe('θˈuɾitʃ');
});

test('a name sounds the same in the possessive', () => {
  expect(say('en-gb', "Quillamore's")).toBe(`${say('en-gb', 'Quillamore')}z`);
});

test.each(['en-us', 'en-gb'])('"Mrs." ends in a z in %s', (id) => {
  expect(say(id, 'Mrs. Fenn')).toBe('mˈɪsɪz fˈɛn');
});

test('a hum is not spelled out', () => {
  expect(say('en-us', 'Hmmm')).toBe('hˈəm');
});

test('a word of a thousand letters is said to its end', () => {
  expect(say('en-us', 'ba'.repeat(500)).match(/b/g)).toHaveLength(500);
});

test('French sounds a final consonant only before a vowel', () => {
  expect(say('fr', 'les amis, les chats')).toBe('le-z amˈi, le- ʃˈa');
});

test('Spanish softens a "b" after the vowel of the word before', () => {
  expect(say('es', 'boca, la boca')).toBe('bˈoka, la βˈoka');
});

test('German "ur" has a vowel', () => {
  expect(say('de', 'Sturm')).toBe('ʃtˈʊɐm');
});

test('a Russian preposition that opens a sentence is not spelled', () => {
  expect(say('ru', 'К дому')).toBe('k dˈomu');
});

test('a printed stress mark leaves a Russian word Russian', () => {
  expect(say('ru', 'доро\u0301га')).toBe(say('ru', 'дорога'));
});

test.each(['ru', 'hi'])('a Latin word in %s is said in English', (id) => {
  expect(say(id, 'window')).toBe('wˈɪndəʊ');
});
