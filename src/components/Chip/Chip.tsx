import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Tappable } from '../Tappable';
import { useStyles } from './Chip.styles';

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  selected?: boolean;
  spokenLabel?: string;
}

export function Chip({ label, onPress, icon, selected, spokenLabel }: ChipProps): ReactElement {
  const styles = useStyles();
  const color = selected ? 'accent' : 'ink';
  // Colour is never the only cue, so a selected chip with no icon of its own gets a tick.
  const shownIcon = icon ?? (selected ? 'check' : null);
  return (
    <Tappable
      aria-label={spokenLabel ?? label}
      aria-selected={selected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        {shownIcon && <Icon name={shownIcon} size={16} color={color} />}
        <AppText variant="control" color={color} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Tappable>
  );
}
