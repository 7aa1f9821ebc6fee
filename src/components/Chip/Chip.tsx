import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LARGE_TEXT_SCALE } from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Tappable } from '../Tappable';
import { useStyles } from './Chip.styles';

const ONE_SHORT_LINE = { numberOfLines: 1, maxFontSizeMultiplier: LARGE_TEXT_SCALE };

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  selected?: boolean;
  spokenLabel?: string;
  /** Keeps to one line, and gives way to the controls beside it. */
  inBar?: boolean;
}

export function Chip(props: ChipProps): ReactElement {
  const { label, onPress, icon, selected, spokenLabel, inBar } = props;
  const styles = useStyles();
  const color = selected ? 'accent' : 'ink';
  // Colour is never the only cue, so a selected chip with no icon of its own gets a tick.
  const shownIcon = icon ?? (selected ? 'check' : null);
  return (
    <Tappable
      aria-label={spokenLabel ?? label}
      aria-selected={selected}
      onPress={() => onPress()}
      style={[styles.target, inBar && styles.shrinking]}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        {shownIcon && <Icon name={shownIcon} size={16} color={color} />}
        <AppText
          variant="control"
          color={color}
          style={styles.shrinking}
          {...(inBar && ONE_SHORT_LINE)}
        >
          {label}
        </AppText>
      </View>
    </Tappable>
  );
}
