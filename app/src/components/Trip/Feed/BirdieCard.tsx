import type { FeedEntry } from '@golf/core/schemas/tripFeed';
import { scoreName } from '@golf/core/scoring/format';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Card from '@/components/common/Card';
import { shared } from '@/styles/shared';
import { spacing, useAppTheme } from '@/theme';

interface BirdieCardProps {
  birdie: Extract<FeedEntry, { kind: 'birdie' }>;
  when: string;
}

/** A birdie, ringed as on a card. Anything better is gold. */
export default function BirdieCard({ birdie, when }: BirdieCardProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const { name, strokes, par, hole, courseName, roundId } = birdie;
  const [backgroundColor, color] =
    par - strokes > 1 ? [colors.leader, colors.onLeader] : [colors.primaryContainer, colors.onPrimaryContainer];
  return (
    <Card
      style={[styles.card, { backgroundColor, borderColor: backgroundColor }]}
      onPress={() => navigation.navigate('Scorecard', { roundId })}
    >
      <View style={[styles.ring, { borderColor: color }]}>
        <Text allowFontScaling={false} style={[styles.strokes, { color }]}>
          {strokes}
        </Text>
      </View>
      <View style={shared.grow}>
        <Text variant="titleMedium" style={[shared.bold, { color }]}>
          {scoreName(strokes, par)} for {name}
        </Text>
        <Text variant="bodySmall" style={{ color }}>
          Hole {hole}, par {par} · {courseName} · {when}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  ring: { width: 36, height: 36, borderRadius: 18, borderWidth: 2, alignItems: 'center', justifyContent: 'center' },
  strokes: { fontSize: 18, fontWeight: '700' },
});
