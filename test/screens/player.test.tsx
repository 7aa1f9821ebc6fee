import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { launchApp, press } from '../support/launchApp';
import { bookOf, play, READY } from './playerSetUp';

async function playFrenchInEnglishVoice() {
  const html = `<p>${'Le phare se dressait au bout de la route, et personne ne venait jamais le voir. '.repeat(8)}</p>`;
  const app = await launchApp({ ...READY, books: bookOf(html) });
  await press(/^The Lantern Keeper/);

  await press('Play');
  await app.advance(500);
  return app;
}

test('asks before a voice reads a book in another language', async () => {
  const app = await playFrenchInEnglishVoice();

  expect(await screen.findByText('This book is in French')).toBeVisible();
  expect(app.phone.sounds).toEqual([]);
});

test('lets a voice read another language when the listener insists', async () => {
  const app = await playFrenchInEnglishVoice();

  await press('Use Linda anyway');
  await app.advance(500);

  expect(app.phone.sounds).not.toEqual([]);
});

test('announces a problem once', async () => {
  const app = await launchApp({ books: 1 });
  await press(/^The Lantern Keeper/);
  AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();

  await press('Play');
  await app.advance(2000);

  expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual([
    ['Paused. This book needs a voice', { queue: true }],
  ]);
});

test('offers the way back after a stray jump', async () => {
  const app = await play();
  await app.advance(6000);
  await press('Next chapter');
  await screen.findByRole('heading', { name: 'The Storm' });

  await press('Go back to where you were');

  expect(await screen.findByRole('heading', { name: 'The Harbor' })).toBeVisible();
});

test('offers a finished book again from its start', async () => {
  const app = await play({ settings: { speed: 3 } });
  await app.advance(30_000);

  await press('Listen again');

  expect(await screen.findByRole('heading', { name: 'The Harbor' })).toBeVisible();
});

test('resumes from the mini player after a restart', async () => {
  const app = await play();
  await press('Pause');
  await app.restart();

  await press('Play The Lantern Keeper');
  await app.advance(500);

  expect(app.phone.soundCount()).toBe(1);
});
