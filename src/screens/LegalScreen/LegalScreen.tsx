import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { LinkRow } from '../../components/LinkRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { TopBar } from '../../components/TopBar';
import { useServices } from '../../hooks/useServices';
import type { StackProps } from '../../types/routes';
import { styles } from './LegalScreen.styles';
import { licences } from './licences';
import { privacy } from './privacy';
import { terms } from './terms';

const PAGES = { privacy, terms, licences };

export function LegalScreen({ navigation, route }: StackProps<'Legal'>): ReactElement {
  const { showFailure } = useServices();
  const { title, parts } = PAGES[route.params.page];
  return (
    <Screen>
      <TopBar title={title} onLeave={navigation.goBack} />
      <ScrollBody>
        {parts.map(({ heading, paragraphs, links }) => (
          <View key={heading} style={styles.part}>
            <AppText role="heading" variant="headline">
              {heading}
            </AppText>
            {paragraphs?.map((paragraph) => (
              <AppText key={paragraph} selectable>
                {paragraph}
              </AppText>
            ))}
            {links && (
              <RowGroup>
                {links.map((link) => (
                  <LinkRow
                    key={link.address}
                    {...link}
                    onPress={() => Linking.openURL(`https://${link.address}`).catch(showFailure)}
                  />
                ))}
              </RowGroup>
            )}
          </View>
        ))}
      </ScrollBody>
    </Screen>
  );
}
