import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { type ColorName, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Tappable } from '../Tappable';
import { useStyles } from './Button.styles';

const LABEL_COLORS = {
  solid: 'onAccent',
  tinted: 'accent',
  outlined: 'ink',
  destructive: 'onAccent',
  plain: 'accent',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  look?: keyof typeof LABEL_COLORS;
  size?: 'compact' | 'regular' | 'large';
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  /** For a screen reader, where the label alone does not say which book or voice is meant. */
  spokenLabel?: string;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, look = 'solid', size = 'regular', icon, disabled, busy } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[look];
  return (
    <Tappable
      aria-label={props.spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, styles[look], styles[size]]}
    >
      {busy && <ActivityIndicator color={colors[color]} />}
      {icon && !busy && <Icon name={icon} size={18} color={color} filled={icon === 'play'} />}
      <AppText
        variant={size === 'compact' ? 'control' : 'strong'}
        color={color}
        centered
        style={styles.label}
      >
        {label}
      </AppText>
    </Tappable>
  );
}
