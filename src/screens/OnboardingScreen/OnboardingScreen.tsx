import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Announcement } from '../../components/Announcement';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Illustration, type IllustrationName } from '../../components/Illustration';
import { Screen } from '../../components/Screen';
import { StepDots } from '../../components/StepDots';
import { TopBar } from '../../components/TopBar';
import { useBackButton } from '../../hooks/useBackButton';
import { useServices } from '../../hooks/useServices';
import type { StackProps, StackRoutes } from '../../types/routes';
import { styles } from './OnboardingScreen.styles';

const SWIPE_DISTANCE = 32;

const STEPS: { picture: IllustrationName; headline: string; text: string }[] = [
  {
    picture: 'shelf',
    headline: 'Import a book',
    text: 'Add an EPUB or a PDF from your phone, or pick a free classic. You need no account.',
  },
  {
    picture: 'voice',
    headline: 'Pick a voice',
    text: 'Download a voice once. It lives on your phone, so it reads to you with or without a connection.',
  },
  {
    picture: 'openBook',
    headline: 'Press play',
    text: 'Listen with the screen off, or tap the bolt to see each word as it is spoken.',
  },
];

export function OnboardingScreen({ navigation }: StackProps<'Onboarding'>): ReactElement {
  const { settings } = useServices();
  const [stepIndex, setStepIndex] = useState(0);
  const { picture, headline, text } = STEPS[stepIndex];

  function turnTo(index: number): void {
    if (index >= 0 && index < STEPS.length) setStepIndex(index);
  }

  useBackButton(stepIndex > 0, () => turnTo(stepIndex - 1));
  const swipe = Gesture.Pan()
    .withTestId('onboarding-swipe')
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }) => turnTo(stepIndex - Math.sign(translationX)));

  function leaveFor(names: (keyof StackRoutes)[]): void {
    settings.setState({ welcomed: true });
    navigation.reset({ index: names.length - 1, routes: names.map((name) => ({ name })) });
  }

  return (
    <Screen>
      <TopBar title="Inkhum">
        <Button label="Skip" look="plain" size="compact" onPress={() => leaveFor(['Tabs'])} />
      </TopBar>
      <GestureDetector gesture={swipe}>
        <View style={styles.step}>
          <EmptyState
            key={stepIndex}
            picture={<Illustration name={picture} />}
            headline={headline}
            text={text}
          />
        </View>
      </GestureDetector>
      <Announcement text={`${headline}. ${text}`} />
      <View style={styles.footer}>
        <StepDots count={STEPS.length} current={stepIndex} />
        {stepIndex < STEPS.length - 1 ? (
          <Button label="Continue" size="large" onPress={() => setStepIndex(stepIndex + 1)} />
        ) : (
          <Button
            label="Choose a voice"
            size="large"
            onPress={() => leaveFor(['Tabs', 'VoicePicker'])}
          />
        )}
      </View>
    </Screen>
  );
}
