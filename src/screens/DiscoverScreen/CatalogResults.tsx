import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CATALOG_PAGE_SIZE } from '../../api/contract';
import { TimedOutError } from '../../api/errors';
import { AppText } from '../../components/AppText';
import { CatalogRowSkeleton } from '../../components/CatalogRow';
import { EmptyState } from '../../components/EmptyState';
import { Inset } from '../../components/Inset';
import { LongList } from '../../components/LongList';
import { Notice } from '../../components/Notice';
import { useServices } from '../../hooks/useServices';
import { CatalogEntry } from './CatalogEntry';
import { styles } from './DiscoverScreen.styles';
import type { CatalogDownloads } from './useCatalogDownloads';

const SKELETON_ROWS = [1, 2, 3, 4, 5, 6];

interface CatalogResultsProps {
  query: string;
  language: string | null;
  downloads: CatalogDownloads;
}

export function CatalogResults({ query, language, downloads }: CatalogResultsProps): ReactElement {
  const { api } = useServices();
  const results = useInfiniteQuery({
    queryKey: ['catalog', query, language],
    queryFn: ({ pageParam, signal }) => api.catalog({ query, language, page: pageParam }, signal),
    initialPageParam: 1,
    getNextPageParam: (page, pages) => (page.length < CATALOG_PAGE_SIZE ? null : pages.length + 1),
    // This is mounted only while the phone is online, so coming back online asks again.
    networkMode: 'always',
    gcTime: 0,
  });
  const books = results.data?.pages.flat();
  const failure =
    results.error instanceof TimedOutError ? 'This is taking too long' : "Free books didn't load";

  if (!books && results.isFetching) {
    return (
      <View accessible aria-label="Loading free books" style={styles.loading}>
        <Inset>
          {SKELETON_ROWS.map((row) => (
            <CatalogRowSkeleton key={row} />
          ))}
        </Inset>
      </View>
    );
  }
  if (!books) {
    return (
      <EmptyState
        picture="alert"
        headline={failure}
        text="Your own books still play. Try again in a moment."
        actions={[{ label: 'Retry', onPress: results.refetch }]}
      />
    );
  }
  if (books.length === 0) {
    return (
      <EmptyState
        picture="search"
        headline="No books found"
        text={language === null ? 'Try fewer or other words.' : 'Try another language.'}
      />
    );
  }

  function footer(): ReactElement {
    if (results.isFetchingNextPage) return <CatalogRowSkeleton />;
    if (results.isFetchNextPageError) {
      const retry = { label: 'Retry', onPress: results.fetchNextPage };
      return <Notice icon="alert" text="More books didn't load." actions={[retry]} />;
    }
    return (
      <AppText variant="supporting" color="inkSoft" centered>
        Public-domain books from Project Gutenberg
      </AppText>
    );
  }

  return (
    <LongList
      data={books}
      keyExtractor={(book) => String(book.id)}
      renderItem={({ item: book }) => <CatalogEntry book={book} downloads={downloads} />}
      onEndReached={() => {
        if (results.hasNextPage && !results.isFetching && !results.isError) {
          void results.fetchNextPage();
        }
      }}
      ListHeaderComponent={
        <AppText role="heading" variant="sectionLabel" color="inkSoft" style={styles.heading}>
          {query === '' ? 'Popular titles' : 'Results'}
        </AppText>
      }
      ListFooterComponent={footer()}
      ListFooterComponentStyle={!results.isFetchingNextPage && styles.footer}
    />
  );
}
