import { SECOND, setUp } from './listener';

const chapters = [['Ann came.', 'We cannot stay.', 'It was Ann’s.', '“ANN!”']];
const fix = { word: 'Ann', sayAs: 'ahn' };

test('a respelled word is said the new way', async () => {
  const { player, play } = await setUp({ chapters });
  await play(10 * SECOND);

  await player.respellings.save(fix);

  expect(await play(300)).toEqual(['ahn']);
});

test('a respelled word is still shown as printed', async () => {
  const { player, play } = await setUp({ chapters });
  await player.respellings.save(fix);

  await play(300);

  expect(player.shownWord(0).text).toBe('Ann');
});

test('only the sentences with that word are made again', async () => {
  const { player, play, speaker } = await setUp({ chapters });
  await play(10 * SECOND);
  speaker.renders.length = 0;

  await player.respellings.save(fix);
  await play(10 * SECOND);

  const rendered = speaker.renders.map(({ words }) => words.join(' '));
  expect(rendered.sort()).toEqual(['ann', 'ann came', "it was ann's"]);
});

test('a render under way when a word is respelled is not kept', async () => {
  const { player, play, listen } = await setUp({ chapters, costs: { ash: 1 } });
  await play(500);

  await player.respellings.save(fix);

  expect((await listen(10 * SECOND))[0]).toBe('ahn');
});

test('removing a respelling brings the old sound back', async () => {
  const { player, play } = await setUp({ chapters });
  await player.respellings.save(fix);
  await play(10 * SECOND);

  await player.respellings.remove('ann');

  expect(await play(300)).toEqual(['ann']);
});

test('a respelling can be heard before it is saved, with the book paused', async () => {
  const { player, play, listen } = await setUp({ chapters });
  await play(SECOND);

  const hearing = player.respellings.hear('ahn');

  expect(await listen(2 * SECOND)).toEqual(['ahn']);
  expect(await hearing).toBeNull();
  expect(await player.respellings.list()).toEqual([]);
});

test('a respelling stays text, whatever it holds', async () => {
  const { player } = await setUp({ chapters });
  const odd = { word: "O'Neil", sayAs: `'); DROP TABLE chunks; -- %_` };

  await player.respellings.save(odd);

  expect(await player.respellings.list()).toEqual([odd]);
});

test('a respelling with nothing to say is not saved', async () => {
  const { player } = await setUp({ chapters });

  await player.respellings.save({ word: 'Ann', sayAs: ' … ' });

  expect(await player.respellings.list()).toEqual([]);
});

test('a respelling takes no audio from a read-only book', async () => {
  const { player, play, plan } = await setUp({ chapters });
  const heard = await play(10 * SECOND);
  plan.readOnly = true;

  await player.respellings.save(fix);

  expect(await play(10 * SECOND)).toEqual(heard);
});
