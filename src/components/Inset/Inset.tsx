import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { styles } from './Inset.styles';

/** Gives something outside a list the screen's side margins. */
export function Inset({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.inset}>{children}</View>;
}
