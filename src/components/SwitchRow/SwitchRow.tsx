import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row, type RowProps } from '../Row';
import { useStyles } from './SwitchRow.styles';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'detail' | 'icon'> {
  on: boolean;
  onChange(on: boolean): void;
}

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export function SwitchRow({ on, onChange, ...row }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Row
      {...row}
      role="switch"
      aria-label={row.title}
      accessibilityHint={row.detail}
      aria-checked={on}
      onPress={() => onChange(!on)}
      trailing={
        <View style={[styles.track, on && styles.trackOn]}>
          <View style={[styles.knob, on && styles.knobOn]} />
        </View>
      }
    />
  );
}
