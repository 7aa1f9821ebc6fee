import { Mutex } from 'async-mutex';
import type { Library } from '../../books/library';
import type { PlayerStore } from '../../stores/player';
import type { Device } from '../../types/device';
import type { Sql } from '../../types/sqlite';
import { DiskFullError } from '../../utils/errors';
import { MINUTE_MS } from '../../utils/time';
import { saveSpareCopy } from './spareCopy';

const WHILE_PLAYING_EVERY_MS = MINUTE_MS;

interface Sources {
  db: Sql;
  library: Library['store'];
  player: PlayerStore;
}

/** Renews the spare copy at launch, when the books or a place change, and on leaving the app. */
export function keepSpareCopy(device: Device, { db, library, player }: Sources): void {
  const { clock, foreground, reportError } = device;
  const turns = new Mutex();
  let renewedAtMs = 0;

  function renew(): void {
    renewedAtMs = clock.monotonicMs();
    turns
      .runExclusive(() => saveSpareCopy(db, device))
      .catch((error: unknown) => {
        // On a full disk the older copy stands.
        if (!(error instanceof DiskFullError)) reportError(error);
      });
  }

  library.subscribe(({ books }, before) => {
    if (books !== before.books) renew();
  });
  player.subscribe(({ progressRevision, status }, before) => {
    if (progressRevision === before.progressRevision) return;
    const isDue = clock.monotonicMs() - renewedAtMs >= WHILE_PLAYING_EVERY_MS;
    if (isDue || status.kind !== 'playing') renew();
  });
  foreground.subscribe((isInFront) => {
    if (!isInFront) renew();
  });
  renew();
}
