import { corner, space, themedStyles } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  box: {
    width: space.xxl,
    height: space.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.tight,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
  words: { flex: 1 },
}));
