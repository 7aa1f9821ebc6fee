import { act, screen } from '@testing-library/react-native';
import { DiskFullError } from '../../src/utils/errors';
import { findProfile } from '../../src/voices/findProfile';
import { launchApp, press } from '../support/launchApp';
import { startScriptedBackend } from './scriptedBackend';

const THREE_VOICES = ['piper-ljspeech', 'piper-john', 'kokoro-af-heart'];
const TWO_HOURS = { totalListenedMs: 7_200_000 };

async function openPicker(options = {}) {
  const app = await launchApp({ ...options, settings: { welcomed: false } });
  await press('Continue');
  await press('Continue');
  await press('Choose a voice');
  return app;
}

const findVoice = (name) => screen.findByRole('radio', { name });
const offerOf = (voiceId) => ({ ...findProfile(voiceId), url: '', files: [] });

test('the first voice downloaded is the one in use', async () => {
  await openPicker();

  await press('Download Linda');

  expect(await findVoice(/^Linda.*In use$/)).toBeChecked();
});

test('downloading a second voice does not switch to it', async () => {
  await openPicker({ voices: ['piper-ljspeech'] });

  await press('Download John');

  expect(await findVoice(/^John.*Ready/)).not.toBeChecked();
});

test('a preview plays offline, with nothing downloaded', async () => {
  const app = await openPicker();
  act(() => app.phone.online.set(false));

  await press('Preview Linda');
  await app.advance(500);

  expect(app.phone.sounds.at(-1).uri).toBe('bundled:piper-ljspeech');
});

test('offline, the picker says that downloads need a connection', async () => {
  const app = await openPicker();

  act(() => app.phone.online.set(false));

  expect(await screen.findByText(/^Connect to download voices/)).toBeVisible();
});

test('a download that failed can be called off', async () => {
  const app = await openPicker();
  jest.spyOn(app.phone.files, 'download').mockRejectedValue(new DiskFullError());
  await press('Download Linda');
  await screen.findByText(/needs more free space/);

  await press('Cancel downloading Linda');

  expect(screen.queryByText(/needs more free space/)).toBeNull();
});

test("the language filter leaves only that language's voices", async () => {
  const offered = [offerOf('piper-ljspeech'), offerOf('kitten-priya')];
  const backendUrl = await startScriptedBackend({ '/voices': () => offered });
  await openPicker({ device: { backendUrl } });

  await press('Hindi');

  expect(await screen.findByRole('radio')).toHaveAccessibleName(/^Priya/);
});

test('a reward voice says how much listening is still to do', async () => {
  await openPicker({ usage: { totalListenedMs: 3_600_000 } });

  expect(await findVoice(/^Michael.*Unlock by listening 1 more hour$/)).toBeVisible();
});

test('a premium voice leads to the paywall', async () => {
  await openPicker();

  await press(/^Nicole/, 'radio');

  expect(await screen.findByRole('button', { name: /^Restore/ })).toBeVisible();
});

test('a fourth voice can take the place of one of the three', async () => {
  await openPicker({ voices: THREE_VOICES, usage: TWO_HOURS });
  await press('Download Michael');

  await press(/^Swap out John/);

  expect(await findVoice(/^Michael.*Ready/)).toBeVisible();
  expect(await findVoice(/^John.*Not downloaded/)).toBeVisible();
});

test('a voice is removed only after asking', async () => {
  await openPicker({ voices: ['piper-ljspeech'] });

  await press('Remove Linda');
  await press('Remove voice');

  expect(await findVoice(/^Linda.*Not downloaded/)).toBeVisible();
});

test('offline, a swap takes no voice away', async () => {
  const app = await openPicker({ voices: THREE_VOICES, usage: TWO_HOURS });
  await press('Download Michael');
  act(() => app.phone.online.set(false));

  await press(/^Swap out John/);

  expect(await screen.findByText(/^You're offline/)).toBeVisible();
  expect(await findVoice(/^John.*Ready/)).toBeVisible();
});

test('of two voices chosen while they download, the later one reads', async () => {
  const app = await openPicker();
  const { download } = app.phone.files;
  let openLine;
  const line = new Promise((resolve) => (openLine = resolve));
  app.phone.files.download = (request) => line.then(() => download(request));

  await press(/^Linda/, 'radio');
  await press(/^John/, 'radio');
  openLine();

  expect(await screen.findByRole('button', { name: 'Continue with John' })).toBeVisible();
});

test('an empty picker fills by itself once the backend has a voice', async () => {
  const offered = [];
  const backendUrl = await startScriptedBackend({ '/voices': () => offered });
  await openPicker({ device: { backendUrl } });
  await screen.findByText('The voices are on their way');

  offered.push(offerOf('piper-ljspeech'));

  expect(await findVoice(/^Linda/)).toBeVisible();
});
