import { type ReactElement, useContext, useRef, useState } from 'react';
import type { LibraryShelf } from '../../books/arrangeBooks';
import { ChipStrip } from '../../components/ChipStrip';
import { IconButton } from '../../components/IconButton';
import { Inset } from '../../components/Inset';
import { ProgressCard } from '../../components/ProgressCard';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SheetHold } from '../../components/SheetHost';
import { TopBar } from '../../components/TopBar';
import { useAddBook } from '../../hooks/useAddBook';
import { useBackButton } from '../../hooks/useBackButton';
import { useServices } from '../../hooks/useServices';
import { useLibrary } from '../../hooks/useStores';
import type { TabProps } from '../../types/routes';
import { BookGrid } from './BookGrid';
import { NoBooksYet } from './NoBooksYet';
import { SortSheet } from './SortSheet';

const SHELVES: { value: LibraryShelf; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'inProgress', label: 'In progress' },
  { value: 'finished', label: 'Finished' },
];

function ImportProgress(): ReactElement | null {
  const { library } = useServices();
  const importing = useLibrary((state) => state.importing);
  if (!importing) return null;
  return (
    <Inset>
      <ProgressCard
        title="Importing"
        detail={importing.name}
        detailLines={2}
        fraction={importing.fraction}
        action={{ label: 'Cancel', spokenLabel: 'Cancel import', onPress: library.cancelImport }}
      />
    </Inset>
  );
}

export function LibraryScreen({ navigation }: TabProps<'Library'>): ReactElement {
  const { device, library, showFailure } = useServices();
  const { ensureRoom, showResult, refusal } = useAddBook();
  const holdSheets = useContext(SheetHold);
  const isPicking = useRef(false);
  const hasBooks = useLibrary((state) => state.books.length > 0);
  const [shelf, setShelf] = useState<LibraryShelf>('all');
  // Null while the search field is put away.
  const [query, setQuery] = useState<string | null>(null);
  const [isSorting, setIsSorting] = useState(false);
  useBackButton(query !== null, () => setQuery(null));

  function setPicking(picking: boolean): void {
    isPicking.current = picking;
    holdSheets(picking);
  }

  async function pickAndImport(): Promise<void> {
    // The picker is slow to open, and refuses a second tap with an error.
    if (isPicking.current || !ensureRoom()) return;
    setPicking(true);
    const file = await device.pickBook().finally(() => setPicking(false));
    if (!file) return;
    setShelf('all');
    setQuery(null);
    showResult(await library.add(file));
  }
  const importBook = (): void => void pickAndImport().catch(showFailure);

  return (
    <Screen docked>
      <TopBar title="Library">
        {hasBooks && (
          <>
            <IconButton
              icon={query === null ? 'search' : 'close'}
              label={query === null ? 'Search library' : 'Close search'}
              onPress={() => setQuery(query === null ? '' : null)}
            />
            <IconButton icon="sort" label="Sort library" onPress={() => setIsSorting(true)} />
          </>
        )}
        <IconButton icon="add" label="Add a book" look="solid" onPress={importBook} />
      </TopBar>
      <ImportProgress />
      {hasBooks ? (
        <>
          {query !== null && (
            <Inset>
              <SearchField label="Title or author" value={query} onChange={setQuery} autoFocus />
            </Inset>
          )}
          <ChipStrip options={SHELVES} selected={shelf} onSelect={setShelf} />
          <BookGrid query={query ?? ''} shelf={shelf} />
        </>
      ) : (
        <NoBooksYet onImport={importBook} onBrowse={() => navigation.navigate('Discover')} />
      )}
      {isSorting && <SortSheet onClose={() => setIsSorting(false)} />}
      {refusal}
    </Screen>
  );
}
