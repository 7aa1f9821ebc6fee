import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { useStyles } from './Checkbox.styles';

export interface CheckboxProps {
  label: string;
  detail: string;
  checked: boolean;
  onChange(checked: boolean): void;
}

export function Checkbox({ label, detail, checked, onChange }: CheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      role="checkbox"
      aria-label={label}
      accessibilityHint={detail}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      <View style={[styles.box, checked && styles.checked]}>
        {checked && <Icon name="check" size={18} color="onAccent" />}
      </View>
      <View style={styles.words}>
        <AppText>{label}</AppText>
        <AppText variant="supporting" color="inkSoft">
          {detail}
        </AppText>
      </View>
    </Tappable>
  );
}
