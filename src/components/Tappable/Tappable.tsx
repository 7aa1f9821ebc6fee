import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { styles } from './Tappable.styles';

interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of everything tappable: big enough for a thumb, and it shows the press. */
export function Tappable({ style, ...pressableProps }: TappableProps): ReactElement {
  // A busy control says what is under way, so it must stay legible.
  const isFaded = pressableProps.disabled && !pressableProps['aria-busy'];
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isFaded && styles.disabled,
      ]}
    />
  );
}
