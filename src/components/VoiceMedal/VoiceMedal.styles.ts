import { StyleSheet } from 'react-native';
import { BINDING_LETTERING, corner, textStyles } from '../../theme';

export const SPLASH_SIZE = 160;
const MEDAL_SIZE = 76;

export const styles = StyleSheet.create({
  stage: { alignItems: 'center', justifyContent: 'center' },
  medal: {
    position: 'absolute',
    width: MEDAL_SIZE,
    height: MEDAL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
  },
  initial: { ...textStyles.display, color: BINDING_LETTERING },
});
