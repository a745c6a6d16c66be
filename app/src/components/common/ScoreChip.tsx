import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { radius, spacing, useAppTheme } from '@/theme';

interface ScoreChipProps {
  name: string;
  score?: string | number | null;
  leader?: boolean;
  /** Sets it back from the others, as for a game's losers. */
  quiet?: boolean;
}

/** "Ana 84". A long name gives way to the score, and the leader's chip is gold with a crown. */
export default function ScoreChip({ name, score, leader, quiet }: ScoreChipProps): ReactElement {
  const { colors } = useAppTheme();
  const plain = quiet ? [colors.surfaceVariant, colors.onSurface] : [colors.chip, colors.onChip];
  const [backgroundColor, color] = leader ? [colors.leader, colors.onLeader] : plain;
  return (
    <View style={[styles.chip, { backgroundColor }]}>
      {leader && <Icon source="crown" size={16} color={color} />}
      <Text numberOfLines={1} style={[styles.name, { color }]}>
        {name}
      </Text>
      {score != null && <Text style={[styles.score, { color }]}>{score}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 1,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.chip,
  },
  name: { flexShrink: 1, fontSize: 14 },
  score: { fontSize: 14, fontWeight: '700' },
});
