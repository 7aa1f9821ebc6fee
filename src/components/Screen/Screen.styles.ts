import { themedStyles } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  paper: { flex: 1, backgroundColor: colors.paper },
  content: { flex: 1 },
}));
