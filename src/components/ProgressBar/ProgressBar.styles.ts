import { corner, themedStyles } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  track: {
    height: 4,
    overflow: 'hidden',
    borderRadius: corner.round,
    backgroundColor: colors.hairline,
  },
  fill: { height: '100%', borderRadius: corner.round, backgroundColor: colors.accent },
}));
