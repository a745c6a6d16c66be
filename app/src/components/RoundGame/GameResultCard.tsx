import type { GameStanding } from '@golf/core/games/standings';
import type { Round } from '@golf/core/schemas/round';
import { formatSigned } from '@golf/core/scoring/format';
import { shortName } from '@golf/core/scoring/names';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import Card from '@/components/common/Card';
import Muted from '@/components/common/Muted';
import ScoreChip from '@/components/common/ScoreChip';
import { shared } from '@/styles/shared';
import { useAppTheme } from '@/theme';

interface GameResultCardProps {
  round: Round;
  standing: GameStanding;
  /** Makes it one of a list, which names the game and leads to it. */
  onPress?: () => void;
}

function progressOf(
  { finished, nextWorth, waitingFor, stalled, nextHole }: GameStanding,
  locked: boolean,
): string | null {
  if (finished) return null;
  if (locked && nextHole) return `Unfinished from hole ${nextHole}. Only what was decided pays.`;
  return stalled ? waitingFor : nextWorth;
}

/** Where a game stands, and the points that it has paid. */
export default function GameResultCard({ round, standing, onPress }: GameResultCardProps): ReactElement {
  const { colors } = useAppTheme();
  const { title, summary, bets, points, winnerIds } = standing;
  const parts = summary.split(' · ');
  // A summary of several bets only repeats the table of them.
  const heading = onPress ? title : !(bets && parts.length > 1) && summary;
  const progress = progressOf(standing, round.status === 'locked');
  const paid = round.players.filter(({ id }) => points[id]).sort((a, b) => (points[b.id] ?? 0) - (points[a.id] ?? 0));
  return (
    <Card onPress={onPress}>
      {heading && (
        <View style={shared.row}>
          <View style={shared.grow}>
            <Text variant="titleMedium" style={shared.bold}>
              {heading}
            </Text>
            {onPress && <Text variant="bodyLarge">{parts.join('\n')}</Text>}
          </View>
          {onPress && <Icon source="chevron-right" size={22} color={colors.outline} />}
        </View>
      )}
      {progress && <Muted>{progress}</Muted>}
      {!onPress &&
        bets?.map((bet) => (
          <View key={bet.name} style={[shared.wrap, styles.bet]}>
            <Muted style={shared.beside}>{bet.name}</Muted>
            <Text style={[styles.standing, shared.bold]}>{bet.standing}</Text>
          </View>
        ))}
      {paid.length > 0 && (
        <View style={shared.wrap}>
          {paid.map((player) => (
            <ScoreChip
              key={player.id}
              name={shortName(player, round.players)}
              score={formatSigned(points[player.id] ?? 0)}
              leader={winnerIds?.includes(player.id)}
              quiet={(points[player.id] ?? 0) < 0}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bet: { rowGap: 0, justifyContent: 'flex-end' },
  standing: { flexShrink: 1, textAlign: 'right' },
});
