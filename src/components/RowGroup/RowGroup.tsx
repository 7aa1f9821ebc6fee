import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { useStyles } from './RowGroup.styles';

interface RowGroupProps {
  label?: string;
  footnote?: string;
  children: ReactNode;
}

export function RowGroup({ label, footnote, children }: RowGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {label !== undefined && (
        <AppText role="heading" variant="sectionLabel" color="inkSoft" style={styles.aside}>
          {label}
        </AppText>
      )}
      <View style={styles.card}>
        {Children.map(Children.toArray(children), (row, index) => (
          <View style={index > 0 && styles.divided}>{row}</View>
        ))}
      </View>
      {footnote !== undefined && (
        <AppText variant="supporting" color="inkSoft" style={styles.aside}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}
