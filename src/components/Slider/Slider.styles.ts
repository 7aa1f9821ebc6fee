import { corner, shadow, themedStyles, TOUCH_TARGET } from '../../theme';

export const KNOB_SIZE = 18;

export const useStyles = themedStyles((colors) => ({
  target: { height: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: KNOB_SIZE / 2 },
  track: {
    height: 4,
    justifyContent: 'center',
    borderRadius: corner.round,
    backgroundColor: colors.hairline,
  },
  fill: { height: '100%', borderRadius: corner.round, backgroundColor: colors.accent },
  knob: {
    position: 'absolute',
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    marginLeft: -KNOB_SIZE / 2,
    borderRadius: corner.round,
    backgroundColor: colors.accent,
    boxShadow: shadow.resting,
  },
}));
