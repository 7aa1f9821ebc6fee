import { Mutex } from 'async-mutex';
import type { Library } from '../../books/library';
import type { PlayerStore } from '../../stores/player';
import type { Sql } from '../../types/sqlite';
import type { Clock, Condition } from '../../types/system';
import { MINUTE_MS } from '../../utils/time';
import { saveSpareCopy, saveSparePart, type SparePart, type SpareStorage } from './spareCopy';

const WHILE_PLAYING_EVERY_MS = MINUTE_MS;
const CHANGED_BY_LISTENING: SparePart[] = ['progress', 'usage'];
const SELDOM_CHANGED: SparePart[] = ['bookmarks', 'respellings', 'voices'];

interface Sources extends SpareStorage {
  db: Sql;
  clock: Clock;
  foreground: Condition;
  library: Library['store'];
  player: PlayerStore;
}

/** Renews each part of the spare copy at launch, and then whenever it is likely to have changed. */
export function keepSpareCopy(sources: Sources): { whenRenewed(): Promise<void> } {
  const { db, storage, clock, foreground, reportError, library, player } = sources;
  const turns = new Mutex();
  let listeningRenewedAtMs = 0;

  function renew(parts: SparePart[]): void {
    turns.runExclusive(() => saveSpareCopy(db, sources, parts)).catch(reportError);
  }

  /** From the store, which a book that is being deleted leaves before it leaves the database. */
  function renewBooks(): void {
    const { books } = library.getState();
    turns.runExclusive(() => saveSparePart(storage, 'books', books)).catch(reportError);
  }

  function renewAll(): void {
    renewBooks();
    renew([...CHANGED_BY_LISTENING, ...SELDOM_CHANGED]);
  }

  library.subscribe(({ books }, before) => {
    if (books !== before.books) renewBooks();
  });
  player.subscribe(({ progressRevision, status }, before) => {
    const isPlaying = status.kind === 'playing';
    if (!isPlaying && before.status.kind === 'playing') renew(SELDOM_CHANGED);

    if (progressRevision === before.progressRevision) return;
    if (isPlaying && clock.monotonicMs() - listeningRenewedAtMs < WHILE_PLAYING_EVERY_MS) return;
    listeningRenewedAtMs = clock.monotonicMs();
    renew(CHANGED_BY_LISTENING);
  });
  foreground.subscribe((isInFront) => {
    if (!isInFront) renewAll();
  });
  renewAll();

  return { whenRenewed: () => turns.waitForUnlock() };
}
