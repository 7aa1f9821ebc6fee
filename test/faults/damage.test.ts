import { DiskFullError } from '../../src/utils/errors';
import { JOHN, LINDA, startVoiceBackend } from '../voices/voiceBackend';
import { OTHER_SPARE_PARTS } from './faultyPhone';
import {
  createUsedPhone,
  expectBooksKept,
  expectFilesToMatchRows,
  idOf,
  playOn,
} from './usedPhone';

const FINISHED = { kind: 'finished' };

let backend;
let phone;

beforeEach(async () => {
  backend = await startVoiceBackend();
  phone = await createUsedPhone(backend);
});

afterEach(() => {
  phone.killApp();
  expect(phone.reportedErrors).toEqual([]);
});

function spoilFiles(isMeant, spoil) {
  const { contents } = phone.files;
  for (const [path, bytes] of contents) if (isMeant(path)) contents.set(path, spoil(bytes));
}

const FILE_DAMAGE = [
  ['is empty', () => new Uint8Array()],
  ['is cut short', (bytes) => bytes.slice(0, bytes.length / 2)],
  ['is all zeros', (bytes) => new Uint8Array(bytes.length)],
];

test.each(FILE_DAMAGE)('a clip that %s is made again', async (_, spoil) => {
  spoilFiles((path) => path.endsWith('.wav'), spoil);

  expect(await playOn(phone, await phone.launch())).toEqual(FINISHED);
  await expectFilesToMatchRows(phone);
});

describe.each(['model', 'config', 'pack'])('a voice whose %s', (role) => {
  test.each(FILE_DAMAGE)('%s is unavailable until it is downloaded again', async (_, spoil) => {
    const { paths } = await (await phone.launch()).voices.locate(LINDA);
    spoilFiles((path) => path === paths[role], spoil);
    await phone.files.remove('cache');
    const app = await phone.launch();
    expect(await playOn(phone, app)).toEqual({ kind: 'paused', problem: 'voiceUnavailable' });

    await app.voices.download(LINDA);

    expect(await playOn(phone, app)).toEqual(FINISHED);
  });
});

const STORED_KEYS = [
  'celebratedHours',
  'emailOnBackend',
  'entitlement',
  'installId',
  'publishedVoices',
  'settings',
  'spareCopy.books',
];

test('the values damaged below are all that the app stores', () => {
  const keys = [...phone.items.keys()].filter((key) => !OTHER_SPARE_PARTS.test(key));

  expect(keys.sort()).toEqual(STORED_KEYS);
});

describe.each([
  ['empty', () => ''],
  ['cut short', (text) => text.slice(0, text.length / 2)],
  ['all zeros', (text) => '\0'.repeat(text.length)],
  ['of another shape', () => '[{"speed":"fast"}]'],
])('with a stored value %s', (_, spoil) => {
  function launchAfterSpoiling(key) {
    phone.items.set(key, spoil(phone.items.get(key)));
    phone.billing.subscribe();
    phone.isOnline = true;
    return phone.launch();
  }

  test.each(STORED_KEYS)('in %s, the book plays on from its place', async (key) => {
    const app = await launchAfterSpoiling(key);

    await expectBooksKept(app);
    expect(await playOn(phone, app)).toEqual(FINISHED);
  });

  test.each(['entitlement', 'installId'])('in %s, premium is verified again', async (key) => {
    const { plan } = await launchAfterSpoiling(key);

    expect(await plan.verify()).toBe('entitled');
  });
});

describe('with the backend stopped', () => {
  beforeEach(() => {
    backend.stop();
    phone.isOnline = true;
  });

  test('the app opens with every book and place', async () => {
    await expectBooksKept(await phone.launch());
  });

  test('new audio is made', async () => {
    await phone.files.remove('cache');

    expect(await playOn(phone, await phone.launch())).toEqual(FINISHED);
  });

  test('premium holds', async () => {
    const { plan } = await phone.launch();

    expect(await plan.verify()).toBe('unverified');
    expect(plan.store.getState().isPremium).toBe(true);
  });

  test('a voice download fails and leaves nothing', async () => {
    const { voices } = await phone.launch();

    expect(await voices.download(JOHN)).toBe('interrupted');
    await expectFilesToMatchRows(phone);
  });
});

test('a full disk is named as the cause when SQLite blames only its input and output', async () => {
  jest.spyOn(phone.sqlite, 'all').mockRejectedValue(new Error('disk I/O error'));
  phone.files.capacityBytes = 0;

  await expect(phone.launch()).rejects.toThrow(DiskFullError);
});

test('a plan that cannot be saved on a full disk is not reported as a crash', async () => {
  phone.isOnline = true;
  const { plan } = await phone.launch();
  phone.isDiskFull = () => true;

  await plan.verify();

  expect(phone.reportedErrors).toEqual([]);
});

describe('on a disk too full for the database to write, room is made by', () => {
  function fillDisk() {
    const { contents } = phone.files;
    const fileCount = contents.size;
    phone.isDiskFull = () => contents.size >= fileCount;
  }

  test('deleting a book that has no audio', async () => {
    const app = await phone.launch();
    await app.player.cache.clear();
    fillDisk();

    await app.library.remove(idOf(app, 'Spare'));

    expect(idOf(app, 'Spare')).toBeUndefined();
  });

  test('removing a voice', async () => {
    const { voices } = await phone.launch();
    fillDisk();

    await voices.remove(LINDA);

    expect(await phone.files.list('documents/voices')).toEqual([]);
  });

  test('clearing the cache that preparing ahead has filled', async () => {
    const app = await phone.launch();
    await app.player.prepareAhead.start(idOf(app, 'Current'), 'book');
    fillDisk();
    await phone.advance(0);
    expect(app.player.store.getState().preparation.status.problem).toBe('diskFull');

    await app.player.cache.clear();

    expect(await phone.files.list('cache/clips')).toEqual([]);
  });
});
