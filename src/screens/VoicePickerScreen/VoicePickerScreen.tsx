import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { LanguageStrip } from '../../components/LanguageStrip';
import { LongList } from '../../components/LongList';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useServices } from '../../hooks/useServices';
import { useBook, useCondition, useVoices } from '../../hooks/useStores';
import { useTheme } from '../../theme';
import type { StackProps } from '../../types/routes';
import { groupVoices, languagesOf } from './groupVoices';
import { NoVoicesYet } from './NoVoicesYet';
import { PickerRow } from './PickerRow';
import { useVoiceChoice } from './useVoiceChoice';
import { styles } from './VoicePickerScreen.styles';
import { VoiceQuestionSheet } from './VoiceQuestionSheet';

function readPhoneLanguage(): string {
  return new Intl.DateTimeFormat().resolvedOptions().locale.split('-')[0];
}

export function VoicePickerScreen({ navigation, route }: StackProps<'VoicePicker'>): ReactElement {
  const { voices: shelf, player, showFailure } = useServices();
  const { hasLargeText } = useTheme();
  const voices = useVoices();
  const isOnline = useCondition('online');
  const book = useBook(route.params?.bookId);
  const choice = useVoiceChoice(book);
  const [phoneLanguage] = useState(readPhoneLanguage);
  const language = book?.language ?? phoneLanguage;
  const languages = languagesOf(voices, language);
  const [chosenLanguage, chooseLanguage] = useState<string | null>(null);
  // The backend's list may arrive later, without the language that was chosen.
  const onlyLanguage = languages.find((one) => one === chosenLanguage) ?? null;
  const inUse = voices.find(({ id, state }) => id === choice.currentVoiceId && state === 'ready');

  useEffect(() => {
    shelf.catchUp().catch(showFailure);
    return () => player.stopSample();
  }, [shelf, player, showFailure]);

  const introduction = isOnline ? (
    <AppText variant="supporting" color="inkSoft">
      Choose who reads {book ? 'this book' : 'your new books'}. A downloaded voice works offline.
    </AppText>
  ) : (
    <Notice
      icon="offline"
      text="Connect to download voices. Previews and downloaded voices work offline."
    />
  );

  return (
    <Screen>
      <TopBar title="Voices" onLeave={navigation.goBack} />
      {languages.length > 1 && (
        <LanguageStrip languages={languages} selected={onlyLanguage} onSelect={chooseLanguage} />
      )}
      {voices.length === 0 ? (
        <NoVoicesYet />
      ) : (
        <LongList
          // A new list for each language, so that it starts from the top.
          key={onlyLanguage}
          data={groupVoices(voices, onlyLanguage ? [onlyLanguage] : languages)}
          keyExtractor={(line) => (typeof line === 'string' ? line : line.id)}
          getItemType={(line) => typeof line}
          ListHeaderComponent={introduction}
          ListHeaderComponentStyle={styles.introduction}
          renderItem={({ item: line }) =>
            typeof line === 'string' ? (
              <AppText role="heading" variant="sectionLabel" color="inkSoft" style={styles.heading}>
                {line}
              </AppText>
            ) : (
              <PickerRow voice={line} choice={choice} />
            )
          }
        />
      )}
      {inUse && (
        <View style={styles.footer}>
          <Button
            label={hasLargeText ? 'Continue' : `Continue with ${inUse.name}`}
            spokenLabel={`Continue with ${inUse.name}`}
            size="large"
            onPress={navigation.goBack}
          />
        </View>
      )}
      {choice.question && (
        <VoiceQuestionSheet question={choice.question} choice={choice} bookLanguage={language} />
      )}
    </Screen>
  );
}
