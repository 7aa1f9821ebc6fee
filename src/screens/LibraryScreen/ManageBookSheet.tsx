import { type ReactElement, useState } from 'react';
import { Button } from '../../components/Button';
import { Prompt } from '../../components/Prompt';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useServices } from '../../hooks/useServices';
import type { Book } from '../../types/book';

const MAX_TITLE_LENGTH = 200;

interface ManageBookProps {
  book: Book;
  onClose(): void;
}

function RenameForm({ book, onClose }: ManageBookProps): ReactElement {
  const { library, player, showFailure } = useServices();
  const [title, setTitle] = useState(book.title);
  const [error, setError] = useState<string>();

  async function save(): Promise<void> {
    if (title.trim() === '') return setError('Enter a title');
    try {
      await library.rename(book.id, title);
      if (player.store.getState().book?.id === book.id) await player.open(book.id);
      onClose();
    } catch (failure) {
      setError("The title wasn't saved");
      showFailure(failure);
    }
  }

  return (
    <>
      <TextField
        label="Title"
        value={title}
        error={error}
        onChangeText={setTitle}
        onSubmitEditing={save}
        maxLength={MAX_TITLE_LENGTH}
        enterKeyHint="done"
        autoFocus
      />
      <Button label="Save" onPress={save} />
    </>
  );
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
      return (
        <Sheet title="Rename book" onClose={onClose}>
          <RenameForm book={book} onClose={onClose} />
        </Sheet>
      );
    case 'delete':
      return (
        <Prompt
          title="Delete this book?"
          text={`${book.title} will leave your library, with its audio, your bookmarks and your place in it.`}
          actions={[
            { label: 'Delete book', look: 'destructive', onPress: deleteBook },
            { label: 'Keep it', onPress: onClose },
          ]}
          onClose={onClose}
        />
      );
  }
}
