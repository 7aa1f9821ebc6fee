import { corner, space, themedStyles } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxl,
    padding: space.xxl,
  },
  disc: { padding: space.xxl, borderRadius: corner.round, backgroundColor: colors.accentWash },
  stack: { alignSelf: 'stretch', gap: space.sm },
}));
