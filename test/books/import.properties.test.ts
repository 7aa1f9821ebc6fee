import fc from 'fast-check';
import { buildEpub } from '../support/epubs';
import { openLibrary } from '../support/library';

const RUNS = { seed: 20, numRuns: 25 };

// Each § becomes a word of its own, so that one lost or repeated shows.
const phrase = fc.constantFrom(
  '§',
  '§.',
  '§,',
  '“§!”',
  '<i>§</i>',
  '<b>§',
  '§<br/>',
  '§ &amp; §',
  '§ < §',
  '§ 😀',
  '§<span class="pagenum">12</span>',
  '§<sup><a href="#n">1</a></sup>',
  '<a href="#x">§</a>',
  '<span class="footnote">§</span>',
);
const wrapper = fc.constantFrom(
  '<p>@</p>',
  '<p>@',
  '@',
  '<h2>@</h2>',
  '<p id="n">@</p>',
  '<p id="x">@</p>',
  '<pre>@</pre>',
  '<hr/>@',
  '<h2>Contents</h2><p>@</p>',
  '<ul><li>@</li></ul>',
  '<table><tr><td>§</td><td>@</td></tr></table>',
  '<div class="stanza"><p>@</p></div>',
  '<aside epub:type="footnote">@</aside>',
  '<figcaption>@</figcaption>',
);
const block = fc
  .tuple(wrapper, fc.array(phrase, { minLength: 1, maxLength: 8 }))
  .map(([around, phrases]) => around.split('@').join(phrases.join(' ')));
const pages = fc.array(
  fc.record({ isListed: fc.boolean(), blocks: fc.array(block, { maxLength: 8 }) }),
  { maxLength: 4 },
);

async function importPages(generated) {
  const words = [];
  const nextWord = () => words[words.push(`word${words.length}s`) - 1];
  const chapters = [{ isListed: true, blocks: ['<p>§.</p>'] }, ...generated].map((page) => ({
    title: page.isListed ? 'A Chapter' : undefined,
    html: page.blocks.join('\n').replace(/§/g, nextWord),
  }));
  const { add, library, files } = await openLibrary();
  const { book } = await add(buildEpub({ chapters }));
  const stored = (await library.chapters(book.id)).map(async (chapter) => ({
    ...chapter,
    text: await files.readText(chapter.textPath),
    segments: await library.segments(chapter.id),
  }));
  return { words, chapters: await Promise.all(stored) };
}

function forAnyBook(check) {
  return fc.assert(
    fc.asyncProperty(pages, async (generated) => check(await importPages(generated))),
    RUNS,
  );
}

test('no word is lost or repeated', () =>
  forAnyBook(({ words, chapters }) => {
    const text = chapters
      .flatMap(({ segments }) => segments.map((segment) => segment.text))
      .join(' ');
    expect(text.match(/\bword\d+s\b/g).sort()).toEqual(words.sort());
  }));

test('every offset points at its text', () =>
  forAnyBook(({ chapters }) => {
    for (const { text, segments } of chapters) {
      const pointedAt = segments.map(({ charStart, charEnd }) => text.slice(charStart, charEnd));
      expect(pointedAt).toEqual(segments.map((segment) => segment.text));
    }
  }));

test('every chapter has something to narrate', () =>
  forAnyBook(({ chapters }) => {
    expect(chapters.filter(({ segments }) => segments.every(({ skipped }) => skipped))).toEqual([]);
  }));
