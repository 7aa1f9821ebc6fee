import { TimedOutError } from '../../src/api/errors';
import { startEmailSync } from '../../src/outreach/emailSync';
import { createSettingsStore } from '../../src/stores/settings';
import { memoryStorage } from '../support/memoryStorage';

const CHOICE = { email: 'ada@example.com', trialReminder: false, newsletter: true };

function newPhone() {
  const settings = createSettingsStore();
  const storage = memoryStorage();

  async function call(request) {
    phone.requests.push(request);
    if (phone.isCutOff) throw new TimedOutError();
  }

  const phone = {
    requests: [],
    isCutOff: false,
    launch() {
      const api = { saveEmail: call, deleteEmail: () => call('delete') };
      phone.sync = startEmailSync({ api, settings, storage });
      return phone.sync.catchUp();
    },
    choose(choice) {
      settings.setState(choice);
      return new Promise(setImmediate);
    },
  };
  phone.launch();
  return phone;
}

test('an address with no box ticked never leaves the phone', async () => {
  const phone = newPhone();

  await phone.choose({ email: CHOICE.email });

  expect(phone.requests).toEqual([]);
});

test('a choice that the backend has is not sent again', async () => {
  const phone = newPhone();
  await phone.choose(CHOICE);

  await phone.launch();

  expect(phone.requests).toEqual([CHOICE]);
});

test('a choice that did not get through is shown as waiting', async () => {
  const phone = newPhone();
  phone.isCutOff = true;

  await phone.choose(CHOICE);

  expect(phone.sync.store.getState().isBehind).toBe(true);
});

test.each([
  ['choice', { trialReminder: true }, { ...CHOICE, trialReminder: true }],
  ['deletion', { email: null }, 'delete'],
])('a %s that did not get through is sent again after a restart', async (_, change, request) => {
  const phone = newPhone();
  await phone.choose(CHOICE);
  phone.isCutOff = true;
  await phone.choose(change);

  phone.isCutOff = false;
  await phone.launch();

  expect(phone.requests).toEqual([CHOICE, request, request]);
});

test('opting out deletes an address whose saving may or may not have arrived', async () => {
  const phone = newPhone();
  phone.isCutOff = true;
  await phone.choose(CHOICE);

  phone.isCutOff = false;
  await phone.choose({ email: null });

  expect(phone.requests.at(-1)).toBe('delete');
});
