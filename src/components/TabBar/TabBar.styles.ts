import { corner, space, themedStyles } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.panel,
  },
  tab: { flex: 1, alignItems: 'center', gap: space.xs, paddingVertical: space.sm },
  pill: {
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: corner.round,
    backgroundColor: colors.panel,
  },
  currentPill: { backgroundColor: colors.accentWash },
}));
