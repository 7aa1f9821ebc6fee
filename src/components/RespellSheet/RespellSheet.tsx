import { type ReactElement, useState } from 'react';
import { Button } from '../Button';
import { FormSheet } from '../FormSheet';
import { type Draft, RespellForm, type RespellFormProps } from '../RespellForm';

interface RespellSheetProps extends Pick<RespellFormProps, 'onHear' | 'onSave'> {
  /** A new one has no `sayAs`, and may have no word. */
  initial: Draft;
  onRemove(): void;
  onClose(): void;
}

export function RespellSheet(props: RespellSheetProps): ReactElement {
  const { initial, onHear, onSave, onRemove, onClose } = props;
  const [draft, setDraft] = useState(initial);
  return (
    <FormSheet
      title={initial.word === '' ? 'Respell a word' : `Respell “${initial.word}”`}
      discardQuestion="Discard this respelling?"
      isEdited={draft.word !== initial.word || draft.sayAs !== initial.sayAs}
      onClose={onClose}
    >
      <RespellForm
        initial={draft}
        asksForWord={initial.word === ''}
        onChange={setDraft}
        onHear={onHear}
        onSave={onSave}
      />
      {initial.sayAs !== '' && (
        <Button label="Remove this respelling" look="plain" onPress={onRemove} />
      )}
    </FormSheet>
  );
}
