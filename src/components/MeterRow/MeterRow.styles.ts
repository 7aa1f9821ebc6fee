import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
