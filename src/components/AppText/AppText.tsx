import type { ReactElement, Ref } from 'react';
import { Text, type TextProps } from 'react-native';
import { type ColorName, textStyles, type TextVariant, useTheme } from '../../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
  ref?: Ref<Text>;
}

/** A heading gains only as many points as body text does, so it stays the larger and still fits. */
function mostGrowth(variant: TextVariant, fontScale: number): number {
  const bodyGain = textStyles.body.fontSize * Math.max(0, fontScale - 1);
  return 1 + bodyGain / textStyles[variant].fontSize;
}

export function AppText(props: AppTextProps): ReactElement {
  const { variant = 'body', color = 'ink', centered = false, style, ...textProps } = props;
  const { colors, fontScale } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={mostGrowth(variant, fontScale)}
      {...textProps}
      style={[
        textStyles[variant],
        { color: colors[color] },
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
