import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  heading: { paddingTop: space.lg, paddingBottom: space.sm, paddingHorizontal: space.xs },
  footer: { padding: space.lg, paddingTop: space.sm },
});
