import type { CellPlace } from '@golf/core/rounds/nextCell';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useAppTheme } from '@/theme';
import CardButton from './CardButton';
import type { CellModel } from './cardModel';
import { FLAT, grid, GRID_TEXT } from './gridStyles';
import Pulse from './Pulse';

interface ScoreCellProps {
  cell: CellModel;
  hole: number;
  chosen: boolean;
  roomy: boolean;
  onChoose: (place: CellPlace) => void;
}

const MOST_DOTS = 3;
const MARK = 23;
const CORNER = 24;

/** A circle is under par and a square over, drawn heavier from two strokes. Dots are handicap strokes. */
function ScoreCell({ cell, hole, chosen, roomy, onChoose }: ScoreCellProps): ReactElement {
  const { colors } = useAppTheme();
  const { roundPlayerId, text, spoken, toPar, received, putts, best, othersStamp } = cell;
  const [stampAtOpening] = useState(othersStamp);
  const pulses = othersStamp !== null && othersStamp !== stampAtOpening;
  const ink = toPar < 0 ? colors.underPar : toPar > 0 ? colors.overPar : colors.onSurface;
  const muted = { color: colors.onSurfaceVariant };
  const score = (
    <Text
      {...GRID_TEXT}
      allowFontScaling={text.length < 2}
      style={[styles.score, text.length > 1 && styles.twoDigits, /\d|X/.test(text) ? { color: ink } : muted]}
    >
      {text}
    </Text>
  );
  return (
    <CardButton
      name={spoken}
      chosen={chosen}
      onPress={() => onChoose({ roundPlayerId, hole })}
      pressedColor={colors.selectedCell}
      style={[
        styles.cell,
        pulses && styles.pulsing,
        chosen && [styles.chosen, { backgroundColor: colors.selectedCell, outlineColor: colors.primary }],
      ]}
    >
      {pulses && <Pulse key={othersStamp} color={colors.pulse} />}
      {roomy && best !== null && (
        <Text {...GRID_TEXT} style={[styles.corner, styles.best, muted]}>
          {best}
        </Text>
      )}
      {toPar === 0 ? (
        score
      ) : (
        <View
          style={[styles.mark, toPar < 0 && styles.circle, Math.abs(toPar) > 1 && styles.heavy, { borderColor: ink }]}
        >
          {score}
        </View>
      )}
      {received !== 0 && (
        <Text allowFontScaling={false} style={[styles.dots, !roomy && styles.dotsInLine, { color: colors.primary }]}>
          {(received > 0 ? '•' : '+').repeat(Math.min(Math.abs(received), MOST_DOTS))}
        </Text>
      )}
      {roomy && putts !== null && (
        <Text {...GRID_TEXT} style={[styles.corner, styles.putts, muted]}>
          {putts}p
        </Text>
      )}
    </CardButton>
  );
}

export default memo(ScoreCell);

// What stands beside the score gives its width back in a margin, so the score stays in the middle.
const styles = StyleSheet.create({
  cell: { ...grid.column, flexDirection: 'row' },
  pulsing: { position: 'relative' },
  chosen: { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: -2, borderRadius: 4 },
  mark: {
    ...FLAT,
    width: MARK,
    height: MARK,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 2,
  },
  circle: { borderRadius: 12 },
  heavy: { borderWidth: 2.5 },
  score: { ...grid.figure, flexShrink: 0, width: MARK, textAlign: 'center', lineHeight: 18, fontSize: 16 },
  twoDigits: { fontSize: 13 },
  dots: {
    ...FLAT,
    flexShrink: 0,
    alignSelf: 'flex-start',
    width: CORNER,
    marginTop: 1,
    marginLeft: 2,
    marginRight: -CORNER - 2,
    fontSize: 17,
    lineHeight: 12,
    fontWeight: '700',
  },
  dotsInLine: { width: 6, marginTop: 3, marginLeft: -2, marginRight: -4, fontSize: 15, lineHeight: 6 },
  corner: { ...FLAT, flexShrink: 0, width: CORNER, marginVertical: 1, fontSize: 10, lineHeight: 12 },
  best: { alignSelf: 'flex-start', marginLeft: -CORNER - 4, marginRight: 4, textAlign: 'right' },
  putts: { alignSelf: 'flex-end', marginLeft: 2, marginRight: -CORNER - 2 },
});
