import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from './StepDots.styles';

export function StepDots({ count, current }: { count: number; current: number }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible aria-label={`Step ${current + 1} of ${count}`} style={styles.dots}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.dot, index === current && styles.current]} />
      ))}
    </View>
  );
}
