import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { DiskFullError } from '../../src/utils/errors';
import { launchApp, press } from '../support/launchApp';
import { QUICK_TOKEN_IDS, quickOutputs } from '../support/quickVoice';
import { bookOf, play, READY } from './playerSetUp';

async function playFrenchInEnglishVoice() {
  const html = `<p>${'Le phare se dressait au bout de la route, et personne ne venait jamais le voir. '.repeat(8)}</p>`;
  const app = await launchApp({ ...READY, books: bookOf(html) });
  await press(/^The Lantern Keeper/);

  await press('Play');
  await app.advance(500);
  return app;
}

test('a book in another language than the voice waits for an answer', async () => {
  const app = await playFrenchInEnglishVoice();

  expect(await screen.findByText('This book is in French')).toBeVisible();
  expect(app.phone.sounds).toEqual([]);
});

test('a voice reads another language when the listener insists', async () => {
  const app = await playFrenchInEnglishVoice();

  await press('Use Linda anyway');
  await app.advance(500);

  expect(app.phone.sounds).not.toEqual([]);
});

test('a problem is announced once', async () => {
  const app = await launchApp({ books: 1 });
  await press(/^The Lantern Keeper/);
  AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();

  await press('Play');
  await app.advance(2000);

  expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual([
    ['Paused. This book needs a voice', { queue: true }],
  ]);
});

describe('at a sentence that the voice cannot say', () => {
  const UNSAYABLE = 'It was a treasure.';
  let app;

  /** Fails on the middle sound of "treasure". */
  async function run(inputs) {
    const tokenIds = Array.from(inputs.input.data, Number);
    if (tokenIds.includes(QUICK_TOKEN_IDS['ʒ'])) throw new Error('No such sound');
    return quickOutputs(inputs);
  }

  beforeEach(async () => {
    const onnx = { load: async () => ({ run, release: async () => {} }) };
    app = await play({
      books: bookOf(`<p>She came. ${UNSAYABLE} She left.</p>`),
      device: { onnx },
    });
    await app.advance(5000);
  });

  test('the prompt quotes it', async () => {
    expect(await screen.findByText(UNSAYABLE)).toBeVisible();
  });

  test('skipping it lets the book go on', async () => {
    await press('Skip this sentence');
    await app.advance(200);

    expect(app.phone.soundCount()).toBe(1);
  });
});

test('a reward voice that has locked again says how to earn it', async () => {
  await play({ plan: 'lapsed', voices: ['kokoro-am-michael'] });

  expect(await screen.findByText(/yours after \d+ hours of listening/)).toBeVisible();
});

test('a read-only book opens as text', async () => {
  await launchApp({ ...READY, plan: 'lapsed', books: 4 });
  await press(/^Fourth Book/);

  await press('Read the text');

  expect(await screen.findByText('kettle')).toBeVisible();
});

test('Book Detail leads back to the book that is playing', async () => {
  await play();
  await press('Close');

  await press('Open the player');

  expect(await screen.findByRole('button', { name: 'Pause' })).toBeVisible();
});

describe('preparing a short book ahead', () => {
  let app;

  beforeEach(async () => {
    app = await launchApp(READY);
    await press(/^The Lantern Keeper/);
    await press('Prepare ahead');
    await screen.findByText('The whole book');
  });

  test('does not offer the next few hours', () => {
    expect(screen.queryByText('The next few hours')).toBeNull();
  });

  test('offers to free some space when the phone fills up', async () => {
    jest.spyOn(app.phone.files, 'write').mockRejectedValue(new DiskFullError());

    await press(/^The whole book/);
    await app.advance(1000);

    expect(await screen.findByRole('button', { name: 'Manage saved audio' })).toBeVisible();
  });
});

test('a stray jump can be undone', async () => {
  const app = await play();
  await app.advance(6000);
  await press('Next chapter');
  await screen.findByRole('heading', { name: 'The Storm' });

  await press('Go back to where you were');

  expect(await screen.findByRole('heading', { name: 'The Harbor' })).toBeVisible();
});

test('a finished book can be heard again from its start', async () => {
  const app = await play({ settings: { speed: 3 } });
  await app.advance(30_000);

  await press('Listen again');

  expect(await screen.findByRole('heading', { name: 'The Harbor' })).toBeVisible();
});

test('the mini player resumes the book after a restart', async () => {
  const app = await play();
  await press('Pause');
  await app.restart();

  await press('Play The Lantern Keeper');
  await app.advance(500);

  expect(app.phone.soundCount()).toBe(1);
});
