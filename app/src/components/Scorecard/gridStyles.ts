import { StyleSheet } from 'react-native';

/** The hole and par columns. The players share the rest equally, so no row can drift from the header. */
const HOLE_WIDTH = 30;
const PAR_WIDTH = 26;
export const LABELS_WIDTH = HOLE_WIDTH + PAR_WIDTH;

/** A row grows from this height, not from its content's. With the pad closed, all eighteen holes fit a phone. */
export const ROW_HEIGHT = { padOpen: 38, padClosed: 24 };

/** Columns narrower than this have no room for corner figures. */
export const ROOMY_COLUMN = 52;

/** The grid cannot wrap, so large text grows it only so far. */
export const GRID_TEXT = { maxFontSizeMultiplier: 1.25 };

// A browser sorts every positioned view at each paint, and a full card has some 600 views and texts.
export const FLAT = { position: 'static' } as const;

export const grid = StyleSheet.create({
  row: { ...FLAT, flexDirection: 'row', alignItems: 'stretch' },
  holeRow: { ...FLAT, flexDirection: 'row', flexGrow: 1, maxHeight: 56, borderBottomWidth: StyleSheet.hairlineWidth },
  hole: { ...FLAT, width: HOLE_WIDTH, alignSelf: 'center', textAlign: 'center', fontSize: 14, fontWeight: '700' },
  par: { ...FLAT, width: PAR_WIDTH, alignSelf: 'center', textAlign: 'center', fontSize: 13 },
  column: { ...FLAT, flex: 1, minWidth: 0, alignItems: 'center', justifyContent: 'center' },
  figure: { ...FLAT, fontSize: 14, fontWeight: '700', fontVariant: ['tabular-nums'] },
});
