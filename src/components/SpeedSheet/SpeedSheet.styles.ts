import { corner, space, themedStyles } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  slider: { flex: 1 },
  shortcuts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: corner.control,
    backgroundColor: colors.well,
  },
  shortcut: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.control,
  },
  threeToARow: { flexBasis: '33%' },
  chosen: { backgroundColor: colors.accent },
}));
