import { corner, space, themedStyles } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  target: { justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 34,
    paddingHorizontal: space.md,
    borderRadius: corner.round,
    backgroundColor: colors.panel,
  },
  on: { backgroundColor: colors.accentWash },
}));
