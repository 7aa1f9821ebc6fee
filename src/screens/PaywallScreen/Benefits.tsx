import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { useVoices } from '../../hooks/useStores';
import type { PaywallReason } from '../../types/routes';
import { PREMIUM_FONT_IDS, PREMIUM_THEME_IDS } from '../../types/settings';
import { styles } from './PaywallScreen.styles';

/** The one that the listener reached for is set in bold. */
export function Benefits({ reason }: { reason: PaywallReason | undefined }): ReactElement {
  const voiceCount = useVoices().length;
  const allVoices = voiceCount > 1 ? `All ${voiceCount} voices` : 'Every voice';
  const benefits: { answers: PaywallReason; icon: IconName; text: string }[] = [
    { answers: 'books', icon: 'library', text: 'An unlimited library' },
    { answers: 'voices', icon: 'voice', text: `${allVoices} to choose from` },
    { answers: 'readAlong', icon: 'bolt', text: 'Read-along with no daily limit' },
    { answers: 'turbo', icon: 'gauge', text: 'Turbo voices with no daily limit' },
    {
      answers: 'appearance',
      icon: 'palette',
      text: `${PREMIUM_THEME_IDS.length} more themes and ${PREMIUM_FONT_IDS.length} more fonts`,
    },
  ];

  return (
    <View style={styles.benefits}>
      {benefits.map(({ answers, icon, text }) => (
        <View key={answers} style={styles.benefit}>
          <Icon name={icon} size={22} color="accent" />
          <AppText variant={answers === reason ? 'strong' : 'body'} style={styles.shrinking}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}
