import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ frame: { flex: 1, width: 240 } });
