import { type ReactElement, useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { usePlayer } from '../../hooks/useStores';
import type { StackProps } from '../../types/routes';
import { CoverStage } from './CoverStage';
import { Dock } from './Dock';
import { Scrubber } from './Scrubber';
import { SleepSheet } from './SleepSheet';
import { SpeedSheet } from './SpeedSheet';
import { StatusLine } from './StatusLine';
import { ToolRow } from './ToolRow';
import { TransportRow } from './TransportRow';

export function PlayerScreen({ navigation }: StackProps<'Player'>): ReactElement {
  const book = usePlayer((state) => state.book);
  const [sheet, setSheet] = useState<'speed' | 'sleep' | null>(null);
  const [readingAlong, setReadingAlong] = useState(false);
  const closeSheet = (): void => setSheet(null);
  return (
    <Screen docked>
      <TopBar leaveIcon="down" onLeave={navigation.goBack} />
      {book ? (
        <CoverStage book={book} />
      ) : (
        <EmptyState picture="book" headline="Nothing is playing" />
      )}
      {book && (
        <Dock>
          <StatusLine />
          <Scrubber />
          <TransportRow />
          <ToolRow
            readingAlong={readingAlong}
            onSpeed={() => setSheet('speed')}
            onSleep={() => setSheet('sleep')}
            onBolt={() => setReadingAlong(!readingAlong)}
            onVoice={() => navigation.navigate('VoicePicker', { bookId: book.id })}
          />
        </Dock>
      )}
      {sheet === 'speed' && <SpeedSheet onClose={closeSheet} />}
      {sheet === 'sleep' && <SleepSheet onClose={closeSheet} />}
    </Screen>
  );
}
