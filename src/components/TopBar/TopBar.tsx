import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { LARGE_TEXT_SCALE } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { styles } from './TopBar.styles';

interface TopBarProps {
  title?: string;
  /** Left out on a tab, whose title is then set large. */
  onLeave?(): void;
  leaveIcon?: 'back' | 'down' | 'close';
  /** Actions, at the trailing end. */
  children?: ReactNode;
}

export function TopBar(props: TopBarProps): ReactElement {
  const { title, onLeave, leaveIcon = 'back', children } = props;
  return (
    <View style={[styles.bar, !onLeave && styles.tabBar]}>
      {onLeave && (
        <IconButton
          icon={leaveIcon}
          label={leaveIcon === 'back' ? 'Back' : 'Close'}
          onPress={onLeave}
        />
      )}
      <View style={[styles.title, !onLeave && styles.tabTitle]}>
        {title !== undefined && (
          <AppText
            role="heading"
            variant={onLeave ? 'title' : 'display'}
            maxFontSizeMultiplier={onLeave ? LARGE_TEXT_SCALE : 1.2}
          >
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}
