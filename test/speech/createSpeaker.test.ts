import { sentenceRequest } from '../../scripts/voices/sampleSentences';
import { VoiceUnavailableError } from '../../src/speech/speaker';
import { speakerWith } from './speakerWith';

test('a voice is loaded once', async () => {
  const { say, sessions } = await speakerWith();

  await say('The tide was out.');
  await say('The boats lay still.');

  expect(sessions).toMatchObject([{ released: false }]);
});

test('a model runs on one thread', async () => {
  const { speaker, voice, sessions } = await speakerWith();

  await speaker.load(voice);

  expect(sessions).toMatchObject([{ threads: 1 }]);
});

test('changing to a voice with another model releases the first', async () => {
  const { speaker, voice, install, sessions } = await speakerWith();
  await speaker.load(voice);

  await speaker.load(await install('kitten-otis'));

  expect(sessions.map(({ released }) => released)).toEqual([true, false]);
});

test('voices that share a model share its session', async () => {
  const { speaker, voice, install, sessions } = await speakerWith({ id: 'kokoro-af-heart' });
  await speaker.load(voice);

  await speaker.load(await install('kokoro-am-puck'));

  expect(sessions).toHaveLength(1);
});

test('an utterance still renders after the speaker was released', async () => {
  const { speaker, prepare, sessions } = await speakerWith();
  const utterance = await prepare('The tide was out.');
  await speaker.release();

  await utterance.render(0, 4);

  expect(sessions.map(({ released }) => released)).toEqual([true, false]);
});

test('renders asked for together run one after another', async () => {
  let running = 0;
  let mostRunning = 0;
  const { say } = await speakerWith({
    async answer(outputs) {
      mostRunning = Math.max(mostRunning, ++running);
      await new Promise(setImmediate);
      running--;
      return outputs;
    },
  });

  await Promise.all([say('One boat.'), say('Two boats.'), say('Three boats.')]);

  expect(mostRunning).toBe(1);
});

describe.each(['model', 'config', 'pack', 'style'])('a voice whose %s file', (role) => {
  test('is deleted while it is loaded is unavailable', async () => {
    const { speaker, voice, files } = await speakerWith({ id: 'kitten-otis' });
    await speaker.load(voice);

    await files.remove(voice.paths[role]);

    await expect(speaker.prepare(voice, sentenceRequest('Yes.'))).rejects.toThrow(
      VoiceUnavailableError,
    );
  });

  test('is cut short is unavailable', async () => {
    const { speaker, voice, files } = await speakerWith({ id: 'kitten-otis' });
    const path = voice.paths[role];

    await files.write(path, (await files.readBytes(path)).slice(0, -8));

    await expect(speaker.load(voice)).rejects.toThrow(VoiceUnavailableError);
  });
});

test('a model that loads but never runs is unavailable, and is let go', async () => {
  const { say, sessions } = await speakerWith({ answer: () => Promise.reject('bad weights') });

  await expect(say('The tide was out.')).rejects.toThrow(VoiceUnavailableError);

  expect(sessions[0].released).toBe(true);
});
