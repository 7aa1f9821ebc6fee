import { corner, space, textStyles, themedStyles, TOUCH_TARGET } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.well,
  },
  focused: { borderColor: colors.accent, backgroundColor: colors.panel },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    color: colors.ink,
    // The whole field shows the focus, icons and all.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
