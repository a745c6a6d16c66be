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
import Muted from '@/components/common/Muted';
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
    const net = cell?.strokes && received ? `\u00a0(net\u00a0${cell.strokes - received})` : '';
    return cell ? `${shortName(player, round.players)}\u00a0${cell.strokes ?? 'X'}${net}` : [];
  });
  return (
    <Card style={styles.card}>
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
        <Muted>{scores.join(' · ')}</Muted>
        <Text variant="labelLarge" style={{ color: colors.primary }}>
          {standing}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, padding: spacing.md },
  badge: { minWidth: 48, alignItems: 'center', padding: spacing.xs, borderRadius: radius.chip },
  story: { gap: 2 },
});
