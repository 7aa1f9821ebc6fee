import type { ReactElement, Ref } from 'react';
import { Text, type TextProps } from 'react-native';
import { type ColorName, textStyles, type TextVariant, useTheme } from '../../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
  ref?: Ref<Text>;
}

export function AppText(props: AppTextProps): ReactElement {
  const { variant = 'body', color = 'ink', centered = false, style, ...textProps } = props;
  const { colors } = useTheme();
  return (
    <Text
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
