import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { BINDING_CLOTHS, BINDING_LETTERING, EMBLEM, useTheme } from '../../theme';
import { styles } from './PaywallScreen.styles';
import type { Pitch } from './pitch';

const SHELF = { width: 256, height: 72, top: 70 };
const SPINES = [
  { x: 16, width: 14, height: 34 },
  { x: 32, width: 18, height: 46 },
  { x: 52, width: 13, height: 40 },
  { x: 67, width: 20, height: 56 },
  { x: 169, width: 17, height: 52 },
  { x: 188, width: 14, height: 42 },
  { x: 204, width: 20, height: 48 },
  { x: 226, width: 14, height: 34 },
];

function Shelf(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={SHELF.width} height={SHELF.height}>
      {SPINES.map(({ x, width, height }, index) => (
        <G key={x} transform={`translate(${x} ${SHELF.top - height})`}>
          <Rect
            width={width}
            height={height}
            rx={2}
            fill={BINDING_CLOTHS[index % BINDING_CLOTHS.length]}
          />
          <Path d={`M3 8H${width - 3}M3 12H${width - 3}`} stroke={BINDING_LETTERING} />
        </G>
      ))}
      <G transform="translate(93 2) scale(0.7)">
        <Path d={EMBLEM.drop} fill={colors.accent} />
        <Path
          d={EMBLEM.hum}
          stroke={colors.onAccent}
          strokeWidth={EMBLEM.humWidth}
          strokeLinecap="round"
        />
      </G>
      <Rect y={SHELF.top} width={SHELF.width} height={2} rx={1} fill={colors.outline} />
    </Svg>
  );
}

export function Masthead({ headline, text }: Pitch): ReactElement {
  const { hasLargeText } = useTheme();
  return (
    <View style={styles.tight}>
      {!hasLargeText && (
        <View aria-hidden style={styles.shelf}>
          <Shelf />
        </View>
      )}
      <AppText role="heading" variant="display" centered>
        {headline}
      </AppText>
      <AppText color="inkSoft" centered>
        {text}
      </AppText>
    </View>
  );
}
