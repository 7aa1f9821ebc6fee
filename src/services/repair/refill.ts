import { BOOKS_FOLDER } from '../../books/bookPaths';
import { ImportError } from '../../books/importError';
import { rereadBook } from '../../books/rereadBook';
import { listBookIds, restoreBookDetails } from '../../db/books';
import { insertBookmark } from '../../db/bookmarks';
import type { Database } from '../../db/database';
import { findProgress, saveProgress } from '../../db/progress';
import { findQuotedPlace } from '../../db/quotedPlaces';
import { markRefilled } from '../../db/refillMark';
import { saveRespelling } from '../../db/respellings';
import { saveUsage } from '../../db/usage';
import { saveHeldVoice } from '../../db/voices';
import type { Losses, RepairStore } from '../../stores/repair';
import type { Device } from '../../types/device';
import type { Sql } from '../../types/sqlite';
import { whenHolds } from '../../utils/condition';
import { DamagedDatabaseError, DiskFullError } from '../../utils/errors';
import { readSpareCopy, type SpareCopy } from './spareCopy';

const TRIES_FOR_A_BOOK = 3;

/** SQLite drops a damaged log without a word, and with it the newest books. */
export async function hasForgottenBooks(sql: Sql, device: Device): Promise<boolean> {
  const knownIds = await listBookIds(sql);
  const strayIds = (await device.files.list(BOOKS_FOLDER)).filter((id) => !knownIds.has(id));
  if (strayIds.length === 0) return false;
  const { books } = await readSpareCopy(device);
  return books !== null && books.some(({ id }) => strayIds.includes(id));
}

/**
 * False if the book cannot be read, which costs the listener its file. So it gets several tries,
 * each begun with the app in front: the system may stop a PDF's page, above all in the background.
 */
async function tryToReread(
  db: Database,
  device: Device,
  bookId: string,
  onProgress: (fraction: number) => void,
): Promise<boolean> {
  let failures = 0;
  while (failures < TRIES_FOR_A_BOOK) {
    await whenHolds(device.foreground);
    try {
      await rereadBook({ ...device, db }, bookId, onProgress);
      return true;
    } catch (error) {
      // Neither is the book's fault, so it waits for the next launch.
      if (error instanceof DiskFullError || error instanceof DamagedDatabaseError) throw error;
      if (!(error instanceof ImportError)) device.reportError(error);
      if (device.foreground.holds()) failures++;
    }
  }
  return false;
}

/** Gives the ids of the books that could not be read. Skips those that an earlier launch read. */
async function rereadBooks(
  db: Database,
  device: Device,
  bookIds: string[],
  repair: RepairStore,
): Promise<string[]> {
  const readIds = await listBookIds(db);
  const lostIds: string[] = [];
  for (const [index, bookId] of bookIds.entries()) {
    if (readIds.has(bookId)) continue;
    const showProgress = (ofBook: number): void =>
      repair.setState({ step: { kind: 'reading', fraction: (index + ofBook) / bookIds.length } });
    showProgress(0);
    if (!(await tryToReread(db, device, bookId, showProgress))) lostIds.push(bookId);
  }
  return lostIds;
}

async function putBack(sql: Sql, spare: SpareCopy): Promise<void> {
  for (const book of spare.books ?? []) await restoreBookDetails(sql, book);
  for (const progress of spare.progress ?? []) {
    // Saving adds to the time listened, so a second try must not save again.
    if (await findProgress(sql, progress.bookId)) continue;
    const place = await findQuotedPlace(sql, progress);
    if (place) await saveProgress(sql, { ...progress, ...place, offsetMs: 0 });
  }
  for (const bookmark of spare.bookmarks ?? []) {
    const place = await findQuotedPlace(sql, bookmark);
    if (place) await insertBookmark(sql, bookmark.bookId, place, bookmark.createdAt);
  }
  for (const respelling of spare.respellings ?? []) await saveRespelling(sql, respelling);
  for (const voice of spare.voices ?? []) await saveHeldVoice(sql, voice);
  for (const usage of spare.usage ?? []) await saveUsage(sql, usage);
}

/**
 * Fills the database from the books' own files and the spare copy. It must come before the
 * sweeps of start-up, which remove each file that the database does not name.
 */
export async function refill(db: Database, device: Device, repair: RepairStore): Promise<void> {
  const spare = await readSpareCopy(device);
  const titlesById = new Map(spare.books?.map(({ id, title }) => [id, title]));
  const bookIds = [...new Set([...titlesById.keys(), ...(await device.files.list(BOOKS_FOLDER))])];

  const lostIds = await rereadBooks(db, device, bookIds, repair);
  await db.transaction((sql) => putBack(sql, spare));

  if (bookIds.length > 0) {
    const losses: Losses = {
      titles: lostIds.map((id) => titlesById.get(id) ?? null),
      lackedSpareCopy: Object.values(spare).includes(null),
    };
    // The mark stays until the listener has read this, so a kill cannot hide a loss.
    await new Promise<void>((accept) =>
      repair.setState({ step: { kind: 'done', losses, accept } }),
    );
  }
  await markRefilled(db);
}
