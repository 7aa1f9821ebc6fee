import type { ReactElement } from 'react';
import { Prompt } from '../../components/Prompt';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { usePlan, useVoices } from '../../hooks/useStores';
import { countsTowardVoiceLimit, FREE_VOICES } from '../../plan/gates';
import { formatCount } from '../../utils/format';
import { languageName } from '../../utils/languageName';
import { formatLength } from '../../utils/time';
import type { VoiceChoice, VoiceQuestion } from './useVoiceChoice';

interface VoiceQuestionSheetProps {
  question: VoiceQuestion;
  choice: VoiceChoice;
  bookLanguage: string;
}

export function VoiceQuestionSheet(props: VoiceQuestionSheetProps): ReactElement {
  const { question, choice, bookLanguage } = props;
  const { voice } = question;
  const navigation = useStackNavigation();
  const listened = usePlan((plan) => formatLength(plan.usage.totalListenedMs));
  const counted = useVoices().filter(
    (other) => countsTowardVoiceLimit(other) && ['ready', 'downloading'].includes(other.state),
  );

  // Someone whose premium has lapsed may hold more than the free plan's share.
  const tooMany = counted.length + 1 - FREE_VOICES;

  function seePremium(): void {
    choice.dismiss();
    navigation.navigate('Paywall', { reason: 'voices' });
  }

  switch (question.kind) {
    case 'unearned':
      return (
        <Prompt
          title={`Earn ${voice.name} by listening`}
          text={`This voice is yours to keep after ${formatCount(voice.rewardHours ?? 0, 'hour')} of listening. You have listened for ${listened} so far.`}
          actions={[
            { label: 'Keep listening', onPress: choice.dismiss },
            { label: 'Unlock it now with Premium', onPress: seePremium },
          ]}
          onClose={choice.dismiss}
        />
      );
    case 'otherLanguage':
      return (
        <Prompt
          title={`${voice.name} speaks ${languageName(voice.language)}`}
          text={`This book is in ${languageName(bookLanguage)}, so many words will sound wrong.`}
          actions={[
            { label: 'Choose another voice', onPress: choice.dismiss },
            { label: `Use ${voice.name} anyway`, onPress: () => choice.adopt(voice) },
          ]}
          onClose={choice.dismiss}
        />
      );
    case 'swap':
      return (
        <Prompt
          title={`Make room for ${voice.name}`}
          text={`The free plan keeps ${FREE_VOICES} voices on your phone. Swap ${tooMany > 1 ? tooMany : 'one'} out, or keep them all with Premium.`}
          actions={[
            { label: 'See Premium', onPress: seePremium },
            ...counted.map((other) => ({
              label: `Swap out ${other.name} (${other.accent})`,
              onPress: () => choice.swap(voice, other),
            })),
          ]}
          onClose={choice.dismiss}
        />
      );
    case 'remove':
      return (
        <Prompt
          title={`Remove ${voice.name}?`}
          text={`Books that use this voice will ask for another. You can download it again ${voice.tier === 'premium' ? 'with Premium' : 'at any time'}.`}
          actions={[
            { label: 'Remove voice', look: 'destructive', onPress: () => choice.remove(voice) },
            { label: 'Keep it', onPress: choice.dismiss },
          ]}
          onClose={choice.dismiss}
        />
      );
  }
}
