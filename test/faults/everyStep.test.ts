import { MIGRATIONS } from '../../src/db/migrations';
import { DiskFullError } from '../../src/utils/errors';
import { JOHN, startVoiceBackend } from '../voices/voiceBackend';
import { OTHER_SPARE_PARTS } from './faultyPhone';
import {
  addBook,
  createUsedPhone,
  expectBooksKept,
  expectFilesToMatchRows,
  idOf,
  playOn,
} from './usedPhone';

const WORK = {
  'an import': { act: (app) => addBook(app, 'New') },
  'a voice download': {
    act: (app) => app.voices.download(JOHN),
    afterReopening: (app) => app.voices.catchUp(),
  },
  'a render': { act: (app) => app.player.prepareAhead.start(idOf(app, 'Current'), 'book') },
  'a render that replaces a clip': {
    act: (app) => app.player.respellings.save({ word: 'Nora', sayAs: 'Norah' }),
  },
  'a compression': { hasEncoder: true },
  'a delete': { act: (app) => app.library.remove(idOf(app, 'Spare')), kept: ['Current'] },
};

/** Does the work again and again, with the fault one step later each time, until it is too late. */
async function atEveryStep({ before, act, hasEncoder }, strike, check) {
  const backend = await startVoiceBackend();
  for (let stepsBefore = 0; ; stepsBefore++) {
    const phone = Object.assign(await createUsedPhone(backend), { hasEncoder });
    await before?.(phone);
    const steps = [];
    phone.beforeStep = (name) => {
      if (!OTHER_SPARE_PARTS.test(name) && steps.push(name) === stepsBefore + 1) strike(phone);
    };
    const [{ reason: failure }] = await Promise.allSettled([phone.launch().then(act)]);
    await phone.advance(0);
    if (steps.length <= stepsBefore) return expect(failure).toBeUndefined();

    await check(phone, failure).catch((error) => {
      error.message = `At step ${stepsBefore + 1}, "${steps[stepsBefore]}": ${error.message}`;
      throw error;
    });
  }
}

const kill = (phone) => phone.killApp();
const fillDisk = (phone) => (phone.isDiskFull = () => true);
const freeDisk = (phone) => (phone.isDiskFull = () => false);

function fillDiskWithAudio(phone) {
  const { contents } = phone.files;
  const clips = [...contents.keys()].filter((path) => path.startsWith('cache/clips'));
  phone.isDiskFull = () => clips.some((path) => contents.has(path));
}

async function expectFullRecovery(phone, { kept, afterReopening } = {}) {
  const app = await phone.launch();
  await afterReopening?.(app);

  await expectBooksKept(app, kept);
  expect(await playOn(phone, app)).toEqual({ kind: 'finished' });
  await expectFilesToMatchRows(phone);
  expect(phone.reportedErrors).toEqual([]);
}

describe.each(Object.entries(WORK))('at any step of %s', (_, work) => {
  test('a kill loses nothing and leaves no stray file', () =>
    atEveryStep(work, kill, (phone) => expectFullRecovery(phone, work)));

  test('a full disk loses nothing, and the app reopens while it is still full', () =>
    atEveryStep(work, fillDisk, async (phone, failure) => {
      const app = await phone.launch();
      await expectBooksKept(app, work.kept);

      freeDisk(phone);
      if (failure) await work.act(app);
      await expectFullRecovery(phone, work);
    }));
});

async function expectRecoveryOnceThereIsRoom(phone, failure) {
  if (failure) expect(failure).toBeInstanceOf(DiskFullError);
  freeDisk(phone);
  await expectFullRecovery(phone);
}

test('a kill at any step of refilling an erased database loses nothing', () => {
  // A second book would only take the same steps again.
  async function eraseWithOneBook(phone) {
    const app = await phone.launch();
    await app.library.remove(idOf(app, 'Spare'));
    await phone.advance(0);
    await phone.sqlite.erase();
  }

  return atEveryStep({ before: eraseWithOneBook }, kill, (phone) =>
    expectFullRecovery(phone, { kept: ['Current'] }),
  );
});

describe('at any step of a migration', () => {
  beforeAll(() => {
    MIGRATIONS.push('ALTER TABLE progress ADD note TEXT', 'ALTER TABLE books ADD note TEXT');
  });
  afterAll(() => {
    MIGRATIONS.splice(-2);
  });

  test('a kill loses nothing', () => atEveryStep({}, kill, (phone) => expectFullRecovery(phone)));

  test('a disk that is full of saved audio does not keep the app from opening', () =>
    atEveryStep({}, fillDiskWithAudio, async (phone, failure) => {
      expect(failure).toBeUndefined();
      await expectRecoveryOnceThereIsRoom(phone);
    }));

  test('a disk that stays full only puts it off', () =>
    atEveryStep({}, fillDisk, expectRecoveryOnceThereIsRoom));
});
