import type { ReactElement } from 'react';
import type { CatalogBook } from '../../api/contract';
import type { ButtonProps } from '../../components/Button';
import { CatalogRow } from '../../components/CatalogRow';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useLibrary } from '../../hooks/useStores';
import { languageName } from '../../utils/languageName';
import type { CatalogDownloads } from './useCatalogDownloads';

interface CatalogEntryProps {
  book: CatalogBook;
  downloads: CatalogDownloads;
}

export function CatalogEntry({ book, downloads }: CatalogEntryProps): ReactElement {
  const navigation = useStackNavigation();
  const bookId = useLibrary(({ books }) => books.find((one) => one.catalogId === book.id)?.id);
  const download = downloads.byBookId[book.id];

  function action(): ButtonProps {
    if (bookId !== undefined) {
      return { label: 'Open', onPress: () => navigation.navigate('BookDetail', { bookId }) };
    }
    if (download?.kind === 'underWay') {
      const busy = download.fraction === 1;
      return {
        label: busy ? 'Adding' : 'Cancel',
        look: 'outlined',
        busy,
        onPress: download.cancel,
      };
    }
    const label = download ? 'Retry' : 'Download';
    return { label, look: 'tinted', onPress: () => downloads.start(book) };
  }

  return (
    <CatalogRow
      title={book.title}
      author={book.author}
      language={languageName(book.language)}
      coverUrl={book.coverUrl}
      fraction={download?.kind === 'underWay' ? download.fraction : null}
      failure={download?.kind === 'failed' ? download.message : null}
      action={action()}
    />
  );
}
