import type { GameStrokes } from '@golf/core/games/gameStrokes';
import type { GameHole } from '@golf/core/games/standings';
import type { Round } from '@golf/core/schemas/round';
import { filledCells } from '@golf/core/scoring/cells';
import { parOn, teeOf } from '@golf/core/scoring/holes';
import { shortName } from '@golf/core/scoring/names';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Card from '@/components/common/Card';
import { useCramped } from '@/hooks/useCramped';
import { shared } from '@/styles/shared';
import { radius, spacing, useAppTheme } from '@/theme';

interface GameHoleCardProps {
  round: Round;
  entrants: GameStrokes[];
  result: GameHole;
}

/** One hole of a game: why it went as it did, the scores behind that, and the standing after it. */
export default function GameHoleCard({ round, entrants, result }: GameHoleCardProps): ReactElement {
  const { colors } = useAppTheme();
  const { hole, reason, standing, winnerIds } = result;
  const won = winnerIds.length > 0;
  const scores = entrants.flatMap(({ player, byHole }) => {
    const cell = filledCells(round, player.id).get(hole);
    const received = byHole.get(hole);
    return cell
      ? { player, strokes: cell.strokes, net: cell.strokes && received ? cell.strokes - received : null }
      : [];
  });
  const flexBasis = useCramped() ? '45%' : '22%';
  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <View style={[styles.badge, { backgroundColor: won ? colors.primaryContainer : colors.surfaceVariant }]}>
          <Text variant="titleMedium" style={shared.bold}>
            {hole}
          </Text>
          <Text variant="labelSmall">Par {parOn(teeOf(round, round), hole)}</Text>
        </View>
        <View style={[shared.grow, styles.story]}>
          <Text variant="bodyLarge" style={won && shared.bold}>
            {reason}
          </Text>

          <Text variant="labelLarge" style={{ color: colors.primary }}>
            {standing.replaceAll(' · ', '\n')}
          </Text>
        </View>
      </View>
      <View style={styles.scores}>
        {scores.map(({ player, strokes, net }) => (
          <View
            key={player.id}
            accessible
            style={[
              styles.score,
              { flexBasis, backgroundColor: winnerIds.includes(player.id) ? colors.primaryContainer : colors.cardBand },
            ]}
          >
            <Text variant="labelSmall" numberOfLines={1} style={styles.name}>
              {shortName(player, round.players)}
            </Text>
            <Text variant="titleMedium" style={[shared.bold, shared.centred]}>
              {strokes ?? 'X'}
              {net !== null && (
                <Text variant="labelSmall">
                  {' '}
                  net{'\u00a0'}
                  {net}
                </Text>
              )}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  top: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  scores: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  score: { flexGrow: 1, minWidth: 0, paddingVertical: spacing.xs, paddingHorizontal: 2, borderRadius: radius.chip },
  name: { letterSpacing: 0, textAlign: 'center' },
  badge: { minWidth: 48, alignItems: 'center', padding: spacing.xs, borderRadius: radius.chip },
  story: { gap: 2 },
});
