import { deleteBook, findBook } from '../../src/db/books';
import { MINUTE, SECOND, setUp, word } from './listener';

test("changing voice does not raise the old voice's trouble with a later sentence", async () => {
  const { player, play, state, speaker } = await setUp();
  speaker.unspeakable = word(0, 2, 0);
  await play(2 * SECOND);

  await player.changeVoice('novel', 'birch');

  expect(state().status.kind).toBe('playing');
});

test('an open book plays in the voice that it was first prepared in', async () => {
  const { player, settings, listenClosely } = await setUp();
  await player.open('novel');
  settings.setState({ activeVoiceId: 'birch' });
  await player.prepareAhead.start('novel', 'chapter');
  settings.setState({ activeVoiceId: 'ash' });

  await player.play();

  expect((await listenClosely(2 * SECOND))[0].voiceId).toBe('birch');
});

test('a book deleted while its warm-up waits for the voice is not rendered', async () => {
  const { player, listen, speaker, shelve, db, phone } = await setUp({ costs: { ash: 1 } });
  speaker.load = () => phone.wait(SECOND);
  await shelve('essay', [['Unwanted.']]);
  await player.open('novel');
  void player.warmUp('essay');
  await listen(10 * SECOND);

  await player.release('essay');
  await deleteBook(db, 'essay');
  await listen(MINUTE);

  expect(speaker.renders.flatMap(({ words }) => words)).not.toContain('unwanted');
});

test('a book deleted while its warm-up reads it is not reported as a fault', async () => {
  const { player, db, takeReports } = await setUp();

  await Promise.all([player.warmUp('novel'), player.release('novel'), deleteBook(db, 'novel')]);

  expect(takeReports()).toEqual([]);
});

test('launching the app does not count as opening the last book', async () => {
  const { play, killAndRelaunch, db } = await setUp();
  await play(6 * SECOND);
  const { lastOpenedAt } = await findBook(db, 'novel');

  await killAndRelaunch();

  expect(await findBook(db, 'novel')).toMatchObject({ lastOpenedAt });
});

test('a finished book starts over even after a Play that was refused', async () => {
  const { play, plan } = await setUp({ chapters: [['The end.']] });
  await play(5 * SECOND);
  plan.refusal = () => 'turboLimit';
  await play(SECOND);

  plan.refusal = () => null;

  expect(await play(5 * SECOND)).toEqual(['the', 'end']);
});

test.each([
  ['Pause on the lock screen', ({ phone }) => phone.press('pause')],
  ['losing the headphones', ({ phone }) => phone.unplugHeadphones()],
  ["a voice's preview", ({ player }) => void player.previewVoice('birch')],
])('%s calls off a Play that is waiting for its turn', async (_, interrupt) => {
  const listener = await setUp();
  await listener.play(SECOND);
  listener.player.pause();

  void listener.player.play();
  interrupt(listener);

  expect(await listener.listen(2 * SECOND)).toEqual([]);
});

test('a book that stops being read-only while it plays does not pause for it', async () => {
  const { player, play, listen, plan, state } = await setUp();
  await player.open('novel');
  await listen(10 * SECOND);
  plan.readOnly = true;
  await play(2 * SECOND);

  plan.readOnly = false;
  await listen(MINUTE);

  expect(state().status.kind).toBe('playing');
});
