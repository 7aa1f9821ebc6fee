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

const NOTHING_HERE: Record<LibraryShelf, string> = {
  all: 'No book matches',
  inProgress: 'No books in progress',
  finished: 'No finished books yet',
};

interface GridTileProps {
  book: Book;
  fraction: number;
  coverWidth: number;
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
  const coverWidth = (width - 3 * GUTTER) / 2;
  // With large text, a title needs the whole width.
  const columnCount = coverWidth >= NARROWEST_TILE * fontScale ? 2 : 1;

  return (
    <>
      {books.length === 0 ? (
        <EmptyState
          picture={query === '' ? 'book' : 'search'}
          headline={NOTHING_HERE[query === '' ? shelf : 'all']}
          text={query === '' ? 'Choose All to see your books.' : 'Try fewer or other words.'}
        />
      ) : (
        <LongList
          data={books}
          numColumns={columnCount}
          keyExtractor={(book) => book.id}
          contentContainerStyle={{ paddingHorizontal: GUTTER / 2 }}
          renderItem={({ item: book }) => (
            <GridTile
              book={book}
              fraction={progress[book.id] ?? 0}
              coverWidth={coverWidth}
              onManage={() => setManagedBook(book)}
            />
          )}
        />
      )}
      {managedBook && <ManageBookSheet book={managedBook} onClose={() => setManagedBook(null)} />}
    </>
  );
}
