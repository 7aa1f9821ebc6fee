import { type ReactElement, useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../theme';
import { AppText } from '../AppText';
import { Tappable } from '../Tappable';
import { useStyles } from './Toast.styles';

const SHOWN_MS = 5000;

interface ToastProps {
  toast: { text: string };
  onDismiss(): void;
}

/** Sits just under the top bar, where it covers neither Back nor the player's controls. */
export function Toast({ toast, onDismiss }: ToastProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    const timer = setTimeout(onDismiss, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast, onDismiss]);

  return (
    <Tappable
      accessibilityHint="Dismisses the message"
      onPress={onDismiss}
      style={[styles.toast, { top: insets.top + space.vast }]}
    >
      <AppText color="paper">{toast.text}</AppText>
    </Tappable>
  );
}
