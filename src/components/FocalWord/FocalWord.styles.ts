import { corner, space, themedStyles } from '../../theme';
import { FOCAL_POINT, LARGEST_WORD_SIZE } from './fitWord';

const TICK_WIDTH = 2;
/** Tall enough for the marks above and below Arabic and Devanagari. */
const LINE_HEIGHT = LARGEST_WORD_SIZE * 1.5;

export const useStyles = themedStyles((colors) => ({
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    paddingHorizontal: space.xs,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.panel,
  },
  stage: { flexGrow: 1, justifyContent: 'space-between' },
  tick: {
    left: `${100 * FOCAL_POINT}%`,
    width: TICK_WIDTH,
    flexGrow: 1,
    minHeight: space.xs,
    maxHeight: space.lg,
    marginLeft: -TICK_WIDTH / 2,
    backgroundColor: colors.accent,
  },
  // Its two sides are equal, so reaching past the left edge puts its middle at the focal point.
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    height: LINE_HEIGHT,
    marginLeft: `${100 * (2 * FOCAL_POINT - 1)}%`,
  },
  letters: { color: colors.ink, lineHeight: LINE_HEIGHT },
  before: { flex: 1, textAlign: 'right' },
  focal: { color: colors.accent },
  after: { flex: 1, textAlign: 'left' },
}));
