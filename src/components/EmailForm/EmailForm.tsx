import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../Button';
import { Checkbox, type CheckboxProps } from '../Checkbox';
import { Notice } from '../Notice';
import { TextField } from '../TextField';
import { styles } from './EmailForm.styles';

export interface EmailFormProps {
  choices: CheckboxProps[];
  address: string;
  error: string | undefined;
  /** What became of the address that was last saved or deleted. */
  status: string | null;
  isUnsaved: boolean;
  onChangeAddress(address: string): void;
  onSave(): void;
}

export function EmailForm(props: EmailFormProps): ReactElement {
  const { choices, address, error, status, isUnsaved, onChangeAddress, onSave } = props;
  return (
    <View style={styles.form}>
      {choices.map((choice) => (
        <Checkbox key={choice.label} {...choice} />
      ))}
      <TextField
        label="E-mail address (optional)"
        placeholder="name@example.com"
        value={address}
        error={error}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={onChangeAddress}
        onSubmitEditing={onSave}
      />
      {isUnsaved && <Button label="Save address" look="tinted" onPress={onSave} />}
      {!isUnsaved && status !== null && <Notice icon="mail" text={status} />}
    </View>
  );
}
