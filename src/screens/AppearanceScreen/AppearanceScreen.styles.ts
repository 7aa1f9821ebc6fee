import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export const styles = StyleSheet.create({
  section: { gap: space.sm },
  label: { paddingHorizontal: space.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.md / 2 },
  cell: { width: '100%', padding: space.md / 2 },
  halfCell: { width: '50%' },
  size: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.md },
});
