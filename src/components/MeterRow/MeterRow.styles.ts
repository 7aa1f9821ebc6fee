import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export const styles = StyleSheet.create({
  bar: {
    marginTop: -space.sm,
    paddingLeft: space.vast,
    paddingRight: space.lg,
    paddingBottom: space.lg,
  },
});
