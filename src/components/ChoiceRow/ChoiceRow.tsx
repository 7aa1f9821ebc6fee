import type { ReactElement } from 'react';
import { Icon } from '../Icon';
import { Row, type RowProps } from '../Row';

interface ChoiceRowProps extends Pick<RowProps, 'title' | 'detail' | 'value' | 'icon'> {
  chosen: boolean;
  onPress(): void;
}

/** One of several rows of which one is chosen. */
export function ChoiceRow({ chosen, ...row }: ChoiceRowProps): ReactElement {
  return (
    <Row
      {...row}
      role="radio"
      aria-checked={chosen}
      trailing={chosen ? <Icon name="check" size={20} color="accent" besideText /> : null}
    />
  );
}
