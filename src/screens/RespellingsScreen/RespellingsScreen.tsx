import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { TopBar } from '../../components/TopBar';
import { useRespelling } from '../../hooks/useRespelling';
import { useServices } from '../../hooks/useServices';
import { useStored } from '../../hooks/useStored';
import type { StackProps } from '../../types/routes';

export function RespellingsScreen({ navigation }: StackProps<'Respellings'>): ReactElement {
  const { player } = useServices();
  const { open, sheet } = useRespelling();
  const isEditing = sheet !== null;
  const { data: saved } = useStored(['respellings', isEditing], player.respellings.list);
  const add = (): void => open('');

  return (
    <Screen>
      <TopBar title="Pronunciations" onLeave={navigation.goBack} />
      {saved?.length === 0 && (
        <EmptyState
          picture="pencil"
          headline="Have names said your way"
          text="When a voice gets a word wrong, press and hold it, and spell it as it should sound."
          actions={[{ label: 'Respell a word', look: 'tinted', onPress: add }]}
        />
      )}
      {saved && saved.length > 0 && (
        <ScrollBody>
          <RowGroup footnote="These apply to every book. The page still shows each word as printed.">
            {saved.map((respelling) => (
              <Row
                key={respelling.word}
                title={respelling.word}
                detail={`Said as “${respelling.sayAs}”`}
                onPress={() => open(respelling.word)}
              />
            ))}
          </RowGroup>
          <Button label="Respell a word" look="tinted" onPress={add} />
        </ScrollBody>
      )}
      {sheet}
    </Screen>
  );
}
