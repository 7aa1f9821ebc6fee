import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { Slider } from '../../components/Slider';
import { useServices } from '../../hooks/useServices';
import { usePlayer, useSettings } from '../../hooks/useStores';
import { SPEED } from '../../types/settings';
import { formatSpeed } from '../../utils/format';
import { styles } from './SpeedSheet.styles';

const SHORTCUTS = [1, 1.2, 1.5, 2, 3];

interface SpeedSheetProps {
  /** Shown while the speed is more than the voice can hold. */
  warning?: ReactElement;
  onClose(): void;
}

export function SpeedSheet({ warning, onClose }: SpeedSheetProps): ReactElement {
  const { player } = useServices();
  const speed = useSettings((settings) => settings.speed);
  const topSpeed = usePlayer(({ keepsUpTo, voiceId }) =>
    voiceId ? keepsUpTo[voiceId] : undefined,
  );
  const isOutpaced = usePlayer((state) => state.outpaced);
  const [dragged, setDragged] = useState<number | null>(null);
  return (
    <Sheet title="Speed" onClose={onClose}>
      {/* Above the controls, so that they stay under the finger when it appears. */}
      {isOutpaced && warning}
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
          onPress={() => player.setSpeed(speed - SPEED.step)}
        />
        <View style={styles.slider}>
          <Slider
            label="Speed"
            valueText={formatSpeed(speed)}
            value={speed}
            range={SPEED}
            onChange={player.setSpeed}
            onDrag={setDragged}
          />
        </View>
        <IconButton
          icon="add"
          label="Faster"
          look="tinted"
          disabled={speed >= SPEED.max}
          onPress={() => player.setSpeed(speed + SPEED.step)}
        />
      </View>
      <View style={styles.shortcuts}>
        {SHORTCUTS.map((shortcut) => (
          <Chip
            key={shortcut}
            label={formatSpeed(shortcut)}
            selected={shortcut === speed}
            onPress={() => player.setSpeed(shortcut)}
          />
        ))}
      </View>
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
