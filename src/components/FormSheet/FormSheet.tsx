import { type ReactElement, useState } from 'react';
import { Prompt } from '../Prompt';
import { Sheet } from '../Sheet';
import type { SheetPanelProps } from '../SheetPanel';

interface FormSheetProps extends SheetPanelProps {
  isEdited: boolean;
  discardQuestion: string;
}

/**
 * Asks before typed text is lost. The form is mounted afresh after the question, or after another
 * sheet has covered it, so its owner keeps the draft.
 */
export function FormSheet(props: FormSheetProps): ReactElement {
  const { title, isEdited, discardQuestion, onClose, children } = props;
  const [isAsking, setIsAsking] = useState(false);
  const keepEditing = (): void => setIsAsking(false);

  if (isAsking) {
    return (
      <Prompt
        title={discardQuestion}
        text="What you typed has not been saved."
        actions={[
          { label: 'Keep editing', onPress: keepEditing },
          { label: 'Discard', onPress: onClose },
        ]}
        onClose={keepEditing}
      />
    );
  }
  return (
    <Sheet title={title} onClose={isEdited ? () => setIsAsking(true) : onClose}>
      {children}
    </Sheet>
  );
}
