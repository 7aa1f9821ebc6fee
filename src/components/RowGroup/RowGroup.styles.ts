import { corner, space, themedStyles } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  group: { gap: space.sm },
  aside: { paddingHorizontal: space.xs },
  card: {
    overflow: 'hidden',
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.panel,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.hairline },
}));
