import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import type { Respelling } from '../../db/respellings';
import { useServices } from '../../hooks/useServices';
import type { PlaybackProblem } from '../../stores/player';
import { findMistakes } from './drafts';
import { styles } from './RespellForm.styles';

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false, maxLength: 200 } as const;
const WHY_NOT_HEARD: Partial<Record<PlaybackProblem, string>> = {
  noVoice: 'Download a voice to hear it. You can still save it.',
  unspeakable: "The voice can't say that. Try another spelling.",
  diskFull: 'Your phone is out of space. Free some, then try again.',
};

interface RespellFormProps {
  initial: Respelling;
  /** False when the word was picked from a page or a list. */
  asksForWord: boolean;
  onChange(draft: Respelling): void;
  onSave(): void;
}

export function RespellForm({
  initial,
  asksForWord,
  onChange,
  onSave,
}: RespellFormProps): ReactElement {
  const { player } = useServices();
  const [draft, setDraft] = useState(initial);
  const [mistakes, setMistakes] = useState<Partial<Respelling>>({});
  const [isHearing, setHearing] = useState(false);
  const [problem, setProblem] = useState<PlaybackProblem | null>(null);

  useEffect(() => player.stopSample, [player]);

  function edit(change: Partial<Respelling>): void {
    setDraft({ ...draft, ...change });
    setMistakes({});
    onChange({ ...draft, ...change });
  }

  async function hear(): Promise<void> {
    const { sayAs: mistake } = findMistakes(draft);
    if (mistake) return setMistakes({ sayAs: mistake });
    setHearing(true);
    setProblem(await player.respellings.hear(draft.sayAs));
    setHearing(false);
  }

  function save(): void {
    const found = findMistakes(draft);
    if (found.word || found.sayAs) setMistakes(found);
    else onSave();
  }

  return (
    <>
      <AppText variant="supporting" color="inkSoft">
        Spell it as it sounds, like “neev” for Niamh. Every book will say it that way, and still
        show it as printed.
      </AppText>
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
      {problem && (
        <Notice
          icon="alert"
          text={WHY_NOT_HEARD[problem] ?? "The voice can't play just now. You can still save it."}
        />
      )}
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
