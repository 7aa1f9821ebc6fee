import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export const styles = StyleSheet.create({
  // With large text a notice scrolls, rather than pushing the controls off the screen.
  shelf: { flexGrow: 0, maxHeight: '35%' },
  notice: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
