import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Tappable } from '../Tappable';
import { useStyles } from './ToolButton.styles';

interface ToolButtonProps {
  label: string;
  icon?: IconName;
  /** A figure shown beside the icon, or in its place. */
  value?: string;
  on?: boolean;
  onPress(): void;
}

/** A small control that shows its own state: tinted and filled while it is on. */
export function ToolButton({ label, icon, value, on, onPress }: ToolButtonProps): ReactElement {
  const styles = useStyles();
  const color = on ? 'accent' : 'ink';
  return (
    <Tappable aria-label={label} aria-selected={on} onPress={() => onPress()} style={styles.target}>
      <View style={[styles.pill, on && styles.on]}>
        {icon && <Icon name={icon} size={20} color={color} filled={on} />}
        {value !== undefined && (
          <AppText variant="control" color={color}>
            {value}
          </AppText>
        )}
      </View>
    </Tappable>
  );
}
