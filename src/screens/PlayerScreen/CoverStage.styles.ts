import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export const styles = StyleSheet.create({
  stage: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xxl,
  },
  words: { alignSelf: 'stretch', gap: space.xs, paddingVertical: space.lg },
  again: { alignSelf: 'center', marginTop: space.sm },
});
