import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export const styles = StyleSheet.create({
  tile: { gap: space.sm, margin: space.sm, marginBottom: space.lg },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  caption: { gap: space.sm },
  captionBeside: { flex: 1, flexDirection: 'column-reverse' },
  status: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginTop: space.xs },
});
