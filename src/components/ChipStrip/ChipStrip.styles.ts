import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export const styles = StyleSheet.create({ chips: { gap: space.sm, paddingHorizontal: space.lg } });
