import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listHeldVoices } from '../../src/db/voices';
import { storedPath } from '../../src/voices/voiceFiles';
import { buildEpub, SHORT_NOVEL, shortNovel } from '../support/epubs';
import { launchApp, press } from '../support/launchApp';
import { adjust, advanceToFrame, chooseSpeed, focalParts, playBook } from '../support/listening';
import { ligaturePdf } from '../support/pdfs';
import { quickOutputs } from '../support/quickVoice';

const READY = { books: 1, voices: ['piper-ljspeech'] };
const PIPER_SAMPLES_PER_MS = 22.05;
const TICK_MS = 250;

const heardMs = (sounds) =>
  sounds.reduce((sum, one) => sum + (one.toMs - one.fromMs) / one.speed, 0);

/** Lists what the voice is asked to say. With a `pace`, it renders that many times faster than it speaks. */
function watchVoice({ phone }, pace = Infinity) {
  const requests = [];
  async function run(inputs) {
    requests.push(inputs);
    const outputs = quickOutputs(inputs);
    await phone.wait(outputs.waveform.data.length / PIPER_SAMPLES_PER_MS / pace);
    return outputs;
  }
  phone.onnx.load = async () => ({ run, release: async () => {} });
  return requests;
}

/** Plays on until the word is shown, and gives the position in its clip at that moment. */
async function positionWhenShown(app, word) {
  for (let frame = 0; frame < 300; frame++) {
    await advanceToFrame(app, 20);
    if (focalParts().join('') === word) return app.phone.sounds.at(-1).toMs;
  }
  throw new Error(`"${word}" was never shown`);
}

test('check 4: offline, a new chapter is generated and plays', async () => {
  const app = await launchApp(READY);
  act(() => app.phone.online.set(false));
  const requests = watchVoice(app);
  await press(/^The Lantern Keeper/);

  await press(/^The Storm/);
  await screen.findByRole('button', { name: 'Pause' });
  await app.advance(3000);

  expect(await screen.findByRole('heading', { name: 'The Storm' })).toBeVisible();
  expect(requests).not.toEqual([]);
  expect(heardMs(app.phone.sounds)).toBeGreaterThan(2900);
});

test('check 5: a chapter already heard replays at 2.0x at once, with no "Preparing"', async () => {
  const app = await launchApp(READY);
  watchVoice(app, 4);
  await playBook(app);
  expect(await screen.findByText('Preparing audio…')).toBeVisible();
  await app.advance(40_000);
  await press('Pause');
  await chooseSpeed('2.0x');
  app.phone.sounds.length = 0;

  await press('Chapters');
  await press(/^The Harbor/);

  for (let step = 1; step <= 5; step++) {
    expect(screen.queryByText('Preparing audio…')).toBeNull();
    await app.advance(2000);
    expect(heardMs(app.phone.sounds)).toBeCloseTo(step * 2000, 0);
  }
  expect(app.phone.sounds.every(({ speed }) => speed === 2)).toBe(true);
});

test('check 6: with the dial at +200 ms, words change 200 ms earlier', async () => {
  const app = await launchApp(READY);
  await playBook(app);
  await press('Read along');
  const inSyncMs = await positionWhenShown(app, 'reached');

  await adjust('Sync', 8);
  await press('Previous chapter');

  const earlierByMs = inSyncMs - (await positionWhenShown(app, 'reached'));
  expect(Math.abs(earlierByMs - 200)).toBeLessThanOrEqual(20);
});

test('check 7: after 20 minutes of read-along, the bolt brings a notice and audio goes on', async () => {
  const app = await launchApp({ ...READY, usage: { readAlongMs: 1_200_000 } });
  await playBook(app);

  await press('Read along');
  await app.advance(2000);

  expect(await screen.findByText(/today's 20 minutes of read-along/)).toBeVisible();
  await waitFor(() => expect(focalParts()).toBeNull());
  expect(heardMs(app.phone.sounds)).toBeGreaterThan(2000);
});

test('check 8: Turbo pauses at 15:00 with the offer', async () => {
  const app = await launchApp({
    books: 1,
    voices: ['kitten-eleanor'],
    usage: { turboMs: 890_000 },
  });
  await playBook(app);

  await app.advance(20_000);

  expect(Math.abs(heardMs(app.phone.sounds) - 10_000)).toBeLessThanOrEqual(TICK_MS);
  expect(await screen.findByText("You've used today's Turbo")).toBeVisible();
  expect(await screen.findByRole('button', { name: 'See Premium' })).toBeVisible();
  expect(await screen.findByRole('button', { name: 'Choose voice' })).toBeVisible();
});

describe('with the voice file deleted', () => {
  let app;

  beforeEach(async () => {
    app = await launchApp({ books: 1, voices: ['piper-ljspeech', 'piper-john'] });
    const { files } = (await listHeldVoices(app.phone.sqlite)).find(
      ({ id }) => id === 'piper-ljspeech',
    );
    await app.phone.files.remove(storedPath(files.find(({ role }) => role === 'model')));
    await press(/^The Lantern Keeper/);
    await press('Play');
  });

  test('check 9: Play brings the prompt, and no other voice reads', async () => {
    await app.advance(1000);

    expect(await screen.findByText("This voice isn't available")).toBeVisible();
    expect(app.phone.sounds).toEqual([]);
  });

  test('check 9: the voice is unchanged', async () => {
    await press('Choose voice');

    expect(await screen.findByRole('radio', { name: /^Linda/ })).toBeChecked();
  });

  test('Re-download mends the voice, and the book carries on', async () => {
    await press('Re-download');
    await screen.findByRole('button', { name: 'Pause' });
    await app.advance(1000);

    expect(heardMs(app.phone.sounds)).toBeGreaterThan(900);
  });
});

test('check 10: a 5-minute sleep timer fades the audio and pauses at 5:00', async () => {
  const paragraphs = Array(20).fill(SHORT_NOVEL.chapters[0].paragraphs).flat();
  const app = await launchApp({
    ...READY,
    books: [shortNovel({ chapters: [{ title: 'One', paragraphs }] })],
  });
  await playBook(app);

  await press(/^Sleep timer/);
  await press('5 minutes', 'radio');
  app.phone.sounds.length = 0;
  act(() => app.phone.foreground.set(false));
  await app.advance(310_000);

  const fade = app.phone.sounds.filter(({ volume }) => volume < 1);
  expect(Math.abs(heardMs(app.phone.sounds) - 300_000)).toBeLessThanOrEqual(TICK_MS);
  expect(Math.abs(heardMs(fade) - 5000)).toBeLessThanOrEqual(2 * TICK_MS);
  expect(fade.at(-1).volume).toBeLessThan(0.1);
  act(() => app.phone.unlock());
  expect(await screen.findByRole('button', { name: 'Play' })).toBeVisible();
});

test('check 12: a PDF that prints "ﬁnal" shows "final" in read-along', async () => {
  const app = await launchApp({ voices: READY.voices });
  await app.importBook(ligaturePdf(), 'ferry.pdf');
  await playBook(app, 'The Last Ferry');

  await press('Read along');
  await positionWhenShown(app, 'final');

  await waitFor(() => expect(focalParts()).toEqual(['f', 'i', 'nal']));
  expect(await screen.findByTestId('spoken-word')).toHaveTextContent('final');
});

describe('with a voice that renders a little faster than it speaks', () => {
  beforeEach(async () => {
    const app = await launchApp(READY);
    watchVoice(app, 1.35);
    await playBook(app);
    await app.advance(15_000);
    await press(/^Speed/);
  });

  test('the speed sheet says what it can hold, with no warning', async () => {
    expect(await screen.findByText(/^Keeps up to 1\.\dx here$/)).toBeVisible();
    expect(screen.queryByText(/can't keep up/)).toBeNull();
  });

  test('check 14: a speed above what it can hold brings the notice', async () => {
    await press('2.0x');

    expect(await screen.findByText(/^Linda can't keep up with 2.0x/)).toBeVisible();
    expect(await screen.findByRole('button', { name: 'Choose a lighter voice' })).toBeVisible();
    expect(await screen.findByRole('button', { name: 'Prepare ahead' })).toBeVisible();
  });
});

test('check 15: a respelled name is said the new way and shown the old way', async () => {
  const chapters = [{ title: 'One', paragraphs: ['Siobhan waved.', 'Shivawn waved.'] }];
  const app = await launchApp({ ...READY, books: [buildEpub({ title: 'Names', chapters })] });
  const requests = watchVoice(app);
  await playBook(app, 'Names');
  const [asPrinted, asRespelled] = requests.splice(0).slice(-2);
  await press('Read along');

  fireEvent(await screen.findByText('Siobhan'), 'longPress');
  fireEvent.changeText(await screen.findByLabelText('Say it as'), 'Shivawn');
  await press('Save');
  await positionWhenShown(app, 'Siobhan');

  expect(asRespelled).not.toEqual(asPrinted);
  expect(requests).toEqual([asRespelled]);
  expect(await screen.findByTestId('spoken-word')).toHaveTextContent('Siobhan');
});
