import type { RoundSummary } from '@golf/core/schemas/round';
import { formatToPar } from '@golf/core/scoring/format';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import Card from '@/components/common/Card';
import { leadersOf } from '@/components/common/RoundCard';
import ScoreChip from '@/components/common/ScoreChip';
import { shared } from '@/styles/shared';
import { brand, spacing, useAppTheme } from '@/theme';
import { formatDay, today } from '@/utils/dates';

interface LiveRoundCardProps {
  round: RoundSummary;
}

/** The round under way, with everyone's score against par. */
export default function LiveRoundCard({ round }: LiveRoundCardProps): ReactElement {
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const leaders = leadersOf(round);
  const played = Math.max(0, ...round.players.map(({ holesPlayed }) => holesPlayed));
  return (
    <Card
      style={[styles.card, { backgroundColor: colors.cardHeader }]}
      onPress={() => navigation.navigate('Scorecard', { roundId: round.id })}
    >
      <View style={shared.row}>
        <View style={shared.grow}>
          <Text variant="labelLarge" style={{ color: brand.paleGreen }}>
            In progress · {round.date === today() ? 'Today' : formatDay(round.date)}
          </Text>
          <Text variant="titleLarge" numberOfLines={2} style={[shared.bold, { color: colors.onCardHeader }]}>
            {round.courseName}
          </Text>
        </View>
        <Icon source="chevron-right" size={28} color={colors.onCardHeader} />
      </View>
      <View style={styles.holes}>
        {Array.from({ length: round.holeCount }, (_, hole) => (
          <View
            key={hole}
            style={[styles.hole, { backgroundColor: hole < played ? brand.paleGreen : colors.hillFar }]}
          />
        ))}
        <Text variant="labelMedium" style={styles.count}>
          {played} of {round.holeCount} holes
        </Text>
      </View>
      <View style={shared.wrap}>
        {round.players.map((player) => (
          <ScoreChip
            key={player.id}
            name={player.name}
            score={player.toPar === null ? null : formatToPar(player.toPar)}
            leader={leaders.includes(player)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, borderWidth: 0 },
  holes: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  count: { marginLeft: spacing.sm, color: brand.paleGreen },
  hole: { flex: 1, height: 4, borderRadius: 2 },
});
