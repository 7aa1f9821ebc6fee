import { segmentChapter } from '../../src/books/sentences/segmentChapter';
import { fitWord, LARGEST_WORD_SIZE } from '../../src/components/FocalWord/fitWord';
import { createPageScroller } from '../../src/screens/PlayerScreen/readAlong/pageScroller';
import {
  gapBetween,
  groupParagraphs,
  isRightToLeft,
  splitTapTargets,
} from '../../src/screens/PlayerScreen/readAlong/paragraphs';
import { splitAtFocalLetter } from '../../src/utils/focalLetter';

async function paragraphsOf(texts, language = 'en') {
  const blocks = texts.map((text) => ({ text, kind: 'paragraph', skipped: false }));
  const { segments } = await segmentChapter(blocks, language, async () => {});
  return groupParagraphs(segments);
}

const asShown = (paragraph) =>
  paragraph
    .flatMap((segment, index) => [
      ...splitTapTargets(segment.text).map(({ text, gap }) => text + gap),
      gapBetween(segment, paragraph[index + 1]),
    ])
    .join('');

describe('the large word', () => {
  test.each([
    ['a', '[a]'],
    ['lantern', 'la[n]tern'],
    ['“Stop!”', '“S[t]op!”'],
    ["I'm", "[I]'m"],
    ['de\u0301ja\u0300', 'd[e\u0301]ja\u0300'],
    ['1848.', '1[8]48.'],
    ['图书馆', '图[书]馆'],
    ['مكتبة', '[مكتبة]'],
    ['किताब', '[किताब]'],
    ['…', '[…]'],
  ])('%s is shown as %s', (word, expected) => {
    const { before, focal, after } = splitAtFocalLetter(word);
    expect(`${before}[${focal}]${after}`).toBe(expected);
  });

  test('an ordinary word keeps its full size on a narrow phone', () => {
    expect(fitWord(splitAtFocalLetter('lantern'), 288)).toBe(LARGEST_WORD_SIZE);
  });

  test('a long word shrinks to fit', () => {
    expect(fitWord(splitAtFocalLetter('uncompromisingly,'), 288)).toBeLessThan(32);
  });
});

describe('the page', () => {
  test.each([
    ['prose', 'en', ['“Wait—stop,” she said. He ran . . . and fell.', 'It was late.']],
    ['verse', 'en', ['The lamp is lit,\nThe boats are in.\nGood night.']],
    ['Chinese', 'zh', ['天黑了。他说：「灯塔在3号岛上。」我们走吧！']],
  ])('shows %s as it was printed', async (_, language, texts) => {
    expect((await paragraphsOf(texts, language)).map(asShown)).toEqual(texts);
  });

  test.each([
    ['English', 1200, 'en', 'The boats came home at noon. '],
    ['Chinese', 250, 'zh', '船在中午回来了。'],
  ])(
    'cuts an endless %s paragraph into pieces of at most %i characters',
    async (_, most, language, sentence) => {
      const pieces = (await paragraphsOf([sentence.repeat(200).trim()], language)).map(asShown);
      expect(Math.max(...pieces.map((piece) => piece.length))).toBeLessThanOrEqual(most);
    },
  );

  test('loses nothing of a paragraph that it cuts', async () => {
    const text = 'The boats came home at noon. '.repeat(200).trim();
    expect((await paragraphsOf([text])).map(asShown).join(' ')).toBe(text);
  });

  test('lets each Chinese or Japanese character be tapped', () => {
    const offsets = splitTapTargets('灯台はOK').map(({ text, offset }) => `${text}${offset}`);
    expect(offsets).toEqual(['灯0', '台1', 'は2', 'OK3']);
  });

  test('takes its direction from the first letter of a paragraph', async () => {
    const paragraphs = await paragraphsOf(['«1 مكتبة» x', 'The word مكتبة']);
    expect(paragraphs.map(isRightToLeft)).toEqual([true, false]);
  });
});

describe('following the voice', () => {
  /** Each paragraph is 100 high, with lines of 50. */
  async function followTo(segmentIndex, pageHeight = 1000) {
    const list = {
      offset: 0,
      getLayout: (index) => ({ y: index * 100, height: 100 }),
      getFirstItemOffset: () => 0,
      getWindowSize: () => ({ height: pageHeight }),
      getAbsoluteLastScrollOffset: () => list.offset,
      scrollToOffset: ({ offset }) => (list.offset = offset),
      scrollToIndex: async ({ index, viewOffset }) => (list.offset = index * 100 + viewOffset),
    };
    const scroller = createPageScroller(list, await paragraphsOf(Array(99).fill('It rained.')), {
      animated: true,
      lineHeight: 50,
    });
    await scroller.reveal({ segmentIndex, charOffset: 0, text: '' });
    return { ...scroller, offset: list.offset };
  }

  test.each([
    ['holds still while the word is well in view', 4, 0],
    ['brings a word near the bottom back up', 8, 500],
    ['jumps to a far word', 90, 8700],
  ])('the page %s', async (_, segmentIndex, offset) => {
    expect(await followTo(segmentIndex)).toMatchObject({ offset });
  });

  test('a page of two lines puts the word in its middle', async () => {
    expect(await followTo(1, 100)).toMatchObject({ offset: 50 });
  });

  test("a scroll beyond the page's own is the reader's", async () => {
    const { isReadersScroll } = await followTo(8);
    expect([250, 500, 700].map(isReadersScroll)).toEqual([false, false, true]);
  });
});
