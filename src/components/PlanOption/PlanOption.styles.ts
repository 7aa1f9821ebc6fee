import { corner, space, themedStyles } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: space.vast + space.xs,
    padding: space.md,
    borderRadius: corner.card,
    borderWidth: 1.5,
    borderColor: colors.hairline,
    backgroundColor: colors.panel,
  },
  chosenCard: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  dot: {
    width: space.xxl,
    height: space.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  chosenDot: { borderColor: colors.accent, backgroundColor: colors.accent },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.xs,
  },
  wrapping: { maxWidth: '100%' },
}));
