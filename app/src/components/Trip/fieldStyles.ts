import { PixelRatio, StyleSheet } from 'react-native';
import { spacing } from '@/theme';

/** Date and time fields, which share a line where there is room for both. */
export const fields = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: spacing.sm },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 150 * PixelRatio.getFontScale() },
});
