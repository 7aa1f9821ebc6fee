import { ImportError } from '../../src/books/importError';
import { DamagedDatabaseError, DiskFullError } from '../../src/utils/errors';
import { blankTable, garbleHeader } from '../support/databaseDamage';
import { buildEpub, ONE_PIXEL_PNG } from '../support/epubs';
import { LINDA, startVoiceBackend } from '../voices/voiceBackend';
import { createFaultyPhone } from './faultyPhone';
import {
  createUsedPhone,
  expectBooksKept,
  expectFilesToMatchRows,
  idOf,
  PLACE,
  playOn,
} from './usedPhone';

let backend;
let phone;

beforeEach(async () => {
  backend = await startVoiceBackend();
  phone = await createUsedPhone(backend);
});

afterEach(() => {
  phone.killApp();
  const isOfDamage = (error) => error instanceof DamagedDatabaseError;
  expect(phone.reportedErrors.filter((error) => !isOfDamage(error))).toEqual([]);
});

const booksOf = ({ library }) => library.store.getState().books;

async function expectAllWell(app) {
  await expectBooksKept(app);
  expect(await playOn(phone, app)).toEqual({ kind: 'finished' });
  await expectFilesToMatchRows(phone);
}

/** The listener leaves the app, and comes back to a database that cannot be read at all. */
async function repairAfterLeaving() {
  phone.lock();
  await phone.advance(0);
  garbleHeader(phone.sqlite);
  phone.unlock();
  return phone.repair();
}

describe.each([
  ['has a garbled header', garbleHeader],
  ['is cut short', (sqlite) => sqlite.rewriteFile((bytes) => bytes.slice(0, bytes.length / 2))],
  ['is all zeros', (sqlite) => sqlite.rewriteFile((bytes) => bytes.fill(0))],
  ['has lost a page of its books', (sqlite) => blankTable(sqlite, 'books')],
  ['has lost a page of its text', (sqlite) => blankTable(sqlite, 'segments')],
  ['has lost a page of its places', (sqlite) => blankTable(sqlite, 'progress')],
])('a database that %s', (_, damage) => {
  beforeEach(() => damage(phone.sqlite));

  test('brings the offer of a repair at launch', async () => {
    await Promise.allSettled([phone.launch()]);

    expect(phone.isRepairOffered).toBe(true);
  });

  test('is repaired with every book, place and voice', async () => {
    await Promise.allSettled([phone.launch()]);

    await expectAllWell(await phone.repair());
  });
});

test('a database that comes back empty is refilled before any file is swept', async () => {
  await phone.sqlite.erase();

  await expectAllWell(await phone.launch());
});

test('a book whose rows went with a damaged log comes back, and is not swept', async () => {
  await phone.sqlite.exec(`PRAGMA foreign_keys = ON; DELETE FROM books WHERE title = 'Current'`);

  await expectAllWell(await phone.launch());
});

test('a disk that fills while a book is read again only puts the repair off', async () => {
  phone.beforeStep = (name) => {
    if (name.startsWith('INSERT INTO books')) phone.isDiskFull = () => true;
  };
  await expect(phone.repair()).rejects.toThrow(DiskFullError);
  Object.assign(phone, { beforeStep() {}, isDiskFull: () => false });

  await expectAllWell(await phone.launch());
});

test('a kill just before a deleted book loses its files does not bring it back', async () => {
  const app = await phone.launch();
  phone.storageDelayMs = 100;
  phone.beforeStep = (name) => name.startsWith('remove documents/books') && phone.killApp();
  await Promise.all([app.library.remove(idOf(app, 'Spare')), phone.advance(1000)]);
  Object.assign(phone, { beforeStep() {}, storageDelayMs: 0 });

  expect(idOf(await phone.launch(), 'Spare')).toBeUndefined();
});

test('a move renews only the parts of the spare copy that listening changes', async () => {
  const { player } = await phone.launch();
  const store = jest.spyOn(phone.items, 'set');

  await player.previousSentence();
  await phone.advance(0);

  expect(store.mock.calls.map(([key]) => key)).toEqual(['spareCopy.progress', 'spareCopy.usage']);
});

describe('a book is not lost when reading it again is stopped', () => {
  const stopped = new ImportError('unreadable', 'Reading stopped partway');

  test('once, for lack of memory', async () => {
    jest.spyOn(phone.files, 'readBytes').mockRejectedValueOnce(stopped);

    await expectBooksKept(await phone.repair());
  });

  test('for as long as the app is in the background', async () => {
    const { readBytes } = phone.files;
    phone.files.readBytes = (path) =>
      phone.foreground.holds() ? readBytes(path) : Promise.reject(stopped);
    phone.lock();
    const repaired = phone.repair();
    await phone.advance(0);

    phone.unlock();

    await expectBooksKept(await repaired);
  });
});

test('a first launch says nothing of a repair', async () => {
  const newPhone = await createFaultyPhone(backend);

  await newPhone.launch();

  expect(newPhone.losses).toBeNull();
});

describe('a damaged page that is first read during a listen', () => {
  let app;

  beforeEach(async () => {
    await blankTable(phone.sqlite, 'searchTexts');
    app = await phone.launch();
    await app.player.play();
    await Promise.allSettled([app.library.search(idOf(app, 'Current'), 'ferry')]);
  });

  test('brings the offer of a repair', () => {
    expect(phone.isRepairOffered).toBe(true);
  });

  test('pauses the book, whose controls the offer covers', () => {
    expect(app.player.store.getState().status.kind).toBe('paused');
  });
});

describe('a repair keeps', () => {
  test('a new title, the order of the books and their voices', async () => {
    const app = await phone.launch();
    await app.library.rename(idOf(app, 'Spare'), 'Renamed');

    expect(booksOf(await repairAfterLeaving())).toEqual(booksOf(app));
  });

  test('what only the catalog knew of a book', async () => {
    const { library } = await phone.launch();
    const content = await buildEpub({ chapters: [{ paragraphs: ['The tide went out.'] }] });
    const details = { catalogId: 7, cover: { bytes: ONE_PIXEL_PNG, extension: 'png' } };
    const { book } = await library.add({ name: '7.epub', bytes: content.length, content }, details);

    expect(booksOf(await repairAfterLeaving())).toContainEqual(book);
  });

  test('a bookmark', async () => {
    const app = await phone.launch();
    const bookId = idOf(app, 'Spare');
    await app.library.bookmarks.add(bookId, PLACE);

    const { library } = await repairAfterLeaving();

    expect(await library.bookmarks.list(bookId)).toMatchObject([PLACE]);
  });

  test('a respelling', async () => {
    const respelling = { word: 'Nora', sayAs: 'Norah' };
    await (await phone.launch()).player.respellings.save(respelling);

    const { player } = await repairAfterLeaving();

    expect(await player.respellings.list()).toEqual([respelling]);
  });

  test('the listening that earns voices', async () => {
    const app = await phone.launch();
    await playOn(phone, app);

    const { plan } = await repairAfterLeaving();

    expect(plan.store.getState().usage).toEqual(app.plan.store.getState().usage);
  });

  test('the end of a book reached without leaving the app', async () => {
    await playOn(phone, await phone.launch());
    garbleHeader(phone.sqlite);

    const { player } = await phone.repair();

    expect(player.store.getState().status).toEqual({ kind: 'finished' });
  });

  test('the sentence of a place that an older version numbered differently', async () => {
    await phone.sqlite.exec(
      `UPDATE segments SET "index" = "index" + 10;
       UPDATE progress SET segmentIndex = segmentIndex + 10`,
    );

    await expectBooksKept(await phone.repair());
  });
});

describe('with no spare copy, as at the first launch after version 1.0.0,', () => {
  beforeEach(() => {
    for (const key of phone.items.keys()) if (key.startsWith('spareCopy')) phone.items.delete(key);
  });

  test('a repair keeps the places that can still be read', async () => {
    await blankTable(phone.sqlite, 'chunks');

    await expectBooksKept(await phone.repair());
  });

  test('the books come back from their files alone', async () => {
    const titles = booksOf(await repairAfterLeaving()).map(({ title }) => title);

    expect(titles.sort()).toEqual(['Current', 'Spare']);
  });

  test('the listener is told that places were lost', async () => {
    await repairAfterLeaving();

    expect(phone.losses).toEqual({ titles: [], lackedSpareCopy: true });
  });

  test('a voice that was lost can be downloaded again', async () => {
    const { voices } = await repairAfterLeaving();

    expect(await voices.download(LINDA)).toBe('ready');
  });
});

describe.each([
  ['is damaged too', (path) => phone.files.write(path, 'No longer a book')],
  ['has gone', (path) => phone.files.remove(path)],
])('a book whose file %s', (_, spoil) => {
  beforeEach(async () => {
    const [{ filePath }] = await phone.sqlite.all(`SELECT * FROM books WHERE title = 'Spare'`);
    await spoil(filePath);
  });

  test('is named as lost', async () => {
    await repairAfterLeaving();

    expect(phone.losses).toEqual({ titles: ['Spare'], lackedSpareCopy: false });
  });

  test('does not hold up the others', async () => {
    await expectBooksKept(await repairAfterLeaving(), ['Current']);
  });
});
