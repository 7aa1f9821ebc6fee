import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createCondition } from '../../src/utils/condition';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/utils/time';
import { shortNovel } from '../support/epubs';
import { BOOK_TITLES, launchApp, press } from '../support/launchApp';
import { playBook } from '../support/listening';

const TRIAL = 'Start your free month';
const REMINDER = 'Remind me before my trial ends';
const NEWSLETTER = 'Send me the newsletter';

const savedSettings = (app) => JSON.parse(app.phone.storage.items.get('settings'));

async function storedTitles(app) {
  const books = await app.phone.sqlite.all('SELECT title FROM books ORDER BY addedAt');
  return books.map((book) => book.title);
}

async function openPaywall() {
  await press('Settings', 'tab');
  await press(/^Free plan/);
}

async function typeAddress(address) {
  fireEvent.changeText(await screen.findByLabelText('E-mail address (optional)'), address);
}

test('check 3: a fourth book on the free plan opens the paywall, and is not added', async () => {
  const app = await launchApp({ books: 3 });

  await app.importBook(shortNovel({ title: 'Fourth Book' }));

  expect(await screen.findByText('Room for every book')).toBeVisible();
  expect(await screen.findByText(TRIAL)).toBeVisible();
  expect(await storedTitles(app)).toEqual(BOOK_TITLES.slice(0, 3));
});

test('a trial makes room for a fourth book', async () => {
  const app = await launchApp({ books: 3 });
  await press('Add a book');
  await press(TRIAL);
  await press('Continue');

  await app.importBook(shortNovel({ title: 'Fourth Book' }));

  expect(await screen.findByRole('button', { name: /^Fourth Book.*Not started$/ })).toBeVisible();
});

test('a lapse keeps every book, and makes the fourth read-only', async () => {
  const app = await launchApp({ plan: 'trial', books: 4 });

  await app.lapse();

  expect(await screen.findByRole('button', { name: /^Fourth Book.*Read-only$/ })).toBeVisible();
  expect(await storedTitles(app)).toEqual(BOOK_TITLES);
});

describe('restoring a plan that had lapsed', () => {
  async function restore(options) {
    const app = await launchApp({ ...options, plan: 'lapsed' });
    await openPaywall();
    act(() => app.phone.billing.subscribeElsewhere());
    await press('Restore purchases');
    await press('Continue');
    return app;
  }

  test('unlocks the premium voices', async () => {
    await restore();

    await press(/^Voices/);

    expect(await screen.findByRole('radio', { name: /^Nicole.*Not downloaded/ })).toBeVisible();
  });

  test('lets the fourth book play', async () => {
    const app = await restore({ books: 4, voices: ['piper-ljspeech'] });
    await press('Library', 'tab');

    await playBook(app, 'Fourth Book');

    expect(app.phone.soundCount()).toBe(1);
  });
});

test('a premium voice falls silent when the plan lapses', async () => {
  const app = await launchApp({ plan: 'premium', books: 1, voices: ['kokoro-af-nicole'] });
  await playBook(app);
  expect(app.phone.soundCount()).toBe(1);

  await app.lapse();
  await app.advance(500);

  expect(app.phone.soundCount()).toBe(0);
});

test('a purchase that the app never heard of completes at the next launch', async () => {
  const app = await launchApp();
  app.phone.killApp();
  app.phone.billing.subscribe();

  await app.restart();
  await press('Settings', 'tab');

  expect(await screen.findByText('Your plan is paid until 14 February 2030.')).toBeVisible();
});

describe('the paywall', () => {
  test('offers no second free month', async () => {
    await launchApp({ plan: 'lapsed' });

    await openPaywall();

    expect(await screen.findByText('Subscribe for $4.99 a month')).toBeVisible();
    expect(screen.queryByText(/month free|free month/)).toBeNull();
  });

  test('buys the plan that was chosen', async () => {
    const app = await launchApp();
    await openPaywall();

    await press('Yearly, $39.99 a year, Save 33%', 'radio');
    await press('Subscribe for $39.99 a year');

    await screen.findByRole('heading', { name: 'Premium is yours' });
    expect(app.phone.billing.account.getState().purchase.planId).toBe('yearly');
  });

  test.each([
    ['refuse', /turned the purchase down/],
    ['time out', /took too long/],
    ['stay pending', /waiting for approval/],
  ])('explains a store told to %s', async (answer, message) => {
    const app = await launchApp();
    await openPaywall();
    await screen.findByText(TRIAL);
    app.phone.billing.answerWith(answer);

    await press(TRIAL);

    expect(await screen.findByText(message)).toBeVisible();
  });

  test('shows its prices once the phone is back online', async () => {
    const app = await launchApp();
    act(() => app.phone.online.set(false));
    await openPaywall();
    await screen.findByText(/^Connect to see the plans/);

    act(() => app.phone.online.set(true));

    expect(await screen.findByText(TRIAL)).toBeVisible();
  });

  test('opens with both boxes unticked', async () => {
    await launchApp();

    await openPaywall();
    await screen.findByText(TRIAL);

    expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(2);
  });

  test('starts a trial without asking for any permission', async () => {
    const app = await launchApp();
    await openPaywall();

    await press(TRIAL);
    await screen.findByText('Continue');

    expect(app.phone.reminders.wasAsked).toBe(false);
  });

  test('schedules a reminder that was asked for before the trial began', async () => {
    const app = await launchApp();
    await openPaywall();

    await press(REMINDER, 'checkbox');
    await press(TRIAL);

    const at = app.phone.clock.now() + 27 * DAY_MS;
    await waitFor(() => expect(app.phone.reminders.scheduled).toMatchObject({ at }));
  });

  test('saves a typed address when it is closed', async () => {
    const app = await launchApp();
    await openPaywall();
    await press(NEWSLETTER, 'checkbox');
    await typeAddress(' Ada@Example.com ');

    await press('Close');

    expect(await screen.findByRole('heading', { name: 'Settings' })).toBeVisible();
    expect(savedSettings(app)).toMatchObject({
      email: 'ada@example.com',
      newsletter: true,
      trialReminder: false,
    });
  });

  test('asks before it drops an address that cannot be saved', async () => {
    await launchApp();
    await openPaywall();
    await typeAddress('ada@example');

    await press('Close');
    await press('Leave without it');

    expect(await screen.findByRole('heading', { name: 'Settings' })).toBeVisible();
  });
});

describe('settings', () => {
  test("shows what is left of today's allowances", async () => {
    await launchApp({ usage: { readAlongMs: 7.5 * MINUTE_MS, turboMs: 15 * MINUTE_MS } });

    await press('Settings', 'tab');

    expect(await screen.findByText('13 min left today')).toBeVisible();
    expect(await screen.findByText('Back at midnight')).toBeVisible();
  });

  test('says "Connect to verify" from the fifth day offline', async () => {
    const app = await launchApp({ plan: 'premium', device: { online: createCondition(false) } });
    app.phone.clock.moveBy(5 * DAY_MS);

    await app.restart();
    await press('Settings', 'tab');

    expect(await screen.findByText(/^Connect to verify.*2 more days/)).toBeVisible();
  });
});

describe('a voice earned on a locked phone', () => {
  async function earnWhileLocked() {
    const usage = { totalListenedMs: 2 * HOUR_MS - 1000 };
    const app = await launchApp({ books: 1, voices: ['piper-ljspeech'], usage });
    await playBook(app);
    act(() => app.phone.lock());
    await app.advance(7000);
    act(() => app.phone.unlock());
    return app;
  }

  test('is celebrated at the next look, even after a restart', async () => {
    const app = await earnWhileLocked();

    await app.restart();

    expect(await screen.findByText('Meet Michael')).toBeVisible();
  });

  test('is celebrated only once', async () => {
    const app = await earnWhileLocked();
    await press('See your voices');

    await app.restart();

    expect(screen.queryByText('Meet Michael')).toBeNull();
  });
});
