import { joinSpeech } from '../../src/speech/joinSpeech';
import { peakOf } from '../../src/speech/samples';
import { expectWordsToTile, speakerWith, textOf } from './speakerWith';

const REST =
  'we rowed slowly over the lake with the wind in our faces and the sun low in the west.';

async function openingOf(text, fromWord = 0) {
  const { prepare } = await speakerWith();
  const { words, openingEnd } = await prepare(text);
  return words
    .slice(fromWord, openingEnd(fromWord))
    .map((word) => word.text)
    .join(' ');
}

test('an opening ends at a comma that is near', async () => {
  expect(await openingOf(`On Sunday morning early, ${REST}`)).toBe('On Sunday morning early,');
});

test('with no comma near, an opening ends where the mouth closes', async () => {
  expect(await openingOf(`On Sunday morning in Keswick ${REST}`)).toBe('On Sunday morning in');
});

test('a very short sentence is not split', async () => {
  expect(await openingOf('Come in.')).toBe('Come in.');
});

test('an opening from any word moves on', async () => {
  const { prepare } = await speakerWith();
  const { words, openingEnd } = await prepare(`In 1848, for £1,234,567 🎉 ${REST}`);

  const stuck = words.filter((_, index) => openingEnd(index) <= index);

  expect(stuck).toEqual([]);
});

describe('the first two words of "Green leaves seem sweet."', () => {
  async function firstRun() {
    const { prepare, runs } = await speakerWith({ id: 'kitten-otis' });
    const { render } = await prepare('Green leaves seem sweet.');
    await render(0, 2);
    return runs[0];
  }

  test('are read with the words after them', async () => {
    expect(textOf(await firstRun())).toBe('ɡɹˈin lˈivz sˈim swˈit.');
  });

  test('are voiced with only a little of what follows', async () => {
    expect(textOf(await firstRun(), { voiced: true })).toBe('ɡɹˈin lˈivz sˈim');
  });
});

describe('against its whole sentence', () => {
  async function decibelsOver(id, fromWord, toWord) {
    const { prepare } = await speakerWith({ id });
    const { words, render } = await prepare(REST);
    const part = await render(fromWord, toWord);
    const whole = await render(0, words.length);
    return 20 * Math.log10(peakOf(part.samples) / peakOf(whole.samples));
  }

  test.each([
    ['kokoro-af-heart', 4],
    ['kitten-otis', 2],
    ['piper-ljspeech', 0],
  ])('a short opening by %s is turned up by %i dB', async (id, decibels) => {
    expect(await decibelsOver(id, 0, 2)).toBeCloseTo(decibels);
  });

  test('a long opening is hardly turned up', async () => {
    expect(await decibelsOver('kokoro-af-heart', 0, 12)).toBeLessThan(1);
  });

  test('a later part is not turned up', async () => {
    expect(await decibelsOver('kokoro-af-heart', 2, 4)).toBe(0);
  });
});

describe('parts that are joined', () => {
  let joined;
  let whole;

  beforeEach(async () => {
    const { prepare } = await speakerWith();
    const { words, render } = await prepare(REST);
    joined = joinSpeech([await render(0, 3), await render(3, 9), await render(9, words.length)]);
    whole = await render(0, words.length);
  });

  test('are as long as the whole sentence', () => {
    expect(Math.abs(joined.durationMs - whole.durationMs)).toBeLessThan(40);
  });

  test('have each word once', () => {
    expect(joined.wordTimings.map(({ w }) => w).join(' ')).toBe(REST);
  });

  test('are tiled by their words', () => {
    expectWordsToTile(joined);
  });
});
