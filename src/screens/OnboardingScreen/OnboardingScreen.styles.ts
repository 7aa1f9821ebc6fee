import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export const styles = StyleSheet.create({
  step: { flex: 1 },
  footer: { gap: space.xxl, padding: space.xxl, paddingTop: space.md },
});
