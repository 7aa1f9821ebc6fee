import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Inset } from '../../components/Inset';
import { LongList } from '../../components/LongList';
import { Notice } from '../../components/Notice';
import { PassageRow } from '../../components/PassageRow';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useListen } from '../../hooks/useListen';
import { useServices } from '../../hooks/useServices';
import { useStored } from '../../hooks/useStored';
import { useBook } from '../../hooks/useStores';
import type { Bookmark } from '../../types/library';
import type { StackProps } from '../../types/routes';

export function BookmarksScreen({ navigation, route }: StackProps<'Bookmarks'>): ReactElement {
  const { bookId } = route.params;
  const { library, showFailure } = useServices();
  const book = useBook(bookId);
  const listen = useListen();
  // The Player may add one while it covers this screen.
  const isFocused = useIsFocused();
  const bookmarks = useStored(['bookmarks', bookId, isFocused], () =>
    library.bookmarks.list(bookId),
  );

  const [removed, setRemoved] = useState<Bookmark | null>(null);

  async function remove(bookmark: Bookmark): Promise<void> {
    await library.bookmarks.remove(bookId, bookmark);
    setRemoved(bookmark);
    await bookmarks.refetch();
  }

  async function putBack(bookmark: Bookmark): Promise<void> {
    await library.bookmarks.add(bookId, bookmark);
    setRemoved(null);
    await bookmarks.refetch();
  }

  function renderBookmark(bookmark: Bookmark): ReactElement {
    const { chapterIndex, segmentIndex, chapterTitle, sentence } = bookmark;
    return (
      <PassageRow
        chapterTitle={chapterTitle}
        sentence={sentence}
        onPlay={() => book && listen.start(book, { chapterIndex, segmentIndex })}
        trailing={
          <IconButton
            icon="trash"
            label={`Remove the bookmark in ${chapterTitle}`}
            onPress={() => remove(bookmark).catch(showFailure)}
          />
        }
      />
    );
  }

  return (
    <Screen>
      <TopBar title="Bookmarks" onLeave={navigation.goBack} />
      {bookmarks.data?.length === 0 ? (
        <EmptyState
          picture="bookmark"
          headline="No bookmarks yet"
          text="While you listen, tap the bookmark to keep a sentence here."
        />
      ) : (
        <LongList
          data={bookmarks.data}
          keyExtractor={(bookmark) => `${bookmark.chapterIndex}-${bookmark.segmentIndex}`}
          renderItem={({ item }) => renderBookmark(item)}
        />
      )}
      {removed && (
        <Inset>
          <Notice
            key={removed.createdAt}
            icon="bookmark"
            text="Bookmark removed."
            actions={[{ label: 'Undo', onPress: () => putBack(removed).catch(showFailure) }]}
            onDismiss={() => setRemoved(null)}
          />
        </Inset>
      )}
      {listen.question}
    </Screen>
  );
}
