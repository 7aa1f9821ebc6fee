import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { TopBar } from '../../components/TopBar';
import { type CachePart, useAudioCache } from '../../hooks/useAudioCache';
import type { StackProps } from '../../types/routes';
import { formatSize } from '../../utils/format';
import { findProfile } from '../../voices/findProfile';
import { styles } from './SavedAudioScreen.styles';

export function SavedAudioScreen({ navigation }: StackProps<'SavedAudio'>): ReactElement {
  const { usage, askToClear, question } = useAudioCache();

  function renderPart(key: string, part: Required<CachePart>, bytes: number): ReactElement {
    return (
      <Row
        key={key}
        title={part.name}
        titleLines={2}
        detail={formatSize(bytes)}
        aria-label={`Clear the audio of ${part.name}, ${formatSize(bytes)}`}
        trailing={<Icon name="trash" size={20} color="inkSoft" />}
        onPress={() => askToClear(part)}
      />
    );
  }

  return (
    <Screen>
      <TopBar title="Saved audio" onLeave={navigation.goBack} />
      {usage?.bytes === 0 && (
        <EmptyState
          picture="storage"
          headline="No audio saved yet"
          text="What you hear or prepare ahead is kept here, so it replays at once."
        />
      )}
      {usage && usage.bytes > 0 && (
        <ScrollBody>
          <View style={styles.total}>
            <AppText variant="display">{formatSize(usage.bytes)}</AppText>
            <ProgressBar
              fraction={Math.min(1, usage.bytes / usage.limitBytes)}
              label="Cache used"
            />
            <AppText variant="supporting" color="inkSoft">
              Inkhum keeps up to {formatSize(usage.limitBytes)}. After that, it clears the chapters
              you played longest ago.
            </AppText>
          </View>
          <RowGroup label="By book">
            {usage.byBook.map(({ bookId, title, bytes }) =>
              renderPart(bookId, { name: title, only: { bookId } }, bytes),
            )}
          </RowGroup>
          <RowGroup label="By voice">
            {usage.byVoice.map(({ voiceId, bytes }) =>
              renderPart(
                voiceId,
                { name: findProfile(voiceId)?.name ?? voiceId, only: { voiceId } },
                bytes,
              ),
            )}
          </RowGroup>
          <Button label="Clear cache" look="outlined" onPress={askToClear} />
        </ScrollBody>
      )}
      {question}
    </Screen>
  );
}
