import fc from 'fast-check';

import { openPack } from '../../../src/speech/pronunciation/openPack';
import { unrulyText } from '../../support/unrulyText';
import { packBytes, pronounce } from './packs';

const PACK_IDS = 'en-us en-gb es fr de it pt nl pl ru hi zh ja'.split(' ');

describe('opening', () => {
  const bytes = packBytes('en-us');

  test.each([
    ['an empty file', new Uint8Array()],
    ['a pack that was cut short', bytes.subarray(0, bytes.length - 1)],
    ['a pack with one wrong byte', bytes.with(500_000, bytes[500_000] ^ 1)],
  ])('%s is refused', (_, damaged) => {
    expect(() => openPack(damaged)).toThrow('damaged');
  });

  test('a pack opens from any place in a larger buffer', () => {
    const shifted = Buffer.concat([Buffer.alloc(1), bytes]).subarray(1);

    const [word] = openPack(shifted).pronounce([{ text: 'yes', offset: 0, spoken: 'yes' }]);

    expect(word.phonemes).toBe('jˈɛs');
  });
});

describe.each(PACK_IDS)('the %s pack', (id) => {
  test('gives a sound to words of every script', () => {
    const words = pronounce(
      id,
      'Ångström Dvořák λόγος Москва 北京 ありがとう किताब שלום كتاب 서울 tsk',
    );

    expect(words.filter((word) => !/\p{L}/u.test(word.phonemes))).toEqual([]);
  });

  test('finds each letter and digit of unruly text in one word, at its offset', () => {
    const sayable = (text) => text.replace(/[^\p{L}\p{N}]/gu, '');
    const property = fc.property(unrulyText, (text) => {
      const words = pronounce(id, text);

      expect(sayable(words.map((word) => word.text).join(''))).toBe(sayable(text));
      expect(words.filter((word) => !text.startsWith(word.text, word.offset))).toEqual([]);
    });

    fc.assert(property, { seed: 7, numRuns: 10 });
  });
});
