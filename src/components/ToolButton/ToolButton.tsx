import type { ReactElement } from 'react';
import { LARGE_TEXT_SCALE, textStyles } from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Tappable } from '../Tappable';
import { useStyles } from './ToolButton.styles';

/** As tall as a figure, so that the captions of a row line up. */
const ICON_SIZE = textStyles.strong.lineHeight;

interface ToolButtonProps {
  label: string;
  icon?: IconName;
  /** Shown in place of an icon. */
  figure?: string;
  caption?: string;
  on?: boolean;
  onPress(): void;
}

/** A small control that shows its own state: tinted and filled while it is on. */
export function ToolButton(props: ToolButtonProps): ReactElement {
  const { label, icon, figure, caption, on, onPress } = props;
  const styles = useStyles();
  const color = on ? 'accent' : 'ink';
  return (
    <Tappable
      aria-label={label}
      aria-selected={on}
      onPress={() => onPress()}
      style={[styles.tool, on && styles.on]}
    >
      {icon && <Icon name={icon} size={ICON_SIZE} color={color} filled={on} />}
      {figure !== undefined && (
        <AppText variant="strong" color={color} maxFontSizeMultiplier={LARGE_TEXT_SCALE}>
          {figure}
        </AppText>
      )}
      {caption !== undefined && (
        <AppText
          variant="caption"
          color={on ? 'accent' : 'inkSoft'}
          maxFontSizeMultiplier={LARGE_TEXT_SCALE}
        >
          {caption}
        </AppText>
      )}
    </Tappable>
  );
}
