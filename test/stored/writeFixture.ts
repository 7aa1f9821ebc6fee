import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createFaultyPhone } from '../faults/faultyPhone';
import { shortNovel } from '../support/epubs';
import { LINDA, startVoiceBackend } from '../voices/voiceBackend';
import { dumpDatabase } from './dumpDatabase';

async function tryEverything(phone) {
  const { library, player, plan, voices, settings, emailSync } = await phone.launch();
  settings.setState({ welcomed: true, themeId: 'vellum', speed: 1.5, analyticsOn: false });
  settings.setState({ email: 'nora@example.com', newsletter: true });
  phone.billing.subscribe();
  await Promise.all([plan.verify(), plan.markCelebrated(2), emailSync.catchUp()]);
  await voices.download(LINDA);

  const content = await shortNovel();
  const { book } = await library.add({ name: 'book.epub', bytes: content.length, content });
  await library.bookmarks.add(book.id, { chapterIndex: 1, segmentIndex: 3 });
  await player.respellings.save({ word: 'Nora', sayAs: 'Norah' });
  await player.changeVoice(book.id, LINDA);

  plan.setReadAlongShown(true);
  await player.playChapter(book.id, 2);
  await phone.advance(4_000);
  player.pause();
  // Out of sight, it waits, and so is still unfinished.
  phone.lock();
  await player.prepareAhead.start(book.id, 'book');
  await phone.advance(0);
}

/** Saves what the app stores after a little of every kind of use. Of files, only names and sizes. */
export async function writeFixture(folder) {
  const phone = await createFaultyPhone(await startVoiceBackend());
  phone.isOnline = true;
  await tryEverything(phone);

  const asJson = (entries) => `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`;
  const sizes = [...phone.files.contents].map(([path, bytes]) => [path, bytes.length]);
  mkdirSync(folder);
  writeFileSync(join(folder, 'database.sql'), await dumpDatabase(phone.sqlite));
  writeFileSync(join(folder, 'storage.json'), asJson(phone.items));
  writeFileSync(join(folder, 'files.json'), asJson(sizes));
}
