import { formatHandicap } from '@golf/core/handicap/handicapText';
import type { LeaderboardRow, Metric } from '@golf/core/schemas/statistics';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import Card from '@/components/common/Card';
import { useMe } from '@/stores/session';
import { shared } from '@/styles/shared';
import { useAppTheme } from '@/theme';

interface LeaderboardCardProps {
  row: LeaderboardRow;
  metric: Metric;
}

function formatValue(value: number, metric: Metric): string {
  if (metric === 'handicap') return formatHandicap(value);
  return value.toFixed(metric === 'average' || metric === 'putts' ? 1 : 0);
}

export default function LeaderboardCard({
  row: { userId, displayName, rank, value },
  metric,
}: LeaderboardCardProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const mine = userId === useMe().id;
  const name = mine ? `${displayName} (you)` : displayName;
  const ink = { color: rank === 1 ? colors.onLeader : colors.onSurface };
  return (
    <Card
      style={[shared.row, rank === 1 && { backgroundColor: colors.leader, borderColor: colors.leader }]}
      accessibilityLabel={`${rank}, ${name}, ${formatValue(value, metric)}`}
      onPress={() => navigation.navigate('Player', { userId })}
    >
      <Text variant="titleMedium" style={[styles.rank, ink]}>
        {rank}
      </Text>
      <Text variant="bodyLarge" style={[shared.grow, mine && shared.bold, ink]}>
        {name}
      </Text>
      {rank === 1 && <Icon source="crown" size={20} color={ink.color} />}
      <Text variant="titleMedium" style={[shared.bold, shared.figures, ink]}>
        {formatValue(value, metric)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  rank: { minWidth: 22 },
});
