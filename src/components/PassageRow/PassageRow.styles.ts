import { corner, space, themedStyles } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginTop: space.sm,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.panel,
  },
  words: { flex: 1, gap: space.xs, padding: space.lg },
  trailing: { marginLeft: -space.lg },
  match: {
    backgroundColor: colors.marker,
    color: colors.onMarker,
    textDecorationLine: 'underline',
  },
}));
