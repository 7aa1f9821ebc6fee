import { findBook } from '../db/books';
import { findProgress } from '../db/progress';
import type { PlayerStore } from '../stores/player';
import type { Progress } from '../types/book';
import type { Deck, RenderTime } from './deck';
import { type Narration, type NarrationParts, openNarration } from './narration/narration';
import { chapterStart, sentenceStart } from './narration/readingOrder';
import { placeOf, type Spot, startOf } from './narration/timedChapter';
import type { PlayerParts } from './player';
import { inBackground } from './problems';
import type { ProgressKeeper } from './progressKeeper';
import type { Studio } from './rendering/studio';
import type { Transport } from './transport';
import type { WayBack } from './wayBack';

/** After this long, half a sentence no longer makes sense. */
const LONG_PAUSE_MS = 5 * 60_000;

/** Decides which reading is on the deck. Its steps must not overlap, so they run in `Turns`. */
export interface Session {
  isOpen(bookId: string): boolean;
  open(bookId: string): Promise<void>;
  /** As `open`, but not at the listener's wish, so the Library's order stays as it is. */
  reopen(bookId: string): Promise<void>;
  warmUp(bookId: string): Promise<void>;
  /** Lets go of that book, whether it is open or being warmed up. */
  close(bookId: string): void;
  moveTo(spot: Spot): void;
  /** Silences the book while its voice or audio is changed, then takes its segment from the top. */
  restartAfter(change: () => Promise<void>, render?: RenderTime): Promise<void>;
  play(isStillWished: () => boolean): Promise<void>;
}

type Parts = NarrationParts &
  Pick<PlayerParts, 'clock' | 'rules' | 'rememberVoice' | 'markOpened' | 'reportError'> & {
    store: PlayerStore;
    deck: Deck;
    studio: Studio;
    transport: Transport;
    progress: ProgressKeeper;
    wayBack: WayBack;
  };

async function resumePoint(narration: Narration, saved: Progress | null): Promise<Spot> {
  if (!saved) return chapterStart(narration, 0);
  return { ...(await narration.passageAt(saved)), offsetMs: saved.offsetMs };
}

export function createSession(parts: Parts): Session {
  const { db, clock, settings, rules, reportError } = parts;
  const { store, deck, studio, transport, progress, wayBack } = parts;
  let idleSince = clock.now();
  let warmingBookId: string | null = null;
  // Outlasts the `finished` status, which a refused Play replaces with its problem.
  let isAtEnd = false;

  store.subscribe(({ status }, before) => {
    if (before.status.kind === 'playing' && status.kind !== 'playing') idleSince = clock.now();
    if (status.kind === 'finished') isAtEnd = true;
  });

  const isOpen = (bookId: string): boolean => deck.reading()?.narration.book.id === bookId;

  function load(narration: Narration, spot: Spot, render?: RenderTime): void {
    deck.load(narration, spot, render);
    if (narration.voiceId === null) return;
    const isWanted = (): boolean => deck.reading()?.narration === narration;
    inBackground(studio.loadVoice(narration.voiceId, isWanted), reportError);
  }

  async function reopen(bookId: string): Promise<void> {
    const current = deck.reading()?.narration;
    if (current?.book.id === bookId) {
      current.book = (await findBook(db, bookId)) ?? current.book;
      return deck.refresh();
    }

    const narration = await openNarration(parts, bookId);
    const saved = await findProgress(db, bookId);
    const spot = await resumePoint(narration, saved);
    transport.pause();
    wayBack.forget();
    store.setState({
      status: saved?.finished ? { kind: 'finished' } : { kind: 'paused', problem: null },
    });
    idleSince = saved?.updatedAt ?? clock.now();
    isAtEnd = saved?.finished ?? false;
    load(narration, spot, saved?.finished ? 'whenPlayed' : 'now');
  }

  async function warmUp(bookId: string): Promise<void> {
    warmingBookId = bookId;
    const readingBefore = deck.reading();
    const isWanted = (): boolean =>
      warmingBookId === bookId && !transport.isPlaying() && deck.reading() === readingBefore;
    if (!isWanted() || !rules.mayRender(bookId)) return;

    const narration = await openNarration(parts, bookId);
    const { voiceId } = narration;
    if (voiceId === null) return;
    const saved = await findProgress(db, bookId);
    const passage = await resumePoint(narration, saved?.finished ? null : saved);
    await studio.loadVoice(voiceId, isWanted);
    await studio.record({ passage, voiceId, isWanted });
  }

  function moveTo(spot: Spot): void {
    const reading = deck.reading();
    if (!reading) return;
    if (!transport.isPlaying()) store.setState({ status: { kind: 'paused', problem: null } });
    idleSince = clock.now();
    isAtEnd = false;
    deck.load(reading.narration, spot);
    progress.save();
  }

  async function restartAfter(change: () => Promise<void>, render?: RenderTime): Promise<void> {
    const reading = deck.reading();
    if (!reading) return change();
    reading.end();
    deck.refresh();
    try {
      await change();
    } finally {
      const narration = await openNarration(parts, reading.narration.book.id);
      load(narration, startOf(await narration.passageAt(placeOf(reading.spot()))), render);
    }
  }

  async function play(isStillWished: () => boolean): Promise<void> {
    const opened = deck.reading()?.narration;
    if (!opened) return;
    // Preparing ahead may have given the book a voice since it was opened.
    const ownVoiceId = opened.book.voiceId ?? (await findBook(db, opened.book.id))?.voiceId;
    const voiceId = ownVoiceId ?? settings.getState().activeVoiceId;
    const problem = await transport.problemWith(voiceId);
    if (problem || voiceId === null) return transport.pause(problem);
    const hasItsVoice = opened.book.voiceId === voiceId && opened.voiceId === voiceId;
    if (!hasItsVoice) await adoptVoice(opened, voiceId);

    await rewindIfDue();
    if (isStillWished()) transport.start();
  }

  /** A book keeps the voice it is first played in. The default may have changed since it opened. */
  async function adoptVoice(narration: Narration, voiceId: string): Promise<void> {
    const remember = (): Promise<void> => parts.rememberVoice(narration.book.id, voiceId);
    if (narration.voiceId !== voiceId) return restartAfter(remember);
    await remember();
    narration.book = { ...narration.book, voiceId };
  }

  async function rewindIfDue(): Promise<void> {
    const reading = deck.reading();
    if (!reading || transport.isPlaying()) return;
    if (isAtEnd) {
      moveTo(await chapterStart(reading.narration, 0));
    } else if (clock.now() - idleSince >= LONG_PAUSE_MS) {
      const spot = reading.spot();
      const start = sentenceStart(spot);
      if (spot.offsetMs > 0 || spot.segment !== start.segment) moveTo(start);
    }
  }

  return {
    isOpen,
    open(bookId) {
      inBackground(parts.markOpened(bookId), reportError);
      return reopen(bookId);
    },
    reopen,
    warmUp: (bookId) =>
      warmUp(bookId).catch((error) => {
        // A book that has been let go of may have been deleted under it.
        if (warmingBookId === bookId) throw error;
      }),
    close(bookId) {
      if (warmingBookId === bookId) warmingBookId = null;
      if (!isOpen(bookId)) return;
      transport.pause();
      wayBack.forget();
      deck.unload();
      store.setState({ sleep: { kind: 'off' } });
    },
    moveTo,
    restartAfter,
    play,
  };
}
