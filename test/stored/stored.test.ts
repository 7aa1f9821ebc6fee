// Each folder here is what one version of the app stored, and every later version must open it.
// After raising the version in package.json, run this file and commit the folder that it writes.
// A released version's folder is never changed: if it stops opening, the app needs a migration.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { version } from '../../package.json';
import { createFaultyPhone } from '../faults/faultyPhone';
import { LINDA, startVoiceBackend } from '../voices/voiceBackend';
import { writeFixture } from './writeFixture';

const versions = new Set([...readdirSync(__dirname).filter((name) => /^\d/.test(name)), version]);

beforeAll(async () => {
  const folder = join(__dirname, version);
  if (!existsSync(folder) && !process.env.CI) await writeFixture(folder);
});

describe.each([...versions])('a phone last used with version %s keeps', (name) => {
  const read = (file) => readFileSync(join(__dirname, name, file), 'utf8');
  const entriesIn = (file) => Object.entries(JSON.parse(read(file)));
  let phone;
  let app;
  let book;

  beforeAll(async () => {
    // With no backend to ask, all that the app knows comes from what was stored.
    const backend = await startVoiceBackend();
    backend.stop();
    phone = await createFaultyPhone(backend);
    await phone.sqlite.exec(read('database.sql'));
    for (const [key, value] of entriesIn('storage.json')) phone.items.set(key, value);
    for (const [path, size] of entriesIn('files.json')) {
      await phone.files.write(path, new Uint8Array(size));
    }
    phone.lock();
    app = await phone.launch();
    [book] = app.library.store.getState().books;
  });

  afterEach(() => expect(phone.reportedErrors).toEqual([]));

  test('its book', async () => {
    const chapters = await app.library.chapters(book.id);

    expect(book).toMatchObject({ title: 'The Lantern Keeper', author: 'Mara Quill' });
    expect(await phone.files.size(book.coverPath)).not.toBeNull();
    expect(chapters.map(({ title }) => title)).toEqual(['The Harbor', 'The Storm', 'The Morning']);
  });

  test('the text to search', async () => {
    expect(await app.library.search(book.id, 'kettle')).toHaveLength(1);
  });

  test('the place', () => {
    const { place, segments } = app.player.store.getState();

    expect(segments[place.segmentIndex].text).toMatch(/^An old fisherman/);
  });

  test('what has been heard', async () => {
    const { chapters } = await app.player.overview(book.id);

    expect(chapters.map(({ heardFraction }) => heardFraction)).toEqual([0, 0, 0.5]);
  });

  test('the cached audio', async () => {
    const { chapters } = await app.player.overview(book.id);

    expect(chapters.map(({ cachedFraction }) => cachedFraction)).toEqual([0, 0, 1]);
  });

  test('the order to prepare ahead', () => {
    expect(app.player.store.getState().preparation).toMatchObject({ bookId: book.id });
  });

  test('the bookmark', async () => {
    expect(await app.library.bookmarks.list(book.id)).toMatchObject([
      { sentence: 'At midnight the lamp went out.' },
    ]);
  });

  test('the respelling', async () => {
    expect(await app.player.respellings.list()).toEqual([{ word: 'Nora', sayAs: 'Norah' }]);
  });

  test("the book's voice, and its pace", async () => {
    expect(await app.voices.locate(book.voiceId)).toMatchObject({ id: LINDA });
    expect(app.player.store.getState().keepsUpTo).toEqual({ [LINDA]: 3 });
  });

  test('the usage', () => {
    expect(app.plan.store.getState()).toMatchObject({
      usage: { totalListenedMs: 4_000, readAlongMs: 4_000 },
      celebratedHours: 2,
    });
  });

  test('premium', () => {
    expect(app.plan.store.getState().isPremium).toBe(true);
  });

  test('the settings', () => {
    expect(app.settings.getState()).toMatchObject({
      welcomed: true,
      themeId: 'vellum',
      speed: 1.5,
      activeVoiceId: LINDA,
      analyticsOn: false,
      email: 'nora@example.com',
      newsletter: true,
    });
  });

  test('the knowledge that its e-mail choice was delivered', async () => {
    await app.emailSync.catchUp();

    expect(app.emailSync.store.getState().isBehind).toBe(false);
  });
});
