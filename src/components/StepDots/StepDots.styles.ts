import { corner, space, themedStyles } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: space.sm },
  dot: {
    width: space.sm,
    height: space.sm,
    borderRadius: corner.round,
    backgroundColor: colors.outline,
  },
  current: { width: space.xxl, backgroundColor: colors.accent },
}));
