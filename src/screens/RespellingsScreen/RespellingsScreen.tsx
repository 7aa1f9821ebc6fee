import { type ReactElement, useState } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { TopBar } from '../../components/TopBar';
import type { Respelling } from '../../db/respellings';
import { useServices } from '../../hooks/useServices';
import { useStored } from '../../hooks/useStored';
import type { StackProps } from '../../types/routes';
import { RespellSheet } from './RespellSheet';

export function RespellingsScreen({ navigation }: StackProps<'Respellings'>): ReactElement {
  const { player } = useServices();
  const { data: saved, refetch } = useStored(['respellings'], player.respellings.list);
  const [editing, setEditing] = useState<Respelling | null>(null);
  const add = (): void => setEditing({ word: '', sayAs: '' });

  function closeSheet(): void {
    setEditing(null);
    void refetch();
  }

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
                onPress={() => setEditing(respelling)}
              />
            ))}
          </RowGroup>
          <Button label="Respell a word" look="tinted" onPress={add} />
        </ScrollBody>
      )}
      {editing && <RespellSheet initial={editing} onClose={closeSheet} />}
    </Screen>
  );
}
