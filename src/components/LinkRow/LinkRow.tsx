import type { ReactElement } from 'react';
import { AppText } from '../AppText';
import { Tappable } from '../Tappable';
import { styles } from './LinkRow.styles';

interface LinkRowProps {
  title: string;
  detail?: string;
  address: string;
  onPress(): void;
}

/** A row that leads out of the app, and shows where to. */
export function LinkRow({ title, detail, address, onPress }: LinkRowProps): ReactElement {
  return (
    <Tappable role="link" onPress={() => onPress()} style={styles.row}>
      <AppText>{title}</AppText>
      {detail !== undefined && (
        <AppText variant="supporting" color="inkSoft">
          {detail}
        </AppText>
      )}
      <AppText variant="supporting" color="accent" style={styles.address}>
        {address}
      </AppText>
    </Tappable>
  );
}
