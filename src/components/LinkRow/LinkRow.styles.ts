import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export const styles = StyleSheet.create({
  row: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md },
  address: { textDecorationLine: 'underline' },
});
