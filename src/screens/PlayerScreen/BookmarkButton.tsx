import { type ReactElement, useEffect, useState } from 'react';
import { Announcement } from '../../components/Announcement';
import { IconButton } from '../../components/IconButton';
import { useServices } from '../../hooks/useServices';

const CONFIRMS_FOR_MS = 2000;

/** It confirms by filling in, because a toast would cover read-along's word. */
export function BookmarkButton({ bookId }: { bookId: string }): ReactElement {
  const { player, library, showFailure } = useServices();
  const [isAdded, setIsAdded] = useState(false);

  useEffect(() => {
    if (!isAdded) return;
    const timer = setTimeout(() => setIsAdded(false), CONFIRMS_FOR_MS);
    return () => clearTimeout(timer);
  }, [isAdded]);

  function add(): void {
    const { place } = player.store.getState();
    library.bookmarks.add(bookId, place).then(() => setIsAdded(true), showFailure);
  }

  return (
    <>
      <IconButton
        icon="bookmark"
        label="Add a bookmark"
        look={isAdded ? 'solid' : 'plain'}
        filled={isAdded}
        onPress={add}
      />
      {isAdded && <Announcement text="Bookmark added" />}
    </>
  );
}
