import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { snapToStep, type SteppedRange } from '../../utils/steppedRange';

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface AdjustableProps {
  label: string;
  valueText: string;
  value: number;
  range: SteppedRange;
  onChange(value: number): void;
  children: ReactNode;
}

/** Lets a screen reader swipe a dragged control one step at a time and hear its value. */
export function Adjustable(props: AdjustableProps): ReactElement {
  const { label, valueText, value, range, onChange, children } = props;
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={STEP_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => {
        const step = nativeEvent.actionName === 'increment' ? range.step : -range.step;
        onChange(snapToStep(value + step, range));
      }}
    >
      {children}
    </View>
  );
}
