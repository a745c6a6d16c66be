import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';

/** Larger text would leave a name no room beside the figures. */
export const BOARD_FONT_SCALE = 1.3;

/** The leaderboard's columns, which its heading and its rows share so that they line up. */
export const columns = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: spacing.sm },
  rank: { width: 34, textAlign: 'center' },
  holes: { width: 40, textAlign: 'right' },
  total: { width: 42, textAlign: 'right' },
  toPar: { width: 50, textAlign: 'right', paddingRight: spacing.xs },
});
