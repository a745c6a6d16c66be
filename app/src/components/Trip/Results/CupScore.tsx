import type { Cup } from '@golf/core/schemas/tripResults';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Card from '@/components/common/Card';
import Muted from '@/components/common/Muted';
import { shared } from '@/styles/shared';
import { teamColor } from '@/styles/teamColor';
import { spacing, useAppTheme } from '@/theme';
import { formatCupPoints } from '@/utils/tripText';

interface CupScoreProps {
  cup: Cup;
}

const TEAMS = [0, 1] as const;
/** Each team has half the card. */
const SIDE_SCALE = 1.4;

function verdictOn({ outcome, winner, teams, totalPoints, pointsToWin }: Cup): string {
  if (totalPoints === 0) return 'No matches yet';
  if (winner !== null) return `${teams[winner].name} win the cup`;
  if (outcome === 'tied') return 'The cup is tied';
  return `${formatCupPoints(pointsToWin)} of ${totalPoints} points wins the cup`;
}

/** Both teams' points, on a bar that they fill from either end. The paler part is how the live matches stand. */
export default function CupScore({ cup }: CupScoreProps): ReactElement {
  const { colors } = useAppTheme();
  const [first, second] = cup.teams;
  const underWay = cup.teams.some(({ points, projected }) => projected > points);

  const share = (side: 0 | 1, points: number, opacity: number): ReactElement => (
    <View style={{ flex: points, opacity, backgroundColor: teamColor(colors, side) }} />
  );

  return (
    <View role="region" aria-label="Cup score">
      <Card>
        <View style={styles.teams}>
          {TEAMS.map((side) => {
            const { name, points, needed } = cup.teams[side];
            const look = { color: teamColor(colors, side), textAlign: side === 0 ? 'left' : 'right' } as const;
            return (
              <View key={side} accessible style={shared.grow}>
                <Text variant="titleMedium" maxFontSizeMultiplier={SIDE_SCALE} style={[shared.bold, look]}>
                  {name}
                </Text>
                <Text maxFontSizeMultiplier={SIDE_SCALE} style={[styles.points, look]}>
                  {formatCupPoints(points)}
                </Text>
                {cup.outcome === 'open' && cup.totalPoints > 0 && (
                  <Muted maxFontSizeMultiplier={SIDE_SCALE} style={{ textAlign: look.textAlign }}>
                    {needed === null ? 'Can only tie' : `Need ${formatCupPoints(needed)} more`}
                  </Muted>
                )}
              </View>
            );
          })}
        </View>
        <View aria-hidden style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}>
          {share(0, first.points, 1)}
          {share(0, first.projected - first.points, 0.35)}
          <View style={{ flex: cup.totalPoints - first.projected - second.projected }} />
          {share(1, second.projected - second.points, 0.35)}
          {share(1, second.points, 1)}
          <View style={[styles.halfway, { backgroundColor: colors.leader }]} />
        </View>
        <Text variant="titleMedium" style={[shared.bold, shared.centred]}>
          {verdictOn(cup)}
        </Text>
        {underWay && (
          <Muted style={shared.centred}>
            As it stands: {formatCupPoints(first.projected)} to {formatCupPoints(second.projected)}
          </Muted>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  teams: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.lg },
  points: { fontSize: 44, lineHeight: 52, fontWeight: '700' },
  bar: { height: 14, flexDirection: 'row', marginVertical: spacing.xs, borderRadius: 7, overflow: 'hidden' },
  halfway: { position: 'absolute', left: '50%', top: 0, bottom: 0, width: 3, marginLeft: -1.5 },
});
