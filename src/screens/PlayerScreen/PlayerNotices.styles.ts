import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export const styles = StyleSheet.create({
  // With large text a notice takes the stage's room and then scrolls, so the controls stay put.
  shelf: { flexGrow: 0, flexShrink: 1 },
  notice: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
