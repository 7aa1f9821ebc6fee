import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export const styles = StyleSheet.create({
  tile: { gap: space.sm, margin: space.sm, marginBottom: space.lg },
  status: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginTop: space.xs },
});
