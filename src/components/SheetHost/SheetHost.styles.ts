import { StyleSheet } from 'react-native';
import { SCRIM } from '../../theme';

export const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: SCRIM },
  stage: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
