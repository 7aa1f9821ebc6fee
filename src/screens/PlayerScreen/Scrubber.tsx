import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Slider } from '../../components/Slider';
import { useServices } from '../../hooks/useServices';
import { usePlayer, useSettings } from '../../hooks/useStores';
import { LARGE_TEXT_SCALE } from '../../theme';
import { formatClock } from '../../utils/time';
import { useStyles } from './Dock.styles';

const STEPS_PER_CHAPTER = 50;
const LONGEST_STEP_MS = 15_000;

/** Both times are on the clock, at the current speed. */
export function Scrubber(): ReactElement {
  const styles = useStyles();
  const { player } = useServices();
  const speed = useSettings((settings) => settings.speed);
  const heardMs = usePlayer((state) => state.chapterPositionMs);
  const lengthMs = usePlayer((state) => state.chapterLengthMs);
  const [draggedMs, setDraggedMs] = useState<number | null>(null);
  const positionMs = Math.min(draggedMs ?? heardMs, lengthMs);
  const elapsed = formatClock(positionMs / speed);
  const left = formatClock((lengthMs - positionMs) / speed);
  return (
    <View style={styles.scrubber}>
      <Slider
        label="Position in chapter"
        valueText={`${elapsed}, with ${left} left`}
        value={positionMs}
        range={{
          min: 0,
          max: lengthMs,
          step: Math.min(lengthMs / STEPS_PER_CHAPTER, LONGEST_STEP_MS),
        }}
        onChange={player.scrubTo}
        onDrag={setDraggedMs}
      />
      <View aria-hidden style={styles.times}>
        <AppText variant="figure" color="inkSoft" maxFontSizeMultiplier={LARGE_TEXT_SCALE}>
          {elapsed}
        </AppText>
        <AppText variant="figure" color="inkSoft" maxFontSizeMultiplier={LARGE_TEXT_SCALE}>
          −{left}
        </AppText>
      </View>
    </View>
  );
}
