import type { ReactElement } from 'react';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { styles } from './SkipButton.styles';

interface SkipButtonProps {
  direction: 'back' | 'forward';
  onPress(): void;
}

export function SkipButton({ direction, onPress }: SkipButtonProps): ReactElement {
  return (
    <Tappable
      aria-label={`Skip ${direction} 15 seconds`}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={direction === 'back' ? 'skipBack' : 'skipForward'} size={34} />
      <AppText variant="caption" maxFontSizeMultiplier={1} style={styles.seconds}>
        15
      </AppText>
    </Tappable>
  );
}
