import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export const COVER_WIDTH = 132;
export const COVER_WIDTH_WITH_LARGE_TEXT = 64;

export const styles = StyleSheet.create({
  header: { gap: space.md, paddingBottom: space.sm },
  summary: { alignItems: 'center', gap: space.xs },
  title: { marginTop: space.md },
  chaptersLabel: { marginTop: space.md },
});
