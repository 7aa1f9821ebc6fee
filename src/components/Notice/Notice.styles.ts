import { corner, space, themedStyles } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  notice: { borderRadius: corner.control, backgroundColor: colors.well },
  message: { flexDirection: 'row', gap: space.sm, padding: space.md },
  text: { flex: 1 },
  dismiss: { margin: -space.md, marginLeft: 0 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginTop: -space.md,
  },
}));
