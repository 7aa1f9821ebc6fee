import { type ReactElement, useState } from 'react';
import { Prompt } from '../../components/Prompt';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { useServices } from '../../hooks/useServices';
import type { Book } from '../../types/book';
import { RenameSheet } from './RenameSheet';

interface ManageBookProps {
  book: Book;
  onClose(): void;
}

export function ManageBookSheet({ book, onClose }: ManageBookProps): ReactElement {
  const { library, showFailure } = useServices();
  const [step, setStep] = useState<'choose' | 'rename' | 'delete'>('choose');

  function deleteBook(): void {
    onClose();
    library.remove(book.id).catch(showFailure);
  }

  switch (step) {
    case 'choose':
      return (
        <Sheet title={book.title} onClose={onClose}>
          <RowGroup>
            <Row icon="pencil" title="Rename" onPress={() => setStep('rename')} />
            <Row icon="trash" title="Delete" destructive onPress={() => setStep('delete')} />
          </RowGroup>
        </Sheet>
      );
    case 'rename':
      return <RenameSheet book={book} onClose={onClose} />;
    case 'delete':
      return (
        <Prompt
          title="Delete this book?"
          subject={book.title}
          text="Its audio, your bookmarks and your place in it will be deleted too."
          actions={[
            { label: 'Delete book', look: 'destructive', onPress: deleteBook },
            { label: 'Keep it', onPress: onClose },
          ]}
          onClose={onClose}
        />
      );
  }
}
