import { corner, shadow, space, themedStyles } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: corner.control,
    backgroundColor: colors.ink,
    boxShadow: shadow.floating,
  },
}));
