import { corner, shadow, space, themedStyles } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  dock: {
    paddingTop: space.md,
    paddingHorizontal: space.lg,
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
    backgroundColor: colors.panel,
    boxShadow: shadow.floating,
  },
  // The slider's target is much taller than its track, so its neighbours tuck into it.
  scrubber: { marginTop: -space.xs },
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -space.md,
    paddingHorizontal: space.sm,
    pointerEvents: 'none',
  },
  transport: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  disc: {
    padding: space.lg,
    borderRadius: corner.round,
    backgroundColor: colors.accent,
    boxShadow: shadow.resting,
  },
  tools: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
    marginTop: space.sm,
  },
}));
