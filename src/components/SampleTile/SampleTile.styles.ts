import { corner, space, textStyles, themedStyles } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: corner.card,
    borderWidth: 2,
    borderColor: colors.hairline,
    backgroundColor: colors.panel,
  },
  chosen: { borderColor: colors.accent },
  samples: { flexDirection: 'row' },
  sample: { flex: 1, height: space.vast, alignItems: 'center', justifyContent: 'center' },
  word: { fontSize: textStyles.headline.fontSize },
  caption: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  name: { flex: 1 },
}));
