import { corner, space, textStyles, themedStyles } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  field: { gap: space.xs },
  input: {
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    minHeight: 48,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.well,
    color: colors.ink,
    // The border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: { borderColor: colors.accent, backgroundColor: colors.panel },
  invalid: { borderColor: colors.alert },
}));
