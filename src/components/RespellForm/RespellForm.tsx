import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { TextField } from '../TextField';
import { type Draft, findMistakes } from './drafts';
import { styles } from './RespellForm.styles';

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false, maxLength: 200 } as const;

export interface RespellFormProps {
  initial: Draft;
  /** False when the word was picked from a page or a list. */
  asksForWord: boolean;
  onChange(draft: Draft): void;
  /** Resolves to why it could not be heard, or to null. */
  onHear(sayAs: string): Promise<string | null>;
  onSave(draft: Draft): void;
}

export function RespellForm(props: RespellFormProps): ReactElement {
  const { initial, asksForWord, onChange, onHear, onSave } = props;
  const [draft, setDraft] = useState(initial);
  const [mistakes, setMistakes] = useState<Partial<Draft>>({});
  const [isHearing, setHearing] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);

  function edit(change: Partial<Draft>): void {
    setDraft({ ...draft, ...change });
    setMistakes({});
    onChange({ ...draft, ...change });
  }

  async function hear(): Promise<void> {
    const { sayAs: mistake } = findMistakes(draft);
    if (mistake) return setMistakes({ sayAs: mistake });
    setHearing(true);
    setProblem(await onHear(draft.sayAs));
    setHearing(false);
  }

  function save(): void {
    const found = findMistakes(draft);
    if (found.word || found.sayAs) setMistakes(found);
    else onSave({ ...draft, word: draft.word.trim() });
  }

  return (
    <>
      {asksForWord && (
        <TextField
          {...AS_TYPED}
          autoFocus
          label="Printed word"
          value={draft.word}
          error={mistakes.word}
          onChangeText={(word) => edit({ word })}
        />
      )}
      <TextField
        {...AS_TYPED}
        autoFocus={!asksForWord}
        label="Say it as"
        value={draft.sayAs}
        error={mistakes.sayAs}
        onChangeText={(sayAs) => edit({ sayAs })}
        onSubmitEditing={hear}
      />
      {/* Below the fields, or with large text it would push them under the keyboard. */}
      <AppText variant="supporting" color="inkSoft">
        Spell it as it sounds, like “neev” for Niamh. Every book will say it that way, and still
        show it as printed.
      </AppText>
      {problem && <Notice icon="alert" text={problem} />}
      <View style={styles.actions}>
        <View style={styles.action}>
          <Button label="Hear it" icon="play" look="tinted" busy={isHearing} onPress={hear} />
        </View>
        <View style={styles.action}>
          <Button label="Save" icon="check" onPress={save} />
        </View>
      </View>
    </>
  );
}
