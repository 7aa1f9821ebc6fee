import { type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AppText } from '../../src/components/AppText';
import { Button } from '../../src/components/Button';
import { Chip } from '../../src/components/Chip';
import { space } from '../../src/theme';
import type { Clock } from '../../src/types/system';
import { DAY_MS } from '../../src/utils/time';
import { type FakeBilling, STORE_ANSWERS } from '../standIns/fakeBilling';
import { useStyles } from './DevPanel.styles';

const CLOCK_MOVES = [
  { label: 'Back a day', days: -1 },
  { label: 'On a day', days: 1 },
  { label: 'On 5 days', days: 5 },
  { label: 'On 30 days', days: 30 },
];

interface DevPanelProps {
  billing: FakeBilling;
  clock: Clock;
  onMoveClock(ms: number): void;
}

function Group({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <AppText variant="sectionLabel" color="inkSoft">
        {title}
      </AppText>
      <View style={styles.choices}>{children}</View>
    </View>
  );
}

function Controls({ billing, clock, onMoveClock }: DevPanelProps): ReactElement {
  const { answer, purchase } = useStore(billing.account);
  const [now, setNow] = useState(clock.now);

  function moveClock(days: number): void {
    onMoveClock(days * DAY_MS);
    setNow(clock.now());
  }

  return (
    <>
      <Group title="The store will">
        {STORE_ANSWERS.map((one) => (
          <Chip
            key={one}
            label={one}
            selected={one === answer}
            onPress={() => billing.answerWith(one)}
          />
        ))}
      </Group>
      <Group title={`Subscription: ${purchase ? `${purchase.planId}, ${purchase.state}` : 'none'}`}>
        {purchase?.state === 'pending' && <Chip label="Approve it" onPress={billing.approve} />}
        <Chip label="Go premium" onPress={billing.subscribe} />
        <Chip label="Let it lapse" onPress={billing.lapse} />
        <Chip label="Buy on another phone" onPress={billing.subscribeElsewhere} />
      </Group>
      <Group title={`Clock: ${new Date(now).toDateString()}`}>
        {CLOCK_MOVES.map(({ label, days }) => (
          <Chip key={days} label={label} onPress={() => moveClock(days)} />
        ))}
      </Group>
    </>
  );
}

/** Closed, it is a sliver in the screen's left margin, where the app has no controls. */
export function DevPanel(props: DevPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isOpen, setOpen] = useState(false);

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Dev panel"
        onPress={() => setOpen(true)}
        style={styles.handle}
      >
        <View style={styles.grip} />
      </Pressable>
    );
  }
  return (
    <ScrollView
      style={[styles.panel, { top: insets.top + space.sm }]}
      contentContainerStyle={styles.content}
    >
      <Controls {...props} />
      <Button label="Hide the dev panel" look="tinted" onPress={() => setOpen(false)} />
    </ScrollView>
  );
}
