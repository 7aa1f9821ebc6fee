import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { type ColorName, useTheme } from '../../theme';
import { OUTLINES } from './outlines';

export type IconName = keyof typeof OUTLINES;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  filled?: boolean;
}

/** Decoration only: whatever holds it carries the label. */
export function Icon({ name, size = 24, color = 'ink', filled = false }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={OUTLINES[name]}
          fill={filled ? colors[color] : 'none'}
          stroke={colors[color]}
          strokeWidth={1.75}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
