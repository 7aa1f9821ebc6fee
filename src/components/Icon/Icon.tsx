import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { type ColorName, LARGE_TEXT_SCALE, useTheme } from '../../theme';
import { OUTLINES } from './outlines';

export type IconName = keyof typeof OUTLINES;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  filled?: boolean;
  /** A small mark that is read with the words beside it, and so grows with them. */
  besideText?: boolean;
}

/** Decoration only: whatever holds it carries the label. */
export function Icon(props: IconProps): ReactElement {
  const { name, size = 24, color = 'ink', filled = false, besideText = false } = props;
  const { colors, fontScale } = useTheme();
  const side = besideText ? size * Math.min(fontScale, LARGE_TEXT_SCALE) : size;
  return (
    <View aria-hidden>
      <Svg width={side} height={side} viewBox="0 0 24 24">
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
