import { corner, space, themedStyles } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: space.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 34,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corner.round,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selected: { backgroundColor: colors.accentWash, borderColor: colors.accent },
  shrinking: { flexShrink: 1 },
}));
