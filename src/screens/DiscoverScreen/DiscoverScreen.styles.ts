import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export const styles = StyleSheet.create({
  loading: { flex: 1, overflow: 'hidden' },
  heading: { paddingTop: space.md },
  footer: { paddingTop: space.lg },
});
