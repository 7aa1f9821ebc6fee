import { type ReactElement, useState } from 'react';
import type { AddResult } from '../books/addResult';
import { Prompt } from '../components/Prompt';
import { hasRoomForBook } from '../plan/gates';
import { useServices } from './useServices';
import { useStackNavigation } from './useStackNavigation';

type Refusal = Extract<AddResult, { kind: 'refused' }>;

const ADVICE: Partial<Record<Refusal['reason'], string>> = {
  protected: 'Many stores lock their books to their own app. Try a copy with no password or DRM.',
  'no-text': 'Try a copy in which you can select the words, rather than a scan.',
  'too-large': 'Try an edition with fewer pictures.',
};

interface AddBook {
  /** Shows the paywall, and answers false, when the plan has no room for another book. */
  ensureRoom(): boolean;
  showResult(result: AddResult): void;
  /** To be rendered: it says why a file was refused. */
  refusal: ReactElement | null;
}

/** What the picker, "Open with" and Discover have in common. */
export function useAddBook(): AddBook {
  const { library, plan, toasts } = useServices();
  const navigation = useStackNavigation();
  const [refused, setRefused] = useState<Refusal | null>(null);
  const dismiss = (): void => setRefused(null);

  function showResult(result: AddResult): void {
    if (result.kind === 'refused') setRefused(result);
    if (result.kind === 'libraryFull') navigation.navigate('Paywall', { reason: 'books' });
    if (result.kind === 'alreadyThere') {
      toasts.show('This book is already in your library.');
      navigation.navigate('BookDetail', { bookId: result.book.id });
    }
  }

  function ensureRoom(): boolean {
    const hasRoom = hasRoomForBook(plan.store.getState(), library.store.getState().books.length);
    if (!hasRoom) showResult({ kind: 'libraryFull' });
    return hasRoom;
  }

  function manageAudio(): void {
    dismiss();
    navigation.navigate('SavedAudio');
  }

  const refusal = refused && (
    <Prompt
      title="This book wasn't added"
      text={refused.message}
      advice={ADVICE[refused.reason]}
      actions={[
        refused.reason === 'disk-full'
          ? { label: 'Manage saved audio', onPress: manageAudio }
          : { label: 'Got it', onPress: dismiss },
      ]}
      onClose={dismiss}
    />
  );
  return { ensureRoom, showResult, refusal };
}
