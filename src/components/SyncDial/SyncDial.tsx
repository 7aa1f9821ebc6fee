import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { LARGE_TEXT_SCALE } from '../../theme';
import { SYNC_OFFSET_MS } from '../../types/settings';
import { Adjustable } from '../Adjustable';
import { AppText } from '../AppText';
import { useStyles } from './SyncDial.styles';

const { min, max, step } = SYNC_OFFSET_MS;
const NOTCHES_MS = Array.from({ length: (max - min) / step + 1 }, (_, index) => min + index * step);
const TALL_NOTCH_EVERY_MS = 250;
const NOTCH_SPACING = 7;
const SCALE_WIDTH = (NOTCHES_MS.length - 1) * NOTCH_SPACING + 1;

interface SyncDialProps {
  offsetMs: number;
  /** Called at each step. */
  onChange(offsetMs: number): void;
}

function describe(offsetMs: number): string {
  if (offsetMs === 0) return '0 ms';
  return offsetMs > 0 ? `+${offsetMs} ms, words earlier` : `−${-offsetMs} ms, words later`;
}

/** A drag anywhere on it moves the needle, so the finger need not hide it. */
export function SyncDial({ offsetMs, onChange }: SyncDialProps): ReactElement {
  const styles = useStyles();
  const draggedMs = useSharedValue(0);

  // On the UI thread: from JS, a shared value that was just set still reads as the old one.
  const turn = Gesture.Pan()
    .withTestId('sync-dial')
    .onStart(() => draggedMs.set(offsetMs))
    .onChange(({ changeX }) => {
      const fromMs = draggedMs.get();
      const toMs = clamp(fromMs + (changeX / NOTCH_SPACING) * step, min, max);
      draggedMs.set(toMs);
      const notch = Math.round(toMs / step);
      if (notch !== Math.round(fromMs / step)) scheduleOnRN(onChange, notch * step);
    });

  return (
    <Adjustable
      label="Sync"
      valueText={describe(offsetMs)}
      value={offsetMs}
      range={SYNC_OFFSET_MS}
      onChange={onChange}
    >
      <GestureDetector gesture={turn}>
        <View style={styles.dial}>
          <View style={[styles.scale, { width: SCALE_WIDTH }]}>
            {NOTCHES_MS.map((notchMs) => (
              <View
                key={notchMs}
                style={[
                  styles.notch,
                  notchMs % TALL_NOTCH_EVERY_MS === 0 && styles.tall,
                  notchMs >= Math.min(0, offsetMs) &&
                    notchMs <= Math.max(0, offsetMs) &&
                    styles.turned,
                  notchMs === offsetMs && styles.needle,
                ]}
              />
            ))}
          </View>
          <AppText
            variant="caption"
            color="inkSoft"
            centered
            maxFontSizeMultiplier={LARGE_TEXT_SCALE}
          >
            Sync {describe(offsetMs)}
          </AppText>
        </View>
      </GestureDetector>
    </Adjustable>
  );
}
