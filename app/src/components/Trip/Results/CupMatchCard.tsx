import type { Cup, CupMatch, TripPlayer } from '@golf/core/schemas/tripResults';
import { listed } from '@golf/core/scoring/format';
import { shortName } from '@golf/core/scoring/names';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Card from '@/components/common/Card';
import { useCramped } from '@/hooks/useCramped';
import { shared } from '@/styles/shared';
import { teamColor } from '@/styles/teamColor';
import { spacing, useAppTheme } from '@/theme';

interface CupMatchCardProps {
  match: CupMatch;
  teams: Cup['teams'];
  /** Everyone on the trip, among whom a shortened name must stay clear. */
  players: TripPlayer[];
}

const STATES = { to_play: 'To play', playing: 'Live', decided: 'Final', void: 'No result' };

/** Two sides with the standing between them. The side that is ahead is filled with its team's colour. */
export default function CupMatchCard({ match, teams, players }: CupMatchCardProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const cramped = useCramped();
  const { names, state, summary, roundId } = match;
  const scored = state === 'playing' || state === 'decided';
  const leader = scored ? match.leader : null;
  const standing = scored ? [leader !== null && teams[leader].name, summary].filter(Boolean).join(' ') : '';

  const side = (team: 0 | 1): ReactElement => {
    const color = teamColor(colors, team);
    return (
      <View style={[styles.side, !cramped && shared.grow, leader === team && { backgroundColor: color }]}>
        {names[team].map((name, at) => (
          <Text
            key={at}
            style={[
              styles.name,
              cramped ? shared.centred : team === 1 && styles.right,
              { color: leader === team ? colors.onTeam : color },
            ]}
          >
            {shortName(players.find((player) => player.name === name) ?? { id: '', name }, players)}
          </Text>
        ))}
      </View>
    );
  };

  return (
    <Card
      style={[styles.card, !cramped && styles.across]}
      accessibilityLabel={[`${listed(names[0])} against ${listed(names[1])}`, standing, STATES[state]]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('Scorecard', { roundId })}
    >
      {side(0)}
      <View style={[styles.standing, !cramped && styles.between]}>
        <Text style={[styles.summary, shared.centred, { color: colors.onSurface }]}>{scored ? summary : 'v'}</Text>
        <Text style={[styles.state, { color: colors.onSurfaceVariant }]}>{STATES[state]}</Text>
      </View>
      {side(1)}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 56, gap: 0, padding: 0, overflow: 'hidden' },
  across: { flexDirection: 'row' },
  between: { minWidth: 76, maxWidth: '30%', paddingHorizontal: spacing.xs },
  side: { justifyContent: 'center', paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  name: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  right: { textAlign: 'right' },
  standing: { alignItems: 'center', justifyContent: 'center', paddingVertical: spacing.xs },
  summary: { fontSize: 15, fontWeight: '700' },
  state: { fontSize: 12 },
});
