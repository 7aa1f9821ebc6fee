import { joinSpeech } from '../../src/speech/joinSpeech';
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

test('the model reads past the end of a part, but voices only a little of that', async () => {
  const { prepare, runs } = await speakerWith({ id: 'kitten-otis' });

  await (await prepare('Green leaves seem sweet.')).render(0, 2);

  expect(textOf(runs[0])).toBe('ɡɹˈin lˈivz sˈim swˈit.');
  expect(textOf(runs[0], { voiced: true })).toBe('ɡɹˈin lˈivz sˈim');
});

test('parts join into a clip as long as the whole sentence, with no pause between', async () => {
  const { prepare } = await speakerWith();
  const { words, render } = await prepare(REST);

  const joined = joinSpeech([
    await render(0, 3),
    await render(3, 9),
    await render(9, words.length),
  ]);

  const whole = await render(0, words.length);
  expect(Math.abs(joined.durationMs - whole.durationMs)).toBeLessThan(40);
  expect(joined.wordTimings.map(({ w }) => w).join(' ')).toBe(REST);
  expectWordsToTile(joined);
});
