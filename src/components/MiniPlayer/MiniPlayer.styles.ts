import { corner, shadow, space, themedStyles } from '../../theme';

export const COVER_WIDTH = 30;

export const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.sm,
    marginBottom: space.sm,
    paddingRight: space.sm,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.panel,
    boxShadow: shadow.floating,
  },
  book: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
  track: { position: 'absolute', left: corner.card, right: corner.card, bottom: -1 },
  heard: { height: 2, borderRadius: corner.round, backgroundColor: colors.accent },
}));
