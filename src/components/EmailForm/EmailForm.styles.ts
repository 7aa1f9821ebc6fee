import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export const styles = StyleSheet.create({ form: { gap: space.md, padding: space.lg } });
