import { type ReactElement, useState } from 'react';
import { Button } from '../../components/Button';
import { Prompt } from '../../components/Prompt';
import { Sheet } from '../../components/Sheet';
import type { Respelling } from '../../db/respellings';
import { useServices } from '../../hooks/useServices';
import { RespellForm } from './RespellForm';

interface RespellSheetProps {
  /** A new one has no `sayAs`, and may have no word. */
  initial: Respelling;
  onClose(): void;
}

export function RespellSheet({ initial, onClose }: RespellSheetProps): ReactElement {
  const { player, showFailure } = useServices();
  const [draft, setDraft] = useState(initial);
  const [isLeaving, setLeaving] = useState(false);
  const isEdited = draft.word !== initial.word || draft.sayAs !== initial.sayAs;

  function closeAfter(change: Promise<void>): void {
    change.then(onClose).catch(showFailure);
  }

  if (isLeaving) {
    return (
      <Prompt
        title="Discard this respelling?"
        text="What you typed has not been saved."
        actions={[
          { label: 'Keep editing', onPress: () => setLeaving(false) },
          { label: 'Discard', onPress: onClose },
        ]}
        onClose={() => setLeaving(false)}
      />
    );
  }
  return (
    <Sheet
      title={initial.word === '' ? 'Respell a word' : `Respell “${initial.word}”`}
      onClose={isEdited ? () => setLeaving(true) : onClose}
    >
      <RespellForm
        initial={draft}
        asksForWord={initial.word === ''}
        onChange={setDraft}
        onSave={() => closeAfter(player.respellings.save({ ...draft, word: draft.word.trim() }))}
      />
      {initial.sayAs !== '' && (
        <Button
          label="Remove this respelling"
          look="plain"
          onPress={() => closeAfter(player.respellings.remove(initial.word))}
        />
      )}
    </Sheet>
  );
}
