import { corner, space, themedStyles } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
    backgroundColor: colors.panel,
  },
  handle: {
    alignSelf: 'center',
    width: space.block,
    height: space.xs,
    marginTop: space.sm,
    borderRadius: corner.round,
    backgroundColor: colors.outline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.xl,
    paddingRight: space.sm,
    paddingVertical: space.xs,
  },
  title: { flex: 1 },
  body: { gap: space.lg, paddingHorizontal: space.xl },
}));
