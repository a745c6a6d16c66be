import type { BoardRow } from '@golf/core/schemas/tripResults';
import { counted, formatSigned, formatToPar } from '@golf/core/scoring/format';
import { memo, type ReactElement } from 'react';
import { Animated, Pressable, StyleSheet, Text, View, type StyleProp, type TextStyle } from 'react-native';
import { Icon } from 'react-native-paper';
import { useCramped } from '@/hooks/useCramped';
import { useSlide } from '@/hooks/useSlide';
import { shared } from '@/styles/shared';
import { teamColor } from '@/styles/teamColor';
import { useAppTheme } from '@/theme';
import { formatPlace, formatTotal } from '@/utils/boardText';
import { BOARD_FONT_SCALE, columns } from './boardStyles';

interface BoardLineProps extends BoardRow {
  position: number;
  /** There is no column for the holes or the total. */
  narrow: boolean;
  isMe: boolean;
  onPress: (playerId: string) => void;
}

const HEIGHT = 52;

function noteOn({ rank, holesPlayed, missedDays, adjustment }: BoardRow): string {
  const unhandicapped = rank === null && holesPlayed > 0;
  return [
    unhandicapped && 'No index',
    rank !== null && missedDays > 0 && `Missed ${counted(missedDays, 'day')}`,
    rank !== null && adjustment !== 0 && `${formatSigned(adjustment)} adjusted`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** One player on the leaderboard. It slides to its new place when the order changes. */
function BoardLine({ position, narrow, isMe, onPress, ...row }: BoardLineProps): ReactElement {
  const { colors } = useAppTheme();
  const cramped = useCramped();
  const translateY = useSlide(position * HEIGHT);
  const { id, name, rank, total, toPar, holesPlayed, team } = row;
  const place = formatPlace(row);
  const strokes = formatTotal(row);
  const note = noteOn(row);
  const under = [note, narrow && total !== null && `${strokes} in ${counted(holesPlayed, 'hole')}`]
    .filter(Boolean)
    .join(' · ');
  const spoken =
    toPar === null
      ? [name, 'no score']
      : [place, name, formatToPar(toPar), `${strokes} strokes`, counted(holesPlayed, 'hole')];

  const cell = (
    text: string | number,
    style: StyleProp<TextStyle>,
    color = colors.onSurface,
    lines = 1,
  ): ReactElement => (
    <Text numberOfLines={lines} maxFontSizeMultiplier={BOARD_FONT_SCALE} style={[styles.cell, style, { color }]}>
      {text}
    </Text>
  );
  const score = cell(
    toPar === null ? '–' : formatToPar(toPar),
    [columns.toPar, styles.toPar],
    toPar && toPar < 0 ? colors.underPar : undefined,
  );

  return (
    <Animated.View
      role="listitem"
      style={{ transform: [{ translateY }], backgroundColor: isMe ? colors.selectedCell : colors.surface }}
    >
      <Pressable
        role="button"
        aria-label={[...spoken, note].filter(Boolean).join(', ')}
        onPress={() => onPress(id)}
        style={({ pressed }) => [
          columns.row,
          styles.line,
          { borderColor: colors.outlineVariant },
          pressed && { backgroundColor: colors.pressed },
        ]}
      >
        {team !== null && <View style={[styles.team, { backgroundColor: teamColor(colors, team) }]} />}
        {rank === 1 ? (
          <View style={[columns.rank, styles.crown, { backgroundColor: colors.leader }]}>
            <Icon source="crown" size={18} color={colors.onLeader} />
          </View>
        ) : (
          cell(place, columns.rank, colors.onSurfaceVariant)
        )}
        <View style={shared.grow}>
          {cell(name, styles.name, undefined, under || cramped ? 1 : 2)}
          {cramped ? (
            <View style={shared.row}>
              {cell(under, [styles.note, shared.grow], colors.onSurfaceVariant)}
              {score}
            </View>
          ) : (
            under !== '' && cell(under, styles.note, colors.onSurfaceVariant)
          )}
        </View>
        {!narrow && cell(holesPlayed || '–', columns.holes, colors.onSurfaceVariant)}
        {!narrow && cell(strokes, columns.total)}
        {!cramped && score}
      </Pressable>
    </Animated.View>
  );
}

export default memo(BoardLine);

const styles = StyleSheet.create({
  line: { height: HEIGHT, borderTopWidth: StyleSheet.hairlineWidth },
  team: {
    position: 'absolute',
    left: 0,
    top: 6,
    bottom: 6,
    width: 4,
    borderTopRightRadius: 2,
    borderBottomRightRadius: 2,
  },
  crown: { height: 28, borderRadius: 10, alignItems: 'center', justifyContent: 'center' },
  cell: { fontSize: 14, fontVariant: ['tabular-nums'] },
  name: { fontSize: 15, lineHeight: 19, fontWeight: '600' },
  note: { fontSize: 12 },
  toPar: { fontSize: 16, lineHeight: 20, fontWeight: '700' },
});
