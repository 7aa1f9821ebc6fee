import { corner, space, textStyles, themedStyles, TOUCH_TARGET } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
    // In a dark theme the scrim alone does not set the sheet apart.
    boxShadow: `0 0 0 1px ${colors.hairline}`,
    backgroundColor: colors.panel,
  },
  handle: {
    alignSelf: 'center',
    width: space.block,
    height: space.xs,
    marginTop: space.sm,
    borderRadius: corner.round,
    backgroundColor: colors.outline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: space.xl,
    paddingRight: space.sm,
    paddingVertical: space.xs,
  },
  title: { flex: 1, marginVertical: (TOUCH_TARGET - textStyles.title.lineHeight) / 2 },
  body: { gap: space.lg, paddingHorizontal: space.xl },
}));
