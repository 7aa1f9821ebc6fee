import { corner, shadow, space, themedStyles } from '../../../theme';

export const useStyles = themedStyles((colors) => ({
  stage: { flex: 1, overflow: 'hidden' },
  spotlight: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg },
  page: { flex: 6 },
  text: { paddingTop: space.md, paddingBottom: space.vast },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    paddingHorizontal: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  chapter: { flex: 1, paddingLeft: space.md },
  wayBack: {
    position: 'absolute',
    bottom: space.md,
    alignSelf: 'center',
    borderRadius: corner.control,
    boxShadow: shadow.floating,
  },
  wayBackInCorner: { position: 'absolute', right: space.sm, bottom: space.sm },
}));
