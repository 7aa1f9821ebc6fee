import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { TopBar } from '../../components/TopBar';
import type { StackProps } from '../../types/routes';
import { styles } from './LegalScreen.styles';
import { licences } from './licences';
import { privacy } from './privacy';
import { terms } from './terms';

const PAGES = { privacy, terms, licences };

export function LegalScreen({ navigation, route }: StackProps<'Legal'>): ReactElement {
  const { title, parts } = PAGES[route.params.page];
  return (
    <Screen>
      <TopBar title={title} onLeave={navigation.goBack} />
      <ScrollBody>
        {parts.map(({ heading, paragraphs }) => (
          <View key={heading} style={styles.part}>
            <AppText role="heading" variant="headline">
              {heading}
            </AppText>
            {paragraphs.map((paragraph) => (
              <AppText key={paragraph} color="inkSoft">
                {paragraph}
              </AppText>
            ))}
          </View>
        ))}
      </ScrollBody>
    </Screen>
  );
}
