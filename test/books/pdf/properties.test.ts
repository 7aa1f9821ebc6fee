import fc from 'fast-check';

import { blocksOf, column, narrated, run } from './typeset';

const SETTINGS = { seed: 7, numRuns: 50 };
const spell = (number) => [...String(number)].map((digit) => 'abefghknop'[digit]).join('');

test('no body text is lost, repeated or reordered', async () => {
  const line = fc.record({ words: fc.integer({ min: 1, max: 7 }), ends: fc.boolean() });
  const columns = fc.array(fc.array(line, { minLength: 2 }), { minLength: 1, maxLength: 2 });

  await fc.assert(
    fc.asyncProperty(fc.array(columns, { minLength: 2, maxLength: 14 }), async (book) => {
      let count = 0;
      const write = ({ words, ends }) =>
        Array.from({ length: words }, () => `w${spell(count++)}`).join(' ') + (ends ? '.' : '');
      const texts = book.map((page) => page.map((lines) => lines.map(write)));
      const pages = texts.map((page, index) => [
        run('River Tales', { y: 40 }),
        ...page.flatMap((lines, side) => column(lines, { x: 72 + side * 250 })),
        run(String(index + 1), { x: 300, y: 750 }),
      ]);

      expect((await narrated(...pages)).join(' ')).toBe(texts.flat(2).join(' '));
    }),
    SETTINGS,
  );
});

test('text scattered at random still becomes tidy blocks', async () => {
  const scattered = fc.record({
    text: fc.oneof(fc.string(), fc.constantFrom('1', 'A', 'bro-', 'ken', '———————', '川', 'נהר')),
    x: fc.integer({ min: -20, max: 200 }),
    y: fc.integer({ min: -20, max: 200 }),
    width: fc.nat(200),
    size: fc.nat(30),
    font: fc.constantFrom('roman', 'bold'),
    angle: fc.constantFrom(0, 0, 0, 3, 45, 90, 180, 270),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(fc.array(scattered, { size: 'medium' })), async (pages) => {
      const texts = (await blocksOf(...pages)).map((block) => block.text);

      expect(texts.filter((text) => /^\s|\s\s|\s$/.test(text))).toEqual([]);
    }),
    SETTINGS,
  );
});
