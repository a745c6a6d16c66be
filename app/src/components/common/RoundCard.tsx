import type { RoundSummary } from '@golf/core/schemas/round';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import CoverPhoto from '@/components/Media/CoverPhoto';
import { shared } from '@/styles/shared';
import { spacing } from '@/theme';
import { formatTotal } from '@/utils/boardText';
import { formatDay } from '@/utils/dates';
import Card from './Card';
import Muted from './Muted';
import ScoreChip from './ScoreChip';

interface RoundCardProps {
  round: RoundSummary;
  /** Ends the line under the title, such as "Not sent yet". */
  note?: string;
}

type Player = RoundSummary['players'][number];

const STATUS = { draft: 'Not started', in_progress: 'In progress', locked: null };

/** Those lowest against par. A finished round is led only from a full card, and nobody leads alone or all together. */
export function leadersOf({ players, status, holeCount }: RoundSummary): Player[] {
  const ranked = players.filter(
    (player) => player.toPar !== null && (status !== 'locked' || player.holesPlayed === holeCount),
  );
  const best = Math.min(...ranked.map((player) => player.toPar ?? Infinity));
  const leaders = ranked.filter((player) => player.toPar === best);
  return leaders.length < players.length ? leaders : [];
}

function scoreOf({ gross, pickedUp }: Player): string | null {
  return gross === null ? null : formatTotal({ total: gross, pickedUp });
}

/** A round in a list. It opens the recap of a locked round, and the card of any other. */
function RoundCard({ round, note }: RoundCardProps): ReactElement {
  const navigation = useNavigation();
  const leaders = leadersOf(round);
  const facts = [formatDay(round.date), `${round.holeCount} holes`, STATUS[round.status], note].filter(Boolean);
  const scores = round.players.map((player) =>
    [player.name, scoreOf(player), leaders.includes(player) && 'leader'].filter(Boolean).join(' '),
  );
  return (
    <Card
      style={styles.card}
      accessibilityLabel={[round.courseName, ...facts, ...scores].join(', ')}
      onPress={() => navigation.navigate(round.status === 'locked' ? 'Recap' : 'Scorecard', { roundId: round.id })}
    >
      <View style={shared.grow}>
        <Text variant="titleMedium" numberOfLines={2} style={shared.bold}>
          {round.courseName}
        </Text>
        <Muted>{facts.join(' · ')}</Muted>
        <View style={styles.chips}>
          {round.players.map((player) => (
            <ScoreChip key={player.id} name={player.name} score={scoreOf(player)} leader={leaders.includes(player)} />
          ))}
        </View>
      </View>
      {round.coverUrl && <CoverPhoto url={round.coverUrl} />}
    </Card>
  );
}

export default memo(RoundCard);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 10 },
});
