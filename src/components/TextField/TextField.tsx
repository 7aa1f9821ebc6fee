import { type ReactElement, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useInputColors } from '../../theme';
import { Announcement } from '../Announcement';
import { AppText } from '../AppText';
import { useStyles } from './TextField.styles';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  error?: string;
}

export function TextField({ label, error, ...inputProps }: TextFieldProps): ReactElement {
  const styles = useStyles();
  const inputColors = useInputColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <AppText variant="control" color="inkSoft" aria-hidden>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        {...inputColors}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, isFocused && styles.focused, error !== undefined && styles.invalid]}
      />
      {error !== undefined && (
        <AppText variant="supporting" color="alert">
          {error}
        </AppText>
      )}
      {error !== undefined && <Announcement text={error} />}
    </View>
  );
}
