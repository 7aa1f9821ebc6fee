import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export const styles = StyleSheet.create({
  stack: { gap: space.md },
  tight: { gap: space.sm },
  shelf: { alignItems: 'center', marginTop: -space.md, marginBottom: space.sm },
  benefits: { alignSelf: 'center', maxWidth: '100%', gap: space.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  shrinking: { flexShrink: 1 },
  // About the height of the plans, so that nothing jumps when they arrive.
  loading: { height: 4 * space.vast },
  legal: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
