import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createApp } from '../../App';
import { saveUsage } from '../../src/db/usage';
import { startServices } from '../../src/services/services';
import { HOUR_MS } from '../../src/utils/time';
import { incomingFile, SHORT_NOVEL, shortNovel } from './epubs';
import { createTestPhone } from './testPhone';

export const BOOK_TITLES = [SHORT_NOVEL.title, 'Second Book', 'Third Book', 'Fourth Book'];

let launchedPhones = [];

// A test that expects a report takes it out of `phone.reportedErrors`.
afterEach(() => {
  const reported = launchedPhones.flatMap((phone) => phone.reportedErrors);
  launchedPhones = [];
  expect(reported).toEqual([]);
});

/** Waits for a control with this name to appear, and presses it. */
export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

/** Leaves the phone as an earlier run of the app would have. */
async function prepare(phone, options) {
  const { plan = 'free', books = 0, voices = [], settings = {}, usage = {} } = options;
  const services = await startServices(phone.newDevice());
  services.settings.setState({ welcomed: true, activeVoiceId: voices[0] ?? null, ...settings });
  if (plan !== 'free') {
    expect(await services.plan.purchase(plan === 'trial' ? 'trial' : 'monthly')).toBe('entitled');
  }

  const epubs = Array.isArray(books)
    ? books
    : BOOK_TITLES.slice(0, books).map((title) => shortNovel({ title }));
  for (const epub of epubs) {
    expect(await services.library.add(await incomingFile(epub))).toMatchObject({ kind: 'added' });
    await phone.advance(1000);
  }
  for (const voiceId of voices) expect(await services.voices.download(voiceId)).toBe('ready');
  await saveUsage(phone.sqlite, { ...services.plan.store.getState().usage, ...usage });
  await services.plan.markCelebrated((usage.totalListenedMs ?? 0) / HOUR_MS);

  if (plan === 'lapsed') phone.billing.lapse();
  await services.plan.verify();
}

/**
 * Starts the whole app on a test phone, and waits for its first screen.
 *
 * `firstRun`: a fresh install. `books`: a count, or EPUBs. `voices`: ids, the first one active.
 * `plan`: 'free', 'trial', 'premium', or 'lapsed' once the books and voices are in.
 * `settings` and `usage`: what differs from the defaults. `device`: parts to hand in instead.
 */
export async function launchApp(options = {}) {
  const phone = await createTestPhone();
  launchedPhones.push(phone);
  if (!options.firstRun) await prepare(phone, options);

  function launch() {
    const App = createApp({ ...phone.newDevice(), restartApp, ...options.device });
    render(<App />);
  }

  async function restartApp() {
    screen.unmount();
    launch();
  }

  const firstScreen = () => screen.findAllByRole('heading');
  launch();
  await firstScreen();

  return {
    phone,
    /** Lets simulated time pass. */
    advance: (ms) => act(() => phone.advance(ms)),
    async importBook(content, fileName) {
      phone.fileToPick = await incomingFile(content, fileName);
      await press('Add a book');
    },
    /** Ends the subscription in the store, and waits until the app knows. */
    async lapse() {
      phone.billing.lapse();
      await waitFor(() =>
        expect(phone.storage.items.get('entitlement')).toContain('"isPremium":false'),
      );
    },
    /** Kills the app and launches it again. */
    async restart() {
      await restartApp();
      await firstScreen();
    },
  };
}
