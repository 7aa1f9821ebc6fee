import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { arrangeBooks, type LibraryShelf } from '../../books/arrangeBooks';
import { BookTile } from '../../components/BookTile';
import { EmptyState } from '../../components/EmptyState';
import { LongList } from '../../components/LongList';
import { useServices } from '../../hooks/useServices';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useStored, useStoredRevision } from '../../hooks/useStored';
import { useIsReadOnly, useLibrary, useSettings } from '../../hooks/useStores';
import { space } from '../../theme';
import type { Book } from '../../types/book';
import { ManageBookSheet } from './ManageBookSheet';

const GUTTER = space.lg;
const NARROWEST_TILE = 110;
const ROW_COVER_WIDTH = 60;

const NOTHING_HERE: Record<LibraryShelf, string> = {
  all: 'No book matches',
  inProgress: 'No books in progress',
  finished: 'No finished books yet',
};

interface GridTileProps {
  book: Book;
  fraction: number;
  coverWidth: number;
  asRow: boolean;
  onManage(): void;
}

function GridTile({ book, ...tile }: GridTileProps): ReactElement {
  const { device } = useServices();
  const navigation = useStackNavigation();
  return (
    <BookTile
      {...tile}
      title={book.title}
      author={book.author}
      coverUri={book.coverPath && device.files.uri(book.coverPath)}
      readOnly={useIsReadOnly(book.id)}
      onOpen={() => navigation.navigate('BookDetail', { bookId: book.id })}
    />
  );
}

export function BookGrid({ query, shelf }: { query: string; shelf: LibraryShelf }): ReactElement {
  const { player } = useServices();
  const { width, fontScale } = useWindowDimensions();
  const [managedBook, setManagedBook] = useState<Book | null>(null);
  const allBooks = useLibrary((state) => state.books);
  const order = useSettings((state) => state.librarySort);
  const revision = useStoredRevision();
  const { data: progress = {} } = useStored(['progress', revision], player.progressByBook);

  const books = arrangeBooks(allBooks, { query, shelf, order, progress });
  const tileWidth = (width - 3 * GUTTER) / 2;
  // With large text, half the width is too little for a title.
  const asRows = tileWidth < NARROWEST_TILE * fontScale;

  return (
    <>
      {books.length === 0 ? (
        <EmptyState
          picture={query === '' ? 'book' : 'search'}
          headline={NOTHING_HERE[query === '' ? shelf : 'all']}
          text={
            shelf === 'all' ? 'Try fewer or other words.' : 'Choose All to see your other books.'
          }
        />
      ) : (
        <LongList
          // FlashList would keep the grid's heights when the text size changes.
          key={asRows ? 'rows' : 'grid'}
          data={books}
          numColumns={asRows ? 1 : 2}
          keyExtractor={(book) => book.id}
          contentContainerStyle={{ paddingHorizontal: GUTTER / 2 }}
          renderItem={({ item: book }) => (
            <GridTile
              book={book}
              fraction={progress[book.id] ?? 0}
              coverWidth={asRows ? ROW_COVER_WIDTH : tileWidth}
              asRow={asRows}
              onManage={() => setManagedBook(book)}
            />
          )}
        />
      )}
      {managedBook && <ManageBookSheet book={managedBook} onClose={() => setManagedBook(null)} />}
    </>
  );
}
