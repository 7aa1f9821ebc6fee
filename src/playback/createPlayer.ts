import { findLastHeardBookId, readFractionsByBook } from '../db/progress';
import { createPlayerStore } from '../stores/player';
import { createClipCache } from './cache/clipCache';
import { compressClips } from './cache/compressor';
import { clearScratchAudio } from './cache/scratchAudio';
import { readCacheUsage } from './cache/usage';
import { followClips } from './clipEvents';
import { createControls } from './controls';
import { createDeck, type Deck } from './deck';
import { createHousekeeping } from './housekeeping';
import { createMoves } from './moves';
import { openNarration } from './narration/narration';
import { mirrorToOutput } from './outputSettings';
import { readOverview } from './overview';
import type { Player, PlayerParts } from './player';
import { estimatePreparation } from './preparing/plan';
import { createPreparer, type Preparer } from './preparing/preparer';
import { inBackground, problemFrom } from './problems';
import { createProgressKeeper } from './progressKeeper';
import { obeyRemoteControl } from './remoteControl';
import { createCpuBudget } from './rendering/cpuBudget';
import { releaseVoiceWhenIdle } from './rendering/idleVoice';
import { createPaces } from './rendering/paces';
import { createStudio } from './rendering/studio';
import { createRespellings } from './respellings';
import { createSamples } from './samples';
import { createSession } from './session';
import { followTicks } from './ticks';
import { createTransport, type Transport } from './transport';
import { createTurns } from './turns';
import { createWayBack } from './wayBack';

/** Only wiring. docs/playback.md has a map of the parts. */
export function createPlayer(given: PlayerParts): Player {
  const { db, files, output, encoder, reportError } = given;
  const store = createPlayerStore();

  const paces = createPaces({ ...given, store });
  const budget = createCpuBudget({ ...given, paces });
  const cache = createClipCache(
    { ...given, store },
    {
      isChapterInUse: (chapterId) => deck.usesChapter(chapterId) || preparer.isPreparing(chapterId),
      onStored(chunk) {
        deck.reading()?.narration.measure(chunk);
        deck.refresh();
      },
    },
  );
  const studio = createStudio({ ...given, cache, paces, budget });
  const rendering = { ...given, store, paces, budget, cache, studio };

  const deck: Deck = createDeck(rendering);
  const progress = createProgressKeeper({ ...rendering, deck }, () => transport.pause('diskFull'));
  const transport: Transport = createTransport({ ...rendering, deck, progress });
  const playback = { ...rendering, deck, progress, transport, wayBack: createWayBack(store) };

  const session = createSession(playback);
  const preparer: Preparer = createPreparer(playback);
  const samples = createSamples(playback);
  const turns = createTurns(transport, reportError);
  const parts = { ...playback, session, preparer, turns };
  const housekeeping = createHousekeeping(parts);

  async function restore(): Promise<void> {
    await Promise.all([paces.load(), clearScratchAudio(files)]);
    const bookId = await findLastHeardBookId(db);
    if (bookId) await session.reopen(bookId);
    // The first screen waits for neither.
    inBackground(cache.reconcile(), reportError);
    inBackground(turns.take(preparer.resume), reportError);
  }

  const player: Player = {
    store,
    ...createControls(parts),
    ...createMoves(parts),
    restore: () => turns.take(restore).catch(reportError),
    open: (bookId) => turns.takeOrPause(() => session.open(bookId)),
    warmUp: (bookId) =>
      session.warmUp(bookId).catch((error) => void problemFrom(error, reportError)),
    release: housekeeping.releaseBook,
    shownWord: (syncOffsetMs) => deck.reading()?.shownWord(syncOffsetMs) ?? null,
    progressByBook: () => readFractionsByBook(db),
    overview: (bookId) => readOverview(parts, bookId),
    previewVoice: samples.previewVoice,
    stopSample: samples.stop,
    cache: { usage: () => readCacheUsage(db, cache.limitBytes), clear: housekeeping.clearCache },
    prepareAhead: {
      estimate: async (bookId, scope) =>
        estimatePreparation(parts, await openNarration(parts, bookId), scope),
      start: (bookId, scope) => turns.take(() => preparer.start(bookId, scope)),
      stop: () => turns.take(preparer.stop),
    },
    respellings: { ...createRespellings(parts), hear: samples.say },
  };

  followClips(parts);
  followTicks(parts);
  mirrorToOutput(parts);
  releaseVoiceWhenIdle(parts);
  obeyRemoteControl(output, player, transport);
  if (encoder) compressClips(parts, encoder);
  return player;
}
