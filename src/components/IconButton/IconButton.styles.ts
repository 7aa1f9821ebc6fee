import { corner, themedStyles } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: corner.round },
  plain: {},
  tinted: { backgroundColor: colors.accentWash },
  solid: { backgroundColor: colors.accent },
}));
