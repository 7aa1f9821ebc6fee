import { createStore } from 'zustand/vanilla';
import { createMemoryReminders } from '../../dev/standIns/memoryReminders';
import { startTrialReminder } from '../../src/outreach/trialReminder';
import { createSettingsStore } from '../../src/stores/settings';
import { DAY_MS } from '../../src/utils/time';

const settle = () => new Promise(setImmediate);

async function askDuringTrial({ daysLeft }) {
  const reminders = createMemoryReminders();
  const plan = createStore(() => ({
    entitlement: { isTrial: true, expiresAt: daysLeft * DAY_MS },
  }));
  const settings = createSettingsStore();
  const reminder = startTrialReminder({
    reminders,
    plan,
    settings,
    clock: { now: () => 0 },
  });
  await reminder.turnOn();
  return { reminders, plan, settings, reminder };
}

test('the reminder falls three days before the trial ends', async () => {
  const { reminders } = await askDuringTrial({ daysLeft: 30 });

  expect(reminders.scheduled.at).toBe(27 * DAY_MS);
});

test('a reminder whose day has gone by is not shown late', async () => {
  const { reminders } = await askDuringTrial({ daysLeft: 2 });

  expect(reminders.scheduled).toBeNull();
});

test('turning it off cancels it', async () => {
  const { reminders, reminder } = await askDuringTrial({ daysLeft: 30 });

  reminder.turnOff();
  await settle();

  expect(reminders.scheduled).toBeNull();
});

test('a trial that ends early takes its reminder with it', async () => {
  const { reminders, plan } = await askDuringTrial({ daysLeft: 30 });

  plan.setState({ entitlement: { isTrial: false, expiresAt: 365 * DAY_MS } });
  await settle();

  expect(reminders.scheduled).toBeNull();
});

test('the box is unticked when the trial ends', async () => {
  const { plan, settings } = await askDuringTrial({ daysLeft: 30 });

  plan.setState({ entitlement: { isTrial: false, expiresAt: 60 * DAY_MS } });

  expect(settings.getState().trialReminder).toBe(false);
});
