import { type ReactElement, useState } from 'react';
import { Prompt } from '../components/Prompt';
import type { Book, Place } from '../types/book';
import type { VoiceProfile } from '../types/voice';
import { languageName } from '../utils/languageName';
import { findProfile } from '../voices/findProfile';
import { useServices } from './useServices';
import { useStackNavigation } from './useStackNavigation';

type StartingPoint = 'resume' | { chapterIndex: number } | Place;

interface Listen {
  /** Opens the book, shows the Player and plays. */
  start(book: Book, from: StartingPoint): void;
  /** Opens the book and shows its text, without playing it. */
  showText(bookId: string): void;
  /** Plays or pauses the open book, and stays on this screen. */
  toggle(): void;
  /** The screen renders this. It asks before a voice reads a book in another language. */
  question: ReactElement | null;
}

interface Mismatch {
  book: Book;
  voice: VoiceProfile;
  play(): Promise<void>;
}

/** The one way a screen starts a book. */
export function useListen(): Listen {
  const { player, settings, showFailure } = useServices();
  const navigation = useStackNavigation();
  const [mismatch, setMismatch] = useState<Mismatch | null>(null);

  function playOrAsk(book: Book, play: () => Promise<void>): void {
    const voice = book.voiceId === null ? findProfile(settings.getState().activeVoiceId) : null;
    if (voice && voice.language !== book.language) setMismatch({ book, voice, play });
    else play().catch(showFailure);
  }

  async function show(bookId: string): Promise<void> {
    await player.open(bookId);
    navigation.navigate('Player', undefined, { pop: true });
  }

  async function showAndPlay(bookId: string, from: StartingPoint): Promise<void> {
    await show(bookId);
    if (from === 'resume') await player.play();
    else if ('segmentIndex' in from) await player.playFrom(bookId, from);
    else await player.playChapter(bookId, from.chapterIndex);
  }

  function chooseVoice({ book }: Mismatch): void {
    setMismatch(null);
    navigation.navigate('VoicePicker', { bookId: book.id });
  }

  function playAnyway({ play }: Mismatch): void {
    setMismatch(null);
    play().catch(showFailure);
  }

  return {
    start: (book, from) => playOrAsk(book, () => showAndPlay(book.id, from)),
    showText(bookId) {
      settings.setState({ playerView: 'text' });
      show(bookId).catch(showFailure);
    },
    toggle() {
      const { book, status } = player.store.getState();
      if (status.kind === 'playing') player.pause();
      else if (book) playOrAsk(book, player.play);
    },
    question: mismatch && (
      <Prompt
        title={`This book is in ${languageName(mismatch.book.language)}`}
        text={`${mismatch.voice.name} speaks ${languageName(mismatch.voice.language)}, so many words will sound wrong.`}
        actions={[
          { label: 'Choose voice', onPress: () => chooseVoice(mismatch) },
          { label: `Use ${mismatch.voice.name} anyway`, onPress: () => playAnyway(mismatch) },
        ]}
        onClose={() => setMismatch(null)}
      />
    ),
  };
}
