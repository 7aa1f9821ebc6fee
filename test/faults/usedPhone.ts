import { listHeldVoices } from '../../src/db/voices';
import { storedPath } from '../../src/voices/voiceFiles';
import { dumpDatabase } from '../stored/dumpDatabase';
import { buildEpub, ONE_PIXEL_PNG } from '../support/epubs';
import { LINDA, startVoiceBackend } from '../voices/voiceBackend';
import { createFaultyPhone } from './faultyPhone';

export const PLACE = { chapterIndex: 1, segmentIndex: 1 };

const CHAPTERS = [
  { title: 'Dusk', paragraphs: ['The ferry came in.'] },
  { title: 'Dawn', paragraphs: ['Nora lit the lamp. It held.'] },
];
const TEXT = ['Dusk', 'The ferry came in.', 'Dawn', 'Nora lit the lamp.', 'It held.'];
const WHOLE_BOOK_MS = 10_000;

export async function addBook({ library }, title) {
  const content = await buildEpub({ title, chapters: CHAPTERS, cover: ONE_PIXEL_PNG });
  return library.add({ uri: '', name: 'book.epub', bytes: content.length, content });
}

export const idOf = ({ library }, title) =>
  library.store.getState().books.find((book) => book.title === title)?.id;

let used;

beforeAll(async () => {
  const backend = await startVoiceBackend();
  const phone = await createFaultyPhone(backend);
  phone.isOnline = true;
  phone.items.set('settings', JSON.stringify({ analyticsOn: false }));
  const app = await phone.launch();
  app.settings.setState({ activeVoiceId: LINDA, speed: 3, welcomed: true });
  app.settings.setState({ email: 'nora@example.com', newsletter: true });
  phone.billing.subscribe();
  await Promise.all([app.plan.verify(), app.emailSync.catchUp(), app.plan.markCelebrated(0)]);
  await app.voices.download(LINDA);
  for (const title of ['Spare', 'Current']) {
    const { book } = await addBook(app, title);
    await app.player.playFrom(book.id, PLACE);
    await phone.advance(100);
    app.player.pause();
    await phone.advance(0);
  }
  used = { script: await dumpDatabase(phone.sqlite), phone };
  backend.stop();
});

/** A subscriber's phone with one voice, and two books left at `PLACE`: Spare, and Current. */
export async function createUsedPhone(backend) {
  const phone = await createFaultyPhone(backend);
  await phone.sqlite.exec(used.script);
  used.phone.items.forEach((value, key) => phone.items.set(key, value));
  used.phone.files.contents.forEach((bytes, path) => phone.files.contents.set(path, bytes));
  return phone;
}

/** The books named must be there, at their place. Any other that is there must be whole too. */
export async function expectBooksKept(app, titles = ['Spare', 'Current']) {
  const { library, player } = app;
  const { books } = library.store.getState();
  expect(books.map((book) => book.title)).toEqual(expect.arrayContaining(titles));
  for (const { id, title } of books) {
    const chapters = await library.chapters(id);
    const segments = await Promise.all(chapters.map((chapter) => library.segments(chapter.id)));
    expect(segments.flat().map(({ text }) => text)).toEqual(TEXT);
    if (titles.includes(title)) expect((await player.overview(id)).place).toEqual(PLACE);
  }
  expect(player.store.getState()).toMatchObject({ book: { title: 'Current' }, place: PLACE });
}

/** Gives the status that playing on ends in. */
export async function playOn(phone, { player }) {
  await player.play();
  await phone.advance(WHOLE_BOOK_MS);
  return player.store.getState().status;
}

export async function expectFilesToMatchRows({ sqlite, files }) {
  const rows = await sqlite.all(
    `SELECT filePath AS path FROM books UNION SELECT coverPath FROM books
     UNION SELECT textPath FROM chapters UNION SELECT filePath FROM chunks`,
  );
  const voicePaths = (await listHeldVoices(sqlite)).flatMap((voice) => voice.files.map(storedPath));
  const named = new Set([...rows.map(({ path }) => path), ...voicePaths]);
  expect([...files.contents.keys()].sort()).toEqual([...named].sort());
}
