import { corner, space, themedStyles } from '../../theme';

export const COVER_WIDTH = 52;

export const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    gap: space.md,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  body: { flex: 1, justifyContent: 'center', gap: space.sm },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  words: { flexGrow: 1, flexShrink: 1, gap: space.xs / 2 },
  blankCover: {
    width: COVER_WIDTH,
    aspectRatio: 2 / 3,
    borderRadius: corner.tight,
    backgroundColor: colors.well,
  },
  blankLine: { height: space.md, borderRadius: corner.tight, backgroundColor: colors.well },
}));
