import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { type Colors, EMBLEM, useTheme } from '../../theme';
import { styles } from './Illustration.styles';

function drawShelf(colors: Colors): ReactElement {
  return (
    <>
      <Rect x={62} y={74} width={26} height={86} rx={3} fill={colors.panel} />
      <Path d="M69 90h12M69 97h12M69 146h12" />
      <Rect x={88} y={90} width={22} height={70} rx={3} fill={colors.marker} />
      <Path d="M99 104v28" />
      <Rect x={116} y={34} width={30} height={88} rx={3} fill={colors.accent} />
      <Path d="M124 50h14M124 57h14M124 108h14" stroke={colors.onAccent} />
      <Path d="M131 132v18M124 143l7 7 7-7" stroke={colors.accent} />
      <Rect x={152} y={82} width={26} height={78} rx={3} fill={colors.panel} />
      <Circle cx={165} cy={102} r={5} />
      <Path d="M159 146h12M38 160h164" />
    </>
  );
}

function drawVoice(colors: Colors): ReactElement {
  return (
    <>
      <G transform="translate(60 32) scale(1.2)">
        <Path d={EMBLEM.drop} fill={colors.accent} strokeWidth={1.7} />
        <Path d={EMBLEM.hum} stroke={colors.onAccent} strokeWidth={EMBLEM.humWidth} />
      </G>
      <Path d="M66 88a52 52 0 0 0 0 40M52 78a74 74 0 0 0 0 60M174 88a52 52 0 0 1 0 40M188 78a74 74 0 0 1 0 60" />
    </>
  );
}

function drawOpenBook(colors: Colors): ReactElement {
  return (
    <>
      <Path
        d="M120 58C100 44 68 42 40 46v96c28-4 60-2 80 12 20-14 52-16 80-12V46c-28-4-60-2-80 12zv96"
        fill={colors.panel}
      />
      <Rect x={151} y={78} width={38} height={16} rx={4} fill={colors.marker} stroke="none" />
      <Path
        d="M54 70h22M83 70h23M54 86h34M95 86h11M54 102h14M75 102h31M54 118h28M134 70h30M171 70h15M134 86h11M134 102h24M165 102h21M152 118h26"
        stroke={colors.outline}
      />
      <Path d="M158 86h24" stroke={colors.onMarker} strokeWidth={3} />
      <Circle cx={120} cy={152} r={24} fill={colors.accent} />
      <Path d="M114 142l16 10-16 10z" fill={colors.onAccent} stroke={colors.onAccent} />
    </>
  );
}

const DRAWINGS = { shelf: drawShelf, voice: drawVoice, openBook: drawOpenBook };

export type IllustrationName = keyof typeof DRAWINGS;

/** As tall as whatever holds it. */
export function Illustration({ name }: { name: IllustrationName }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 240 200">
        <Circle cx={120} cy={100} r={94} fill={colors.accentWash} />
        <G
          fill="none"
          stroke={colors.ink}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {DRAWINGS[name](colors)}
        </G>
      </Svg>
    </View>
  );
}
