import { requeueChunksSaying } from '../db/chunks';
import { deleteRespelling, listRespellings, saveRespelling } from '../db/respellings';
import { noteCacheChanged, type PlayerStore } from '../stores/player';
import type { Sql } from '../types/sqlite';
import { wordKey } from '../utils/words';
import type { ClipCache } from './cache/clipCache';
import type { Player, PlayerParts } from './player';
import type { Studio } from './rendering/studio';
import type { Session } from './session';
import type { Turns } from './turns';

type Parts = Pick<PlayerParts, 'db'> & {
  store: PlayerStore;
  cache: ClipCache;
  studio: Studio;
  session: Session;
  turns: Turns;
};

export function createRespellings(parts: Parts): Omit<Player['respellings'], 'hear'> {
  const { db, store, cache, studio, session, turns } = parts;

  /** Clips that say the word are only marked here. Each is made again when it is next needed. */
  function change(word: string, write: (sql: Sql) => Promise<void>): Promise<void> {
    async function apply(): Promise<void> {
      await db.transaction(async (sql) => {
        await write(sql);
        await requeueChunksSaying(sql, word);
      });
      studio.discardTake();
      noteCacheChanged(store);
    }
    return turns.take(() => session.restartAfter(() => cache.betweenChanges(apply)));
  }

  const remove = (word: string): Promise<void> =>
    change(word, (sql) => deleteRespelling(sql, wordKey(word)));

  return {
    list: async () => (await listRespellings(db)).map(({ word, sayAs }) => ({ word, sayAs })),
    async save({ word, sayAs }) {
      if (wordKey(word) === '') return;
      // With nothing to say, the word would silently drop out of every book.
      if (wordKey(sayAs) === '') return remove(word);
      const respelling = { wordKey: wordKey(word), word, sayAs: sayAs.trim() };
      return change(word, (sql) => saveRespelling(sql, respelling));
    },
    remove,
  };
}
