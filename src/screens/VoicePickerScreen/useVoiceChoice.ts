import { useRef, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useSettings, useVoices } from '../../hooks/useStores';
import { lockOnVoice } from '../../plan/gates';
import type { ShelfVoice } from '../../stores/voices';
import type { Book } from '../../types/book';
import { DOWNLOAD_FAILURE_MESSAGES } from '../../voices/failureMessages';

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
  adopt(voice: ShelfVoice): void;
  /** Only downloads, unless the listener has no voice to read with yet. */
  download(voice: ShelfVoice): void;
  swap(voice: ShelfVoice, inPlaceOf: ShelfVoice): void;
  askToRemove(voice: ShelfVoice): void;
  remove(voice: ShelfVoice): void;
}

/** Chooses for the book, or without one for new books. */
export function useVoiceChoice(book: Book | undefined): VoiceChoice {
  const { voices: shelf, player, plan, settings, device, toasts, showFailure } = useServices();
  const navigation = useStackNavigation();
  const voices = useVoices();
  const currentVoiceId = useSettings((state) => book?.voiceId ?? state.activeVoiceId);
  const [question, setQuestion] = useState<VoiceQuestion | null>(null);
  // Several voices may be downloading. The one chosen last is the one to read with.
  const wishedId = useRef<string>(null);

  async function obtain(voice: ShelfVoice): Promise<void> {
    const { activeVoiceId } = settings.getState();
    const outcome = (await shelf.locate(voice.id)) ? 'ready' : await shelf.download(voice.id);
    if (outcome === 'voiceLimit') setQuestion({ kind: 'swap', voice });
    if (outcome !== 'ready' || voice.id !== wishedId.current) return;
    // A download outlasts the picker, and another voice may have been chosen on a later visit.
    if (settings.getState().activeVoiceId !== activeVoiceId) return;
    if (book) await player.changeVoice(book.id, voice.id);
    else settings.setState({ activeVoiceId: voice.id });
  }

  async function takeOffPhone(voice: ShelfVoice): Promise<void> {
    if (player.store.getState().voiceId === voice.id) player.pause();
    await shelf.remove(voice.id);
  }

  function adopt(voice: ShelfVoice): void {
    setQuestion(null);
    wishedId.current = voice.id;
    obtain(voice).catch(showFailure);
  }

  function choose(voice: ShelfVoice): void {
    const lock = lockOnVoice(plan.store.getState(), voice);
    const isForeign = book && book.language !== voice.language && book.voiceId !== voice.id;
    if (lock?.kind === 'premium') navigation.navigate('Paywall', { reason: 'voices' });
    else if (lock) setQuestion({ kind: 'unearned', voice });
    else if (isForeign) setQuestion({ kind: 'otherLanguage', voice });
    else adopt(voice);
  }

  function stateOf(voiceId: string | null): ShelfVoice['state'] | undefined {
    return voices.find(({ id }) => id === voiceId)?.state;
  }

  return {
    currentVoiceId,
    question,
    dismiss: () => setQuestion(null),
    choose,
    adopt,
    download(voice) {
      const hasVoice =
        stateOf(currentVoiceId) === 'ready' || stateOf(wishedId.current) === 'downloading';
      if (hasVoice) obtain(voice).catch(showFailure);
      else choose(voice);
    },
    swap(voice, inPlaceOf) {
      setQuestion(null);
      // Offline, the old voice would go and the new one could not come.
      if (!device.online.holds()) return toasts.show(DOWNLOAD_FAILURE_MESSAGES.offline);
      if (inPlaceOf.id === currentVoiceId) wishedId.current = voice.id;
      takeOffPhone(inPlaceOf)
        .then(() => obtain(voice))
        .catch(showFailure);
    },
    askToRemove: (voice) => setQuestion({ kind: 'remove', voice }),
    remove(voice) {
      setQuestion(null);
      if (voice.id === wishedId.current) wishedId.current = null;
      takeOffPhone(voice).catch(showFailure);
    },
  };
}
