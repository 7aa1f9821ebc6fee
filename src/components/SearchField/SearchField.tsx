import { type ReactElement, useState } from 'react';
import { TextInput, View } from 'react-native';
import { LARGE_TEXT_SCALE, useInputColors } from '../../theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { useStyles } from './SearchField.styles';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange(value: string): void;
  autoFocus?: boolean;
  maxLength?: number;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { label, value, onChange, autoFocus, maxLength } = props;
  const styles = useStyles();
  const inputColors = useInputColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focused]}>
      <Icon name="search" size={20} color="inkSoft" />
      <TextInput
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={maxLength}
        maxFontSizeMultiplier={LARGE_TEXT_SCALE}
        {...inputColors}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="close" label="Clear search" onPress={() => onChange('')} />
      )}
    </View>
  );
}
