import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 60,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  tabBar: { paddingHorizontal: space.lg },
  title: { flex: 1 },
  tabTitle: { paddingTop: space.xs },
});
