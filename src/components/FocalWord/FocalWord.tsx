import { type ReactElement, useLayoutEffect, useRef, useState } from 'react';
import { Pressable, Text, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { motionMs, useTheme } from '../../theme';
import { splitAtFocalLetter } from '../../utils/focalLetter';
import { fitWord } from './fitWord';
import { useStyles } from './FocalWord.styles';

/** Each is a Text of its own, so no ligature can swallow the focal letter. */
const PARTS = ['before', 'focal', 'after'] as const;
/** At 3x a word can be gone before its fade ends, so it is legible from its first frame. */
const ENTERING_OPACITY = 0.55;
const NARROWEST_STAGE = 270;

interface FocalWordProps {
  /** A new object for each word, so that one said twice fades in twice. */
  word: { text: string };
  onHold(text: string): void;
}

/** One word, with its focal letter held between two ticks. Screen readers pass over it. */
export function FocalWord({ word, onHold }: FocalWordProps): ReactElement {
  const styles = useStyles();
  const { reading, reducedMotion } = useTheme();
  const [width, setWidth] = useState(0);
  // By the time a press has become a long one, the voice has moved on.
  const pressedText = useRef('');
  const opacity = useSharedValue(1);
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useLayoutEffect(() => {
    if (reducedMotion) return;
    opacity.set(ENTERING_OPACITY);
    opacity.set(withTiming(1, { duration: motionMs.quick }));
  }, [word, reducedMotion, opacity]);

  const parts = splitAtFocalLetter(word.text);
  const fontSize = fitWord(parts, Math.max(width, NARROWEST_STAGE));
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPressIn={() => {
        pressedText.current = word.text;
      }}
      onLongPress={() => onHold(pressedText.current)}
      style={styles.card}
    >
      <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={styles.stage}>
        <View style={styles.tick} />
        <Animated.View testID="focal-word" style={[styles.line, fade]}>
          {PARTS.map((part) => (
            <Text
              key={part}
              maxFontSizeMultiplier={1}
              numberOfLines={1}
              style={[styles.letters, styles[part], { fontFamily: reading.fontFamily, fontSize }]}
            >
              {parts[part]}
            </Text>
          ))}
        </Animated.View>
        <View style={styles.tick} />
      </View>
    </Pressable>
  );
}
