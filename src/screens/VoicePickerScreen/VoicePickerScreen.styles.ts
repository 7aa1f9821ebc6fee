import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export const styles = StyleSheet.create({
  heading: { paddingTop: space.lg, paddingBottom: space.sm, paddingHorizontal: space.xs },
  footer: { padding: space.lg, paddingTop: space.sm },
});
