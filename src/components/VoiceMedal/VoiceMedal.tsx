import { type ReactElement, useEffect } from 'react';
import { Text, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { clothFor, EMBLEM, motionMs, useTheme } from '../../theme';
import { SPLASH_SIZE, styles } from './VoiceMedal.styles';

const DROP_ANGLES = [0, 45, 90, 135, 180, 225, 270, 315];
const BOUNCE = { duration: 600, dampingRatio: 0.5 };

/** A voice's initial, landing in a splash of ink. */
export function VoiceMedal({ name }: { name: string }): ReactElement {
  const { colors, reducedMotion } = useTheme();
  const landed = useSharedValue(reducedMotion ? 1 : 0);
  const splash = useAnimatedStyle(() => ({
    transform: [{ scale: 0.4 + 0.6 * landed.get() }, { rotate: `${45 * landed.get()}deg` }],
  }));

  useEffect(() => {
    landed.set(withDelay(motionMs.calm, withSpring(1, BOUNCE)));
  }, [landed]);

  return (
    <View aria-hidden style={styles.stage}>
      <Animated.View style={splash}>
        <Svg width={SPLASH_SIZE} height={SPLASH_SIZE} viewBox="-80 -80 160 160">
          <Circle r={48} fill={colors.accentWash} />
          {DROP_ANGLES.map((angle) => (
            <G key={angle} transform={`rotate(${angle})`}>
              <Path d={EMBLEM.drop} transform="translate(-9 56) scale(0.18)" fill={colors.accent} />
              <Circle cx={23} cy={55.5} r={2.5} fill={colors.outline} />
            </G>
          ))}
        </Svg>
      </Animated.View>
      <View style={[styles.medal, { backgroundColor: clothFor(name) }]}>
        <Text allowFontScaling={false} style={styles.initial}>
          {name[0]}
        </Text>
      </View>
    </View>
  );
}
