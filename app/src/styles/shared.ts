import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';

/** The width of the phone-shaped frame on a wide screen, and the most that a sheet takes. */
export const FRAME_WIDTH = 430;

export const shared = StyleSheet.create({
  fill: { flex: 1 },
  /** Takes the rest of a row, and lets long text in it shrink. */
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  /** In a `wrap` row, takes the rest of the line, and sends its neighbour to the next one rather than be squeezed. */
  beside: { flexGrow: 1, flexShrink: 1 },
  stack: { gap: spacing.md },
  page: { padding: spacing.lg, gap: spacing.md },
  bold: { fontWeight: '700' },
  centred: { textAlign: 'center' },
  figures: { fontVariant: ['tabular-nums'] },
  pressed: { opacity: 0.7 },
});
