import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Illustration } from '../../components/Illustration';
import { useLibrary } from '../../hooks/useStores';

interface NoBooksYetProps {
  onImport(): void;
  onBrowse(): void;
}

export function NoBooksYet({ onImport, onBrowse }: NoBooksYetProps): ReactElement {
  const isImporting = useLibrary((state) => state.importing !== null);
  const shelf = <Illustration name="shelf" />;
  if (isImporting) return <EmptyState picture={shelf} headline="Your book is on its way" />;
  return (
    <EmptyState
      picture={shelf}
      headline="Import a book or browse free books"
      text="Turn an EPUB or a PDF into an audiobook."
      actions={[
        { label: 'Import a book', icon: 'add', onPress: onImport },
        { label: 'Browse free books', icon: 'compass', look: 'tinted', onPress: onBrowse },
      ]}
    />
  );
}
