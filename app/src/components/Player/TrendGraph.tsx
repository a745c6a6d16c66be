import { formatHandicap } from '@golf/core/handicap/handicapText';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Polyline } from 'react-native-svg';
import Muted from '@/components/common/Muted';
import { shared } from '@/styles/shared';
import { spacing, useAppTheme } from '@/theme';
import { formatDay } from '@/utils/dates';

interface TrendGraphProps {
  /** The index after each round, oldest first. */
  points: { date: string; index: number }[];
}

const WIDTH = 300;
const HEIGHT = 88;
/** Keeps the highest and lowest points level with their labels. */
const INSET = 10;

export default function TrendGraph({ points }: TrendGraphProps): ReactElement | null {
  const { colors } = useAppTheme();
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last || first === last) return null;

  // Whole strokes above and below, so that a change of 0.1 does not fill the graph.
  const low = Math.floor(Math.min(...points.map(({ index }) => index)));
  const high = Math.max(Math.ceil(Math.max(...points.map(({ index }) => index))), low + 1);
  const x = (at: number): number => 2 + ((WIDTH - 4) * at) / (points.length - 1);
  const y = (index: number): number => INSET + ((HEIGHT - 2 * INSET) * (high - index)) / (high - low);
  const label = `Trend over ${points.length} rounds, from ${formatHandicap(first.index)} to ${formatHandicap(last.index)}`;
  return (
    <View accessible role="img" aria-label={label} style={styles.graph}>
      <View style={styles.scale}>
        <Muted>{formatHandicap(high, 'course')}</Muted>
        <Muted>{formatHandicap(low, 'course')}</Muted>
      </View>
      <View style={shared.grow}>
        <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
          {[high, low].map((level) => (
            <Line key={level} x1={0} x2={WIDTH} y1={y(level)} y2={y(level)} stroke={colors.outlineVariant} />
          ))}
          <Polyline
            points={points.map(({ index }, at) => `${x(at)},${y(index)}`).join(' ')}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
        <View style={styles.dates}>
          <Muted>{formatDay(first.date)}</Muted>
          <Muted>{formatDay(last.date)}</Muted>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  graph: { flexDirection: 'row', gap: spacing.sm },
  scale: { height: HEIGHT, justifyContent: 'space-between', alignItems: 'flex-end' },
  dates: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
});
