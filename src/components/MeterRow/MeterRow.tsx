import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '../ProgressBar';
import { Row, type RowProps } from '../Row';
import { styles } from './MeterRow.styles';

interface MeterRowProps extends Pick<RowProps, 'title' | 'detail' | 'value' | 'icon'> {
  /** From 0 to 1. */
  fraction: number;
}

/** A row with a bar under its words. */
export function MeterRow({ fraction, ...row }: MeterRowProps): ReactElement {
  return (
    <View>
      <Row {...row} />
      <View style={styles.bar}>
        <ProgressBar fraction={fraction} />
      </View>
    </View>
  );
}
