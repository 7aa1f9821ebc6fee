import { corner, space, themedStyles } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  card: {
    paddingTop: space.md,
    paddingHorizontal: space.lg,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.panel,
  },
  footer: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginRight: -space.md },
  bar: { flex: 1 },
}));
