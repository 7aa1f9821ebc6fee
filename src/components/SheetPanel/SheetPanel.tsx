import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform, ScrollView, type Text, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LARGE_TEXT_SCALE, motionMs, space, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { useStyles } from './SheetPanel.styles';

const RISE_DISTANCE = 160;
const PULL_TO_CLOSE_DISTANCE = 80;

export interface SheetPanelProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

export function SheetPanel({ title, onClose, children }: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { reducedMotion } = useTheme();
  const duration = reducedMotion ? 0 : motionMs.calm;
  const drop = useSharedValue(reducedMotion ? 0 : RISE_DISTANCE);
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));

  useEffect(() => {
    drop.set(withTiming(0, { duration }));
  }, [drop, duration]);

  // VoiceOver does not notice one sheet taking another's place, and could land on Delete.
  const heading = useRef<Text>(null);
  useEffect(() => {
    if (Platform.OS === 'ios' && heading.current) {
      AccessibilityInfo.sendAccessibilityEvent(heading.current, 'focus');
    }
  }, []);

  const pull = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(space.sm)
    .onUpdate((event) => drop.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      drop.set(withTiming(0, { duration }));
      if (event.translationY > PULL_TO_CLOSE_DISTANCE) onClose();
    });

  return (
    <Animated.View
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      style={[styles.panel, { marginTop: insets.top + space.xxl }, position]}
    >
      <GestureDetector gesture={pull}>
        <View>
          <View style={styles.handle} />
          <View style={styles.header}>
            <AppText
              ref={heading}
              role="heading"
              variant="title"
              numberOfLines={3}
              maxFontSizeMultiplier={LARGE_TEXT_SCALE}
              style={styles.title}
            >
              {title}
            </AppText>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.body, { paddingBottom: insets.bottom + space.xl }]}
      >
        {children}
      </ScrollView>
    </Animated.View>
  );
}
