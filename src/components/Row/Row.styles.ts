import { corner, space, themedStyles } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  badge: { padding: space.sm, borderRadius: corner.round, backgroundColor: colors.accentWash },
  quietBadge: { backgroundColor: colors.well },
  words: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  wrapping: { maxWidth: '100%' },
}));
