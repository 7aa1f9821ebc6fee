import type { ReactElement } from 'react';
import { languageName } from '../../utils/languageName';
import { ChipStrip } from '../ChipStrip';

interface LanguageStripProps {
  languages: string[];
  /** Null for all of them. */
  selected: string | null;
  onSelect(language: string | null): void;
}

export function LanguageStrip({ languages, ...choice }: LanguageStripProps): ReactElement {
  const named = languages.map((code) => ({ value: code, label: languageName(code) }));
  return <ChipStrip options={[{ value: null, label: 'All languages' }, ...named]} {...choice} />;
}
