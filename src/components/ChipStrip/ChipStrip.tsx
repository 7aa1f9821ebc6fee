import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from '../Chip';
import { styles } from './ChipStrip.styles';

interface ChipStripProps<Value> {
  options: { value: Value; label: string }[];
  selected: Value;
  onSelect(value: Value): void;
}

/** A row of filters, one of them selected, that scrolls sideways. */
export function ChipStrip<Value>(props: ChipStripProps<Value>): ReactElement {
  const { options, selected, onSelect } = props;
  return (
    <View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {options.map(({ value, label }) => (
          <Chip
            key={label}
            label={label}
            selected={value === selected}
            onPress={() => onSelect(value)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
