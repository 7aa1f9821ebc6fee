import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Notice } from '../../components/Notice';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { usePlayer, useSettings } from '../../hooks/useStores';
import { FREE_READ_ALONG_MS } from '../../plan/gates';
import { MINUTE_MS } from '../../utils/time';
import { OutpacedNotice } from './OutpacedNotice';
import { styles } from './PlayerNotices.styles';
import { usePlayerView } from './usePlayerView';

interface PlayerNoticesProps {
  bookId: string;
  /** The speed sheet gives the warning about speed itself. */
  isChoosingSpeed: boolean;
}

export function PlayerNotices({ bookId, isChoosingSpeed }: PlayerNoticesProps): ReactElement {
  const navigation = useStackNavigation();
  const { isAtLimit, show } = usePlayerView();
  const speed = useSettings((settings) => settings.speed);
  const voiceId = usePlayer((state) => state.voiceId);
  const isOutpaced = usePlayer((state) => state.outpaced);
  const [accepted, setAccepted] = useState({ voiceId, speed: 0 });
  const isAccepted = accepted.voiceId === voiceId && speed <= accepted.speed;
  return (
    <ScrollView alwaysBounceVertical={false} style={styles.shelf}>
      {isAtLimit && (
        <View style={styles.notice}>
          <Notice
            icon="bolt"
            text={`You've used today's ${FREE_READ_ALONG_MS / MINUTE_MS} minutes of read-along. It's back at midnight.`}
            actions={[
              {
                label: 'See Premium',
                onPress: () => navigation.navigate('Paywall', { reason: 'readAlong' }),
              },
            ]}
            onDismiss={() => show('text')}
          />
        </View>
      )}
      {isOutpaced && !isAccepted && !isChoosingSpeed && (
        <View style={styles.notice}>
          <OutpacedNotice
            onLeaveFor={(screen) => navigation.navigate(screen, { bookId })}
            onDismiss={() => setAccepted({ voiceId, speed })}
          />
        </View>
      )}
    </ScrollView>
  );
}
