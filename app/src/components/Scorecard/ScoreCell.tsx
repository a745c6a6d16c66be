import type { CellPlace } from '@golf/core/rounds/nextCell';
import { memo, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useAppTheme } from '@/theme';
import type { CellModel } from './cardModel';
import { grid, GRID_TEXT } from './gridStyles';
import Pulse from './Pulse';

interface ScoreCellProps {
  cell: CellModel;
  hole: number;
  playerName: string;
  chosen: boolean;
  roomy: boolean;
  onChoose: (place: CellPlace) => void;
}

const MOST_DOTS = 3;

/** A circle is under par and a square over, drawn heavier from two strokes. Dots are handicap strokes. */
function ScoreCell({ cell, hole, playerName, chosen, roomy, onChoose }: ScoreCellProps): ReactElement {
  const { colors } = useAppTheme();
  const { roundPlayerId, text, spoken, toPar, received, putts, best, othersStamp } = cell;
  const [stampAtOpening] = useState(othersStamp);
  const ink = toPar < 0 ? colors.underPar : toPar > 0 ? colors.overPar : colors.onSurface;
  const corner = { color: colors.onSurfaceVariant };
  return (
    <Pressable
      role="button"
      aria-label={`${playerName}, hole ${hole}, ${spoken}`}
      {...(chosen && { 'aria-current': true })}
      accessibilityState={{ selected: chosen }}
      // The arrow keys move between cells, so Tab need not visit all of them.
      tabIndex={chosen ? 0 : -1}
      onPress={() => onChoose({ roundPlayerId, hole })}
      style={({ pressed }) => [grid.column, (chosen || pressed) && { backgroundColor: colors.selectedCell }]}
    >
      {othersStamp !== null && othersStamp !== stampAtOpening && <Pulse key={othersStamp} color={colors.pulse} />}
      {chosen && <View style={[styles.cursor, { borderColor: colors.primary }]} />}
      <View
        style={[
          styles.mark,
          toPar !== 0 && { borderColor: ink, borderWidth: Math.abs(toPar) > 1 ? 2.5 : 1 },
          toPar < 0 && styles.circle,
        ]}
      >
        <Text
          {...GRID_TEXT}
          style={[
            styles.score,
            text.length > 1 && styles.twoDigits,
            { color: /\d|X/.test(text) ? ink : colors.onSurfaceVariant },
          ]}
        >
          {text}
        </Text>
      </View>
      {received !== 0 && (
        <Text
          allowFontScaling={false}
          style={[styles.dots, roomy ? styles.besideScore : styles.atEdge, { color: colors.primary }]}
        >
          {(received > 0 ? '•' : '+').repeat(Math.min(Math.abs(received), MOST_DOTS))}
        </Text>
      )}
      {roomy && best !== null && (
        <Text {...GRID_TEXT} style={[styles.corner, styles.best, corner]}>
          {best}
        </Text>
      )}
      {roomy && putts !== null && (
        <Text {...GRID_TEXT} style={[styles.corner, styles.putts, corner]}>
          {putts}p
        </Text>
      )}
    </Pressable>
  );
}

export default memo(ScoreCell);

const styles = StyleSheet.create({
  cursor: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, borderWidth: 2, borderRadius: 4 },
  // Every positioned view is a layer for a browser to sort at each paint, and a full card has 180 of these.
  mark: { position: 'static', width: 23, height: 23, alignItems: 'center', justifyContent: 'center', borderRadius: 2 },
  circle: { borderRadius: 12 },
  score: { position: 'static', lineHeight: 18, fontSize: 16, fontWeight: '700', fontVariant: ['tabular-nums'] },
  twoDigits: { fontSize: 13 },
  dots: { position: 'absolute', top: 1, fontSize: 17, fontWeight: '700' },
  besideScore: { left: '50%', marginLeft: 13, lineHeight: 12 },
  atEdge: { right: 1, width: 6, lineHeight: 6, top: 3, fontSize: 15 },
  corner: { position: 'absolute', fontSize: 10, lineHeight: 12 },
  best: { top: 1, right: '50%', marginRight: 16 },
  putts: { bottom: 1, left: '50%', marginLeft: 14 },
});
