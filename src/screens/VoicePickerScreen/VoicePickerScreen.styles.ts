import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export const styles = StyleSheet.create({
  introduction: { paddingTop: space.sm },
  heading: { paddingTop: space.lg, paddingBottom: space.sm, paddingHorizontal: space.xs },
  footer: { padding: space.lg, paddingTop: space.sm },
});
