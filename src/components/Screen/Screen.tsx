import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStyles } from './Screen.styles';

interface ScreenProps {
  /** A tab bar or a dock below already keeps clear of the home bar. */
  docked?: boolean;
  children: ReactNode;
}

/** Paper that keeps its content clear of the status bar, the home bar and the keyboard. */
export function Screen({ docked = false, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.paper}>
      <SafeAreaView edges={docked ? ['top', 'left', 'right'] : undefined} style={styles.content}>
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}
