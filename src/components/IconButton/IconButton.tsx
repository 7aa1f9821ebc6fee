import type { ReactElement } from 'react';
import type { ColorName } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Tappable } from '../Tappable';
import { useStyles } from './IconButton.styles';

const ICON_COLORS = {
  plain: 'ink',
  tinted: 'accent',
  solid: 'onAccent',
} satisfies Record<string, ColorName>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  look?: keyof typeof ICON_COLORS;
  filled?: boolean;
  disabled?: boolean;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, label, onPress, look = 'plain', filled, disabled } = props;
  const styles = useStyles();
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.disc, styles[look]]}
    >
      <Icon name={icon} size={22} color={ICON_COLORS[look]} filled={filled} />
    </Tappable>
  );
}
