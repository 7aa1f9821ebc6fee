import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { styles } from './ScrollBody.styles';

/** A screen's scrolling content, with the usual margins and gaps. */
export function ScrollBody({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}
