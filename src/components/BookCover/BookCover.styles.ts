import { StyleSheet } from 'react-native';
import { BINDING_LETTERING, corner, shadow, textStyles } from '../../theme';

export const styles = StyleSheet.create({
  cover: { borderRadius: corner.tight, boxShadow: shadow.resting },
  picture: { width: '100%', height: '100%', borderRadius: corner.tight },
  frame: {
    flex: 1,
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: `${BINDING_LETTERING}66`,
  },
  lettering: {
    fontFamily: textStyles.bookTitle.fontFamily,
    color: BINDING_LETTERING,
    textAlign: 'center',
  },
});
