import { space, textStyles, themedStyles } from '../../../theme';

export const useStyles = themedStyles((colors) => ({
  paragraph: { paddingHorizontal: space.xl },
  ended: { paddingBottom: space.md },
  endedScene: { paddingBottom: space.section },
  headingRoom: { paddingTop: space.sm },
  setBack: {
    gap: space.xs,
    paddingLeft: space.md,
    borderLeftWidth: 2,
    borderLeftColor: colors.outline,
  },
  heading: { fontFamily: textStyles.bookTitle.fontFamily, textAlign: 'center' },
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
  ahead: { color: colors.ink },
  softened: { color: colors.inkSoft },
  spoken: {
    color: colors.onMarker,
    backgroundColor: colors.marker,
    textDecorationLine: 'underline',
  },
}));
