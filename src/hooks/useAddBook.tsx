import { type ReactElement, useState } from 'react';
import type { AddResult } from '../books/addResult';
import { Prompt } from '../components/Prompt';
import { hasRoomForBook } from '../plan/gates';
import { useServices } from './useServices';
import { useStackNavigation } from './useStackNavigation';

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
  const [message, setMessage] = useState<string | null>(null);
  const dismiss = (): void => setMessage(null);

  function showResult(result: AddResult): void {
    if (result.kind === 'refused') setMessage(result.message);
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

  const refusal =
    message === null ? null : (
      <Prompt
        title="This book wasn't added"
        text={message}
        actions={[{ label: 'Go back', onPress: dismiss }]}
        onClose={dismiss}
      />
    );
  return { ensureRoom, showResult, refusal };
}
