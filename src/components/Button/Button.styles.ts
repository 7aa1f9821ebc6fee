import { corner, space, themedStyles } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingVertical: space.sm,
    borderRadius: corner.control,
  },
  label: { flexShrink: 1 },
  solid: { backgroundColor: colors.accent },
  tinted: { backgroundColor: colors.accentWash },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  destructive: { backgroundColor: colors.alert },
  plain: {},
  compact: { paddingHorizontal: space.md },
  regular: { minHeight: 48, paddingHorizontal: space.xl },
  large: { minHeight: 56, paddingHorizontal: space.xxl, borderRadius: corner.card },
}));
