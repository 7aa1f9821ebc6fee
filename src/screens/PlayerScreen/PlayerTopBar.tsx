import { type ReactElement, useState } from 'react';
import { IconButton } from '../../components/IconButton';
import { TopBar } from '../../components/TopBar';
import { useListen } from '../../hooks/useListen';
import { useServices } from '../../hooks/useServices';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { usePlayer } from '../../hooks/useStores';
import type { Book } from '../../types/book';
import { BookmarkButton } from './BookmarkButton';
import { ChapterSheet } from './ChapterSheet';
import { MoreSheet } from './MoreSheet';
import { usePlayerView } from './usePlayerView';

export function PlayerTopBar({ book }: { book: Book }): ReactElement {
  const { player } = useServices();
  const navigation = useStackNavigation();
  const listen = useListen();
  const { view, show } = usePlayerView();
  const hasWayBack = usePlayer(({ wayBack }) => wayBack !== null);
  const [sheet, setSheet] = useState<'chapters' | 'more' | null>(null);
  const closeSheet = (): void => setSheet(null);

  function playChapter(chapterIndex: number): void {
    closeSheet();
    listen.start(book, { chapterIndex });
  }

  return (
    <TopBar leaveIcon="down" onLeave={navigation.goBack}>
      {hasWayBack && (
        <IconButton
          icon="undo"
          label="Go back to where you were"
          look="tinted"
          onPress={player.goBack}
        />
      )}
      {view === 'cover' ? (
        <IconButton icon="document" label="Show the text" onPress={() => show('text')} />
      ) : (
        <IconButton icon="book" label="Show the cover" onPress={() => show('cover')} />
      )}
      <BookmarkButton bookId={book.id} />
      <IconButton icon="list" label="Chapters" onPress={() => setSheet('chapters')} />
      <IconButton icon="more" label="More" onPress={() => setSheet('more')} />
      {sheet === 'chapters' && (
        <ChapterSheet bookId={book.id} onChoose={playChapter} onClose={closeSheet} />
      )}
      {sheet === 'more' && <MoreSheet book={book} onClose={closeSheet} />}
      {listen.question}
    </TopBar>
  );
}
