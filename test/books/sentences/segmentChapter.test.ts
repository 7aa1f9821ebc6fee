import fc from 'fast-check';
import { segmentChapter } from '../../../src/books/sentences/segmentChapter';
import { unrulyText } from '../../support/unrulyText';

const block = (text, kind = 'paragraph', skipped = false) => ({ kind, text, skipped });
const cut = (blocks, language = 'en') => segmentChapter(blocks, language, async () => {});
const endings = async (...blocks) =>
  (await cut(blocks)).segments.map(({ text, ending }) => [text, ending]);
const longest = ({ segments }) => Math.max(...segments.map(({ text }) => text.length));

test('a heading is one segment, even with a stop inside', async () => {
  const { segments } = await cut([block('Part 2. The Flood', 'heading')]);
  expect(segments).toMatchObject([
    { text: 'Part 2. The Flood', kind: 'heading', ending: 'heading' },
  ]);
});

test('sentences, paragraphs and scenes each have their own ending', async () => {
  expect(await endings(block('Go. Run.'), block('Stop.'), block('', 'sceneBreak'))).toEqual([
    ['Go.', 'sentence'],
    ['Run.', 'paragraph'],
    ['Stop.', 'scene'],
  ]);
});

test.each(['…', '* * *'])('a paragraph of only %s is shown, and heard as a pause', async (text) => {
  const { segments } = await cut([block('Dusk fell.'), block(text), block('Dawn broke.')]);
  expect(segments).toMatchObject([
    { ending: 'scene' },
    { text, skipped: true },
    { skipped: false },
  ]);
});

test('a note is kept and marked as skipped', async () => {
  const { segments } = await cut([block('See the ledger.', 'paragraph', true)]);
  expect(segments).toMatchObject([{ text: 'See the ledger.', skipped: true }]);
});

test('a sentence of verse runs on over its line ends', async () => {
  expect(await endings(block('The reeds lean\nInto the wind.\nNight comes.', 'verse'))).toEqual([
    ['The reeds lean\nInto the wind.', 'line'],
    ['Night comes.', 'paragraph'],
  ]);
});

test('there is a pause after the speaker who opens a row', async () => {
  expect(await endings(block('Nora\nWho is there?', 'row'))).toEqual([
    ['Nora', 'line'],
    ['Who is there?', 'paragraph'],
  ]);
});

test('a long sentence is cut at its semicolon rather than at a comma', async () => {
  const first = `We rowed${', and rowed on'.repeat(8)};`;
  const second = `we bailed${', and bailed on'.repeat(12)}.`;
  expect(await endings(block(`${first} ${second}`))).toEqual([
    [first, 'clause'],
    [second, 'paragraph'],
  ]);
});

test('500 words with no stop are cut between words', async () => {
  const { segments } = await cut([block('onward '.repeat(500))]);
  expect(segments.filter(({ text }) => !/^onward( onward){5,35}$/.test(text))).toEqual([]);
});

test('Chinese is cut shorter, since each character is a syllable', async () => {
  expect(longest(await cut([block('江水向东流去，'.repeat(40))], 'zh'))).toBeLessThanOrEqual(80);
});

test('a cancel stops the work inside one huge paragraph', async () => {
  const cancel = () => Promise.reject(new Error('cancelled'));
  await expect(segmentChapter([block('On we go. '.repeat(2000))], 'en', cancel)).rejects.toThrow(
    'cancelled',
  );
});

describe('whatever the blocks hold', () => {
  const blocks = fc.array(
    fc.record({
      kind: fc.constantFrom('heading', 'paragraph', 'verse', 'row'),
      text: unrulyText,
      skipped: fc.boolean(),
    }),
    { maxLength: 3 },
  );
  const always = (holds) =>
    fc.assert(
      fc.asyncProperty(blocks, fc.constantFrom('en', 'de', 'el', 'ja'), async (given, language) =>
        holds(await cut(given, language), given),
      ),
      { seed: 7, numRuns: 150 },
    );
  const ink = (pieces) => pieces.map(({ text }) => text.replace(/\s/g, '')).join('');

  test('no text is lost or repeated', () =>
    always(({ segments }, given) => ink(segments) === ink(given)));

  test('every segment is the text between its offsets', () =>
    always(({ text, segments }) =>
      segments.every((each) => each.text === text.slice(each.charStart, each.charEnd)),
    ));

  test('no segment is empty, padded or cut inside a character', () =>
    always(({ segments }) =>
      segments.every(({ text }) => text && text === text.trim() && text.isWellFormed()),
    ));

  test('no segment is over 250 characters', () => always((chapter) => longest(chapter) <= 250));
});
