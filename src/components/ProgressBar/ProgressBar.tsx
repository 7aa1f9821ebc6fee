import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from './ProgressBar.styles';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Left out where the words beside the bar say as much. Screen readers then pass over it. */
  label?: string;
}

export function ProgressBar({ fraction, label }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(fraction * 100)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
    </View>
  );
}
