import { corner, themedStyles } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: corner.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.well,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.accent, backgroundColor: colors.accent },
  knob: { width: 22, height: 22, borderRadius: corner.round, backgroundColor: colors.outline },
  knobOn: { backgroundColor: colors.onAccent },
}));
