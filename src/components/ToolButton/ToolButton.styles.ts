import { corner, space, themedStyles } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  tool: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: corner.control,
  },
  on: { backgroundColor: colors.accentWash },
}));
