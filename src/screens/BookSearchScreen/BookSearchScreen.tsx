import { useInfiniteQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Inset } from '../../components/Inset';
import { LongList } from '../../components/LongList';
import { PassageRow } from '../../components/PassageRow';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { TopBar } from '../../components/TopBar';
import { useListen } from '../../hooks/useListen';
import { useServices } from '../../hooks/useServices';
import { useSettled } from '../../hooks/useSettled';
import { ON_THE_PHONE } from '../../hooks/useStored';
import { useBook } from '../../hooks/useStores';
import type { Place } from '../../types/book';
import type { StackProps } from '../../types/routes';

const PAGE_SIZE = 30;
const TYPING_PAUSE_MS = 100;

export function BookSearchScreen({ navigation, route }: StackProps<'BookSearch'>): ReactElement {
  const { bookId } = route.params;
  const { library } = useServices();
  const book = useBook(bookId);
  const listen = useListen();
  const [typed, setTyped] = useState('');
  const query = useSettled(typed.trim(), TYPING_PAUSE_MS);

  const search = useInfiniteQuery({
    ...ON_THE_PHONE,
    queryKey: ['search', bookId, query],
    queryFn: ({ pageParam }) =>
      library.search(bookId, query, { after: pageParam, limit: PAGE_SIZE }),
    initialPageParam: undefined as Place | undefined,
    getNextPageParam: (page) => page.at(PAGE_SIZE - 1),
  });
  const results = search.data?.pages.flat() ?? [];
  const foundNothing = query !== '' && !search.isPlaceholderData;

  function playFrom({ chapterIndex, segmentIndex }: Place): void {
    Keyboard.dismiss();
    if (book) listen.start(book, { chapterIndex, segmentIndex });
  }

  return (
    <Screen>
      <TopBar title="Search this book" onLeave={navigation.goBack} />
      <Inset>
        <SearchField label="A word or a phrase" value={typed} onChange={setTyped} autoFocus />
      </Inset>
      {results.length > 0 ? (
        <LongList
          key={query}
          data={results}
          keyExtractor={(result) => `${result.chapterIndex}-${result.segmentIndex}`}
          renderItem={({ item }) => <PassageRow {...item} onPlay={() => playFrom(item)} />}
          onEndReached={() => {
            if (search.hasNextPage && !search.isFetching) void search.fetchNextPage();
          }}
        />
      ) : (
        <EmptyState
          picture="search"
          headline={foundNothing ? 'Not in this book' : 'Find your place'}
          text={
            foundNothing
              ? 'Try fewer or other words.'
              : 'Type words you remember, then tap a sentence to listen from there.'
          }
        />
      )}
      {listen.question}
    </Screen>
  );
}
