import { corner, space, themedStyles } from '../../theme';

export const DISC_SIZE = 84;

export const useStyles = themedStyles((colors) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxl,
    padding: space.xxl,
  },
  illustration: { height: 200 },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    backgroundColor: colors.accentWash,
  },
  stack: { alignSelf: 'stretch', gap: space.sm },
}));
