import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme';
import { SPEED } from '../../types/settings';
import { formatSpeed } from '../../utils/format';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Sheet } from '../Sheet';
import { Slider } from '../Slider';
import { Tappable } from '../Tappable';
import { useStyles } from './SpeedSheet.styles';

const SHORTCUTS = [0.8, 1, 1.2, 1.5, 2, 3];

interface SpeedSheetProps {
  title: string;
  speed: number;
  /** The most that the voice in use can hold on this phone, once that is known. */
  topSpeed?: number;
  warning?: ReactNode;
  onChange(speed: number): void;
  onClose(): void;
}

export function SpeedSheet(props: SpeedSheetProps): ReactElement {
  const { title, speed, topSpeed, warning, onChange, onClose } = props;
  const styles = useStyles();
  const { hasLargeText } = useTheme();
  const [dragged, setDragged] = useState<number | null>(null);
  return (
    <Sheet title={title} onClose={onClose}>
      {/* Above the controls, so that they stay under the finger when it appears. */}
      {warning}
      <View>
        <AppText variant="display" centered>
          {formatSpeed(dragged ?? speed)}
        </AppText>
        {topSpeed !== undefined && (
          <AppText variant="supporting" color="inkSoft" centered>
            Keeps up to {formatSpeed(topSpeed)} here
          </AppText>
        )}
      </View>
      <View style={styles.stepper}>
        <IconButton
          icon="minus"
          label="Slower"
          look="tinted"
          disabled={speed <= SPEED.min}
          onPress={() => onChange(speed - SPEED.step)}
        />
        <View style={styles.slider}>
          <Slider
            label="Speed"
            valueText={formatSpeed(speed)}
            value={speed}
            range={SPEED}
            onChange={onChange}
            onDrag={setDragged}
          />
        </View>
        <IconButton
          icon="add"
          label="Faster"
          look="tinted"
          disabled={speed >= SPEED.max}
          onPress={() => onChange(speed + SPEED.step)}
        />
      </View>
      <View style={styles.shortcuts}>
        {SHORTCUTS.map((shortcut) => (
          <Tappable
            key={shortcut}
            aria-selected={shortcut === speed}
            onPress={() => onChange(shortcut)}
            style={[
              styles.shortcut,
              hasLargeText && styles.threeToARow,
              shortcut === speed && styles.chosen,
            ]}
          >
            <AppText variant="control" color={shortcut === speed ? 'onAccent' : 'ink'}>
              {formatSpeed(shortcut)}
            </AppText>
          </Tappable>
        ))}
      </View>
      <Button label="Done" look="tinted" onPress={onClose} />
    </Sheet>
  );
}
