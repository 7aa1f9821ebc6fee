import { corner, opacity, shadow, space, themedStyles } from '../../src/theme';

export const useStyles = themedStyles((colors) => ({
  handle: { position: 'absolute', left: 0, top: '30%', width: space.md, height: space.vast },
  grip: {
    flex: 1,
    width: space.xs,
    borderTopRightRadius: corner.round,
    borderBottomRightRadius: corner.round,
    backgroundColor: colors.outline,
    opacity: opacity.disabled,
  },
  panel: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    maxHeight: '85%',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: corner.card,
    backgroundColor: colors.panel,
    boxShadow: shadow.floating,
  },
  content: { gap: space.md, padding: space.lg },
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
}));
