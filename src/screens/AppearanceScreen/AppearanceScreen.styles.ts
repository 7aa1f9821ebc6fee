import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export const styles = StyleSheet.create({
  section: { gap: space.sm },
  label: { paddingHorizontal: space.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  size: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.md },
});
