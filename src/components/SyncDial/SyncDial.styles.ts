import { corner, space, themedStyles, TOUCH_TARGET } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  dial: { minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center', gap: space.xs },
  scale: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  notch: { width: 1, height: space.xs, backgroundColor: colors.outline },
  tall: { height: space.md },
  turned: { backgroundColor: colors.accent },
  needle: {
    width: 3,
    height: space.xl,
    marginHorizontal: -1,
    borderRadius: corner.round,
    backgroundColor: colors.accent,
  },
}));
