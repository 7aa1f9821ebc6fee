import { type ReactElement, useState } from 'react';
import { MAX_QUERY_LENGTH } from '../../api/contract';
import { EmptyState } from '../../components/EmptyState';
import { Inset } from '../../components/Inset';
import { LanguageStrip } from '../../components/LanguageStrip';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { TopBar } from '../../components/TopBar';
import { useAddBook } from '../../hooks/useAddBook';
import { useSettled } from '../../hooks/useSettled';
import { useCondition } from '../../hooks/useStores';
import { VOICE_PROFILES } from '../../voices/catalog';
import { CatalogResults } from './CatalogResults';
import { useCatalogDownloads } from './useCatalogDownloads';

const TYPING_PAUSE_MS = 300;

const SPOKEN_LANGUAGES = [...new Set(VOICE_PROFILES.map((voice) => voice.language))];

export function DiscoverScreen(): ReactElement {
  const isOnline = useCondition('online');
  const [typed, setTyped] = useState('');
  const [language, setLanguage] = useState<string | null>(null);
  const query = useSettled(typed.trim(), TYPING_PAUSE_MS);
  const { ensureRoom, showResult, refusal } = useAddBook();
  const downloads = useCatalogDownloads(ensureRoom, showResult);

  return (
    <Screen docked>
      <TopBar title="Discover" />
      {isOnline ? (
        <>
          <Inset>
            <SearchField
              label="Find a free book"
              value={typed}
              onChange={setTyped}
              maxLength={MAX_QUERY_LENGTH}
            />
          </Inset>
          <LanguageStrip languages={SPOKEN_LANGUAGES} selected={language} onSelect={setLanguage} />
          <CatalogResults query={query} language={language} downloads={downloads} />
        </>
      ) : (
        <EmptyState
          picture="offline"
          headline="Connect to browse free books"
          text="The books in your library play without a connection."
        />
      )}
      {refusal}
    </Screen>
  );
}
