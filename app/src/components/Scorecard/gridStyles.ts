import { StyleSheet } from 'react-native';

/** The hole and par columns. The players share the rest equally, so no row can drift from the header. */
export const HOLE_WIDTH = 30;
export const PAR_WIDTH = 26;
export const LABELS_WIDTH = HOLE_WIDTH + PAR_WIDTH;

/** A row's least height: with the pad closed, all eighteen holes fit a phone. */
export const ROW_HEIGHT = { padOpen: 38, padClosed: 24 };

/** Columns narrower than this have no room for corner figures. */
export const ROOMY_COLUMN = 52;

/** The grid cannot wrap, so large text grows it only so far. */
export const GRID_TEXT = { maxFontSizeMultiplier: 1.25 };

export const grid = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'stretch' },
  holeRow: { flexDirection: 'row', flexGrow: 1, maxHeight: 56, borderBottomWidth: StyleSheet.hairlineWidth },
  hole: { width: HOLE_WIDTH, alignSelf: 'center', textAlign: 'center', fontSize: 14, fontWeight: '700' },
  par: { width: PAR_WIDTH, alignSelf: 'center', textAlign: 'center', fontSize: 13 },
  column: { flex: 1, minWidth: 0, alignItems: 'center', justifyContent: 'center' },
  figure: { fontSize: 14, fontWeight: '700', fontVariant: ['tabular-nums'] },
});
