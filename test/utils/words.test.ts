import fc from 'fast-check';
import { countWords, hasWords, splitWords, wordKey } from '../../src/utils/words';
import { unrulyText } from '../support/unrulyText';

const texts = (text) => splitWords(text).map((word) => word.text);

describe('splitWords', () => {
  test.each([
    ['punctuation clings to its word', '“Oh,” he said.', ['“Oh,”', 'he', 'said.']],
    ['French spaced punctuation clings too', 'Il dit : « Va ! »', ['Il', 'dit :', '« Va ! »']],
    ['a dash between words parts them', 'salt—pepper--oil', ['salt—', 'pepper--', 'oil']],
    ['a lone dash joins the word before it', 'salt – pepper', ['salt –', 'pepper']],
    ['a dash that opens dialogue joins the word after it', '— Oui', ['— Oui']],
    ['a quote after a dash opens the next word', 'said—"Go"', ['said—', '"Go"']],
    ['hyphens and ranges stay whole', 'well-worn 3–5', ['well-worn', '3–5']],
    ['Chinese comes in runs between punctuation', '风大，「船小」。', ['风大，', '「船小」。']],
    ['text with no words is one word', '* * *', ['* * *']],
    ['white space is no word', ' \n', []],
  ])('%s', (_, text, words) => {
    expect(texts(text)).toEqual(words);
  });

  const always = (holds) => fc.assert(fc.property(unrulyText, holds), { seed: 7, numRuns: 300 });

  test('every offset points at its word', () => {
    always((text) => splitWords(text).every((word) => text.startsWith(word.text, word.offset)));
  });

  test('no text is lost or repeated', () => {
    always((text) => texts(text).join('').replace(/\s/g, '') === text.replace(/\s/g, ''));
  });

  test('no word is only punctuation where the text has words', () => {
    always((text) => !hasWords(text) || texts(text).every(hasWords));
  });
});

describe('countWords', () => {
  test.each([
    ['It isn’t far.', 3],
    ['Дождь идёт,\nи всё.', 4],
    ['* * *', 0],
  ])('%s has %i words', (text, count) => {
    expect(countWords(text)).toBe(count);
  });

  test('a Chinese word is reckoned at under two characters', () => {
    expect(countWords('我们明天坐火车去北京。')).toBe(6);
  });
});

test.each([
  ['“Siobhán,”', 'siobhán'],
  ['O’Neill!', "o'neill"],
  ['« Oui ! »', 'oui'],
  ['किताबें।', 'किताबें'],
  ['…', ''],
])('the key of %s is "%s"', (printed, key) => {
  expect(wordKey(printed)).toBe(key);
});
