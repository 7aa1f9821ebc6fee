import { type ReactElement, useState } from 'react';
import { Button } from '../../components/Button';
import { FormSheet } from '../../components/FormSheet';
import { TextField } from '../../components/TextField';
import { useServices } from '../../hooks/useServices';
import type { Book } from '../../types/book';

const MAX_TITLE_LENGTH = 200;

interface TitleFormProps {
  initial: string;
  onChange(title: string): void;
  onSave(title: string): void;
}

function TitleForm({ initial, onChange, onSave }: TitleFormProps): ReactElement {
  const [title, setTitle] = useState(initial);
  const [error, setError] = useState<string>();

  function edit(text: string): void {
    setTitle(text);
    setError(undefined);
    onChange(text);
  }

  function save(): void {
    if (title.trim() === '') setError('Enter a title');
    else onSave(title);
  }

  return (
    <>
      <TextField
        label="Title"
        value={title}
        error={error}
        onChangeText={edit}
        onSubmitEditing={save}
        maxLength={MAX_TITLE_LENGTH}
        enterKeyHint="done"
        autoFocus
      />
      <Button label="Save" onPress={save} />
    </>
  );
}

export function RenameSheet({ book, onClose }: { book: Book; onClose(): void }): ReactElement {
  const { library, player, showFailure } = useServices();
  const [draft, setDraft] = useState(book.title);

  async function rename(title: string): Promise<void> {
    await library.rename(book.id, title);
    // Opening the book again brings its new title to the mini player and the lock screen.
    if (player.store.getState().book?.id === book.id) await player.open(book.id);
    onClose();
  }

  return (
    <FormSheet
      title="Rename book"
      discardQuestion="Discard the new title?"
      isEdited={draft !== book.title}
      onClose={onClose}
    >
      <TitleForm
        initial={draft}
        onChange={setDraft}
        onSave={(title) => rename(title).catch(showFailure)}
      />
    </FormSheet>
  );
}
