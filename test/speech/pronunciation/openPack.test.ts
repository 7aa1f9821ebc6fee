import fc from 'fast-check';

import { openPack } from '../../../src/speech/pronunciation/openPack';
import { unrulyText } from '../../support/unrulyText';
import { pack, packBytes, pronounce } from './packs';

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

  const forUnrulyText = (check) =>
    fc.assert(fc.property(unrulyText, check), { seed: 7, numRuns: 10 });

  test('puts each letter and digit of unruly text in one word', () => {
    const sayable = (text) => text.replace(/[^\p{L}\p{N}]/gu, '');

    forUnrulyText((text) => {
      const found = pronounce(id, text).map((word) => word.text);
      expect(sayable(found.join(''))).toBe(sayable(text));
    });
  });

  test('gives each word of unruly text its offset', () => {
    forUnrulyText((text) => {
      const words = pack(id).findWords(text);
      expect(words.filter((word) => !text.startsWith(word.text, word.offset))).toEqual([]);
    });
  });
});
