import { BINDING_LETTERING, corner, space, textStyles, themedStyles } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  card: {
    gap: space.sm,
    marginBottom: space.sm,
    padding: space.md,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.panel,
  },
  inUse: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  tile: {
    width: space.block,
    height: space.block,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.control,
  },
  initial: { ...textStyles.title, color: BINDING_LETTERING },
  words: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginTop: space.xs },
  actions: { flexDirection: 'row', alignItems: 'center', marginRight: -space.sm },
}));
