import { type ReactElement, useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SpeedSheet } from '../../components/SpeedSheet';
import { TopBar } from '../../components/TopBar';
import { useServices } from '../../hooks/useServices';
import { usePlayer, useSettings } from '../../hooks/useStores';
import type { StackProps } from '../../types/routes';
import { CoverStage } from './CoverStage';
import { Dock } from './Dock';
import { OutpacedNotice } from './OutpacedNotice';
import { PlayerNotices } from './PlayerNotices';
import { PlayerTopBar } from './PlayerTopBar';
import { ReadingStage } from './readAlong/ReadingStage';
import { Scrubber } from './Scrubber';
import { SleepSheet } from './SleepSheet';
import { StatusLine } from './StatusLine';
import { ToolRow } from './ToolRow';
import { TransportRow } from './TransportRow';
import { usePlayerView } from './usePlayerView';

export function PlayerScreen({ navigation }: StackProps<'Player'>): ReactElement {
  const { player } = useServices();
  const book = usePlayer((state) => state.book);
  const speed = useSettings((settings) => settings.speed);
  const topSpeed = usePlayer(({ keepsUpTo, voiceId }) =>
    voiceId ? keepsUpTo[voiceId] : undefined,
  );
  const isOutpaced = usePlayer((state) => state.outpaced);
  const { view, show } = usePlayerView();
  const [sheet, setSheet] = useState<'speed' | 'sleep' | null>(null);
  const [expandedView, setExpandedView] = useState<typeof view | null>(null);
  const isExpanded = expandedView === view;
  const closeSheet = (): void => setSheet(null);

  if (!book) {
    return (
      <Screen>
        <TopBar leaveIcon="down" onLeave={navigation.popToTop} />
        <EmptyState
          picture="book"
          headline="Nothing is playing"
          actions={[
            {
              label: 'Choose a book',
              onPress: () => navigation.popTo('Tabs', { screen: 'Library' }),
            },
          ]}
        />
      </Screen>
    );
  }

  const leaveFor = (screen: 'VoicePicker' | 'BookDetail'): void => {
    closeSheet();
    navigation.navigate(screen, { bookId: book.id });
  };

  return (
    <Screen docked>
      <PlayerTopBar book={book} />
      {view === 'cover' ? (
        <CoverStage book={book} />
      ) : (
        <ReadingStage
          synced={view === 'readAlong'}
          expanded={isExpanded}
          onToggleExpanded={() => setExpandedView(isExpanded ? null : view)}
        />
      )}
      <PlayerNotices bookId={book.id} isChoosingSpeed={sheet === 'speed'} />
      <Dock>
        {!isExpanded && <StatusLine />}
        {!isExpanded && <Scrubber />}
        <TransportRow />
        {!isExpanded && (
          <ToolRow
            readingAlong={view === 'readAlong'}
            onSpeed={() => setSheet('speed')}
            onSleep={() => setSheet('sleep')}
            onBolt={() => show(view === 'readAlong' ? 'cover' : 'readAlong')}
            onVoice={() => leaveFor('VoicePicker')}
          />
        )}
      </Dock>
      {sheet === 'speed' && (
        <SpeedSheet
          title="Speed"
          speed={speed}
          topSpeed={topSpeed}
          warning={isOutpaced && <OutpacedNotice onLeaveFor={leaveFor} />}
          onChange={player.setSpeed}
          onClose={closeSheet}
        />
      )}
      {sheet === 'sleep' && <SleepSheet onClose={closeSheet} />}
    </Screen>
  );
}
