import { useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useSettings, useVoices } from '../../hooks/useStores';
import { lockOnVoice } from '../../plan/gates';
import type { ShelfVoice } from '../../stores/voices';
import type { Book } from '../../types/book';

export interface VoiceQuestion {
  kind: 'unearned' | 'otherLanguage' | 'swap' | 'remove';
  voice: ShelfVoice;
}

export interface VoiceChoice {
  currentVoiceId: string | null;
  question: VoiceQuestion | null;
  dismiss(): void;
  /** Asks whatever must be asked first, then adopts the voice. */
  choose(voice: ShelfVoice): void;
  /** Downloads the voice if need be, and reads with it. */
  adopt(voice: ShelfVoice, inPlaceOf?: ShelfVoice): void;
  /** Only downloads, unless the listener has no voice to read with yet. */
  download(voice: ShelfVoice): void;
  askToRemove(voice: ShelfVoice): void;
  remove(voice: ShelfVoice): void;
}

/** Chooses for the book, or without one for new books. */
export function useVoiceChoice(book: Book | undefined): VoiceChoice {
  const { voices: shelf, player, plan, settings, showFailure } = useServices();
  const navigation = useStackNavigation();
  const [question, setQuestion] = useState<VoiceQuestion | null>(null);
  const currentVoiceId = useSettings((state) => book?.voiceId ?? state.activeVoiceId);
  const hasVoice = useVoices().some(({ id, state }) => id === currentVoiceId && state === 'ready');

  async function obtain(voice: ShelfVoice): Promise<boolean> {
    if (await shelf.locate(voice.id)) return true;
    const outcome = await shelf.download(voice.id);
    if (outcome === 'voiceLimit') setQuestion({ kind: 'swap', voice });
    return outcome === 'ready';
  }

  async function obtainAndUse(voice: ShelfVoice, inPlaceOf?: ShelfVoice): Promise<void> {
    if (inPlaceOf) await takeOffPhone(inPlaceOf);
    const lastChosenId = settings.getState().activeVoiceId;
    if (!(await obtain(voice))) return;
    // A voice chosen while this one was downloading is the later wish.
    if (settings.getState().activeVoiceId !== lastChosenId) return;
    if (book) await player.changeVoice(book.id, voice.id);
    else settings.setState({ activeVoiceId: voice.id });
  }

  async function takeOffPhone(voice: ShelfVoice): Promise<void> {
    if (player.store.getState().voiceId === voice.id) player.pause();
    await shelf.remove(voice.id);
  }

  function adopt(voice: ShelfVoice, inPlaceOf?: ShelfVoice): void {
    setQuestion(null);
    obtainAndUse(voice, inPlaceOf).catch(showFailure);
  }

  function choose(voice: ShelfVoice): void {
    const lock = lockOnVoice(plan.store.getState(), voice);
    const isForeign = book && book.language !== voice.language && book.voiceId !== voice.id;
    if (lock?.kind === 'premium') navigation.navigate('Paywall', { reason: 'voices' });
    else if (lock) setQuestion({ kind: 'unearned', voice });
    else if (isForeign) setQuestion({ kind: 'otherLanguage', voice });
    else adopt(voice);
  }

  return {
    currentVoiceId,
    question,
    dismiss: () => setQuestion(null),
    choose,
    adopt,
    download(voice) {
      if (hasVoice) obtain(voice).catch(showFailure);
      else choose(voice);
    },
    askToRemove: (voice) => setQuestion({ kind: 'remove', voice }),
    remove(voice) {
      setQuestion(null);
      takeOffPhone(voice).catch(showFailure);
    },
  };
}
