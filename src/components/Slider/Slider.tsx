import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { snapToStep, type SteppedRange } from '../../utils/steppedRange';
import { Adjustable } from '../Adjustable';
import { KNOB_SIZE, useStyles } from './Slider.styles';

const DRAG_SLOP = 6;

interface SliderProps {
  label: string;
  /** The value as a screen reader says it. */
  valueText: string;
  value: number;
  range: SteppedRange;
  /** Called when the finger lifts, or a screen reader takes a step. */
  onChange(value: number): void;
  /** Called with the value under the finger, and with null when it lifts. */
  onDrag?(value: number | null): void;
}

export function Slider(props: SliderProps): ReactElement {
  const { value, range, onChange, onDrag } = props;
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [dragged, setDragged] = useState<number | null>(null);
  const span = range.max - range.min;

  function valueAt(x: number): number {
    return snapToStep(range.min + ((x - KNOB_SIZE / 2) / (width - KNOB_SIZE)) * span, range);
  }

  function drag(to: number | null): void {
    setDragged(to);
    onDrag?.(to);
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
    .onUpdate((event) => drag(valueAt(event.x)))
    .onEnd((event, completed) => {
      if (completed) onChange(valueAt(event.x));
    })
    .onFinalize(() => drag(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart((event) => onChange(valueAt(event.x)));

  const percent = span > 0 ? (100 * ((dragged ?? value) - range.min)) / span : 0;
  return (
    <Adjustable {...props}>
      <GestureDetector gesture={Gesture.Race(pan, tap)}>
        <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={styles.target}>
          <View style={styles.track}>
            <View style={[styles.fill, { width: `${percent}%` }]} />
            <View style={[styles.knob, { left: `${percent}%` }]} />
          </View>
        </View>
      </GestureDetector>
    </Adjustable>
  );
}
