import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
