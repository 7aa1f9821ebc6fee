import { paused, SECOND, setUp, word } from './listener';

describe('voices', () => {
  test("a change drops the queue and resumes at the segment's start", async () => {
    const { player, play, listenClosely } = await setUp();
    await play(8 * SECOND);

    await player.changeVoice('novel', 'birch');

    const heard = await listenClosely(20 * SECOND);
    expect(heard[0].word).toBe(word(0, 1, 0));
    expect(new Set(heard.map(({ voiceId }) => voiceId))).toEqual(new Set(['birch']));
  });

  test('with none chosen yet, Play asks for one', async () => {
    const { play, state } = await setUp({ settings: { activeVoiceId: null } });

    await play(SECOND);

    expect(state().status).toEqual(paused('noVoice'));
  });

  test('the first one chosen reads the book that was waiting for it', async () => {
    const { play, settings } = await setUp({ settings: { activeVoiceId: null } });
    await play(SECOND);

    settings.setState({ activeVoiceId: 'birch' });

    expect(await play(SECOND)).toContain(word(0, 0, 0));
  });

  test('a missing one pauses even cached audio, and no other takes its place', async () => {
    const { player, play, state, installed } = await setUp();
    await play(10 * SECOND);
    player.pause();
    installed.delete('ash');

    expect(await play(5 * SECOND)).toEqual([]);
    expect(state()).toMatchObject({ status: paused('voiceUnavailable'), voiceId: 'ash' });
  });

  test('one that will not load pauses', async () => {
    const { play, state, speaker } = await setUp();
    speaker.corruptVoiceId = 'ash';

    await play(SECOND);

    expect(state().status).toEqual(paused('voiceUnavailable'));
  });

  test('one that would not load plays once it has been downloaded again', async () => {
    const { play, speaker } = await setUp();
    speaker.corruptVoiceId = 'ash';
    await play(SECOND);

    speaker.corruptVoiceId = null;

    expect(await play(SECOND)).toContain(word(0, 0, 0));
  });

  test('a missing one raises no alarm in a book that has only been opened', async () => {
    const { player, listen, state, installed } = await setUp();
    installed.delete('ash');

    await player.open('novel');
    await listen(SECOND);

    expect(state().status).toEqual(paused());
  });

  test('one that becomes locked while playing pauses', async () => {
    const { play, listen, state, plan } = await setUp();
    await play(2 * SECOND);

    plan.refusal = () => 'voiceLocked';
    await listen(300);

    expect(state().status).toEqual(paused('voiceLocked'));
  });

  test('a preview takes the place of the book', async () => {
    const { player, play, listen, state } = await setUp();
    await play(2 * SECOND);

    void player.previewVoice('birch');

    expect(await listen(SECOND)).toEqual([]);
    expect(state().sample).toEqual({ kind: 'voicePreview', voiceId: 'birch' });
  });

  test('the headset works the book again once a preview has ended', async () => {
    const { player, phone, play, listen } = await setUp();
    await play(2 * SECOND);
    void player.previewVoice('birch');
    await listen(6 * SECOND);

    phone.press('play');

    expect(await listen(SECOND)).not.toEqual([]);
  });

  test.each(['android', 'ios'])('a preview during a call on %s just ends', async (system) => {
    const { player, phone, state } = await setUp({ system });
    phone.startCall();

    await player.previewVoice('birch');

    expect(state().sample).toBeNull();
  });

  test('Play cuts a preview short', async () => {
    const { player, phone, play, state } = await setUp();
    void player.previewVoice('birch');

    await play(SECOND);

    expect(phone.soundCount()).toBe(1);
    expect(state().sample).toBeNull();
  });
});

describe("the voice's model", () => {
  test('is released when the open book is deleted', async () => {
    const { player, play, listen, speaker } = await setUp();
    await play(SECOND);

    await player.release('novel');
    await listen(SECOND);

    expect(speaker.loadedVoiceId).toBeNull();
  });

  async function pauseWhileLocked() {
    const listener = await setUp();
    await listener.play(5 * SECOND);
    listener.phone.lock();
    listener.phone.press('pause');
    await listener.listen(SECOND);
    return listener;
  }

  test('is released while paused in the background', async () => {
    const { speaker } = await pauseWhileLocked();

    expect(speaker.loadedVoiceId).toBeNull();
  });

  test('is loaded again on resuming in the background', async () => {
    const { phone, listen, speaker } = await pauseWhileLocked();

    phone.press('play');
    await listen(10 * SECOND);

    expect(speaker.loadedVoiceId).toBe('ash');
  });
});
