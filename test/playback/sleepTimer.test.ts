import { MINUTE, numberedChapters, paused, SECOND, setUp, word } from './listener';

describe('the sleep timer', () => {
  const chapters = numberedChapters(70);

  test('fades over its last five seconds', async () => {
    const listener = await setUp({ chapters });
    await listener.play(SECOND);
    listener.player.setSleepTimer(1);

    await listener.listen(54 * SECOND);
    expect(listener.volume).toBe(1);

    await listener.listen(3.7 * SECOND);
    expect(listener.volume).toBeCloseTo(0.5, 1);
  });

  test('pauses on time', async () => {
    const { player, play, listen, state } = await setUp({ chapters });
    await play(SECOND);
    player.setSleepTimer(1);

    await listen(MINUTE - 300);
    expect(state().status.kind).toBe('playing');

    await listen(400);
    expect(state()).toMatchObject({ status: paused(), sleep: { kind: 'off' } });
  });

  test('leaves the next Play at full volume', async () => {
    const listener = await setUp({ chapters });
    listener.player.setSleepTimer(1);
    await listener.play(2 * MINUTE);

    await listener.play(SECOND);

    expect(listener.volume).toBe(1);
  });

  test('does not run while the book is paused', async () => {
    const { player, listen, state } = await setUp();
    await player.open('novel');
    player.setSleepTimer(5);

    await listen(MINUTE);

    expect(state().sleep.remainingMs).toBe(5 * MINUTE);
  });

  test('at "end of chapter" lets no word of the next one out, even after a change to 2x', async () => {
    const { player, play, listen, state } = await setUp();
    await play(10 * SECOND);

    player.setSleepTimer('endOfChapter');
    player.setSpeed(2);

    expect((await listen(MINUTE)).at(-1)).toBe(word(0, 5, 9));
    expect(state()).toMatchObject({ status: paused(), sleep: { kind: 'off' } });
  });

  test('at "end of chapter" leaves the next Play at the start of the next one', async () => {
    const { player, play } = await setUp();
    player.setSleepTimer('endOfChapter');
    await play(MINUTE);

    expect((await play(SECOND))[0]).toBe(word(1, 0, 0));
  });

  test('switched off again leaves no gap at the end of the chapter', async () => {
    const listener = await setUp();
    await listener.play(10 * SECOND);

    listener.player.setSleepTimer('endOfChapter');
    listener.player.setSleepTimer('off');

    expect(await listener.listen(30 * SECOND)).toContain(word(1, 0, 0));
    expect(listener.gapsMs).toBeCloseTo(0);
  });
});
