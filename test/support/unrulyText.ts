import fc from 'fast-check';

const FRAGMENTS = `
  the Harbour I A Mr. St. No. IV xii Chapter Henry May FBI 's s th km p.m. 0 1 2 07 12 000 1848
  12345678901234567890 ½ ² ٣ ５ . . , ! ? … ... : ; - – — -- / " ' “ ” « » ( ) [ ] $ € % ° # & + x
  * @ www.a.org https:// 雨が降る 年 。 ， 「 」 году г. किताब । 🎉 𝒜 é constructor`
  .trim()
  .split(/\s+/);

/** The things that the text rules look for, run together in ways that no author would. */
export const unrulyText = fc
  .array(
    fc.oneof(
      { weight: 10, arbitrary: fc.constantFrom(...FRAGMENTS) },
      { weight: 6, arbitrary: fc.constantFrom(' ', ' ', ' ', '\u00a0', '\n') },
      { weight: 1, arbitrary: fc.string({ unit: 'grapheme', maxLength: 2 }) },
    ),
    { maxLength: 250, size: 'max' },
  )
  .map((fragments) => fragments.join(''));
