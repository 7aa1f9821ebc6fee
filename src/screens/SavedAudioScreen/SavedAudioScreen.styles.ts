import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export const styles = StyleSheet.create({ total: { gap: space.sm } });
