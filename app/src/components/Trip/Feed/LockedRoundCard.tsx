import type { FeedEntry } from '@golf/core/schemas/tripFeed';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import Card from '@/components/common/Card';
import Muted from '@/components/common/Muted';
import ScoreChip from '@/components/common/ScoreChip';
import { shared } from '@/styles/shared';
import Fact from '../Fact';

interface LockedRoundCardProps {
  round: Extract<FeedEntry, { kind: 'round' }>;
  when: string;
}

export default function LockedRoundCard({ round, when }: LockedRoundCardProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Recap', { roundId: round.roundId })}>
      <Fact icon="flag-checkered">Round finished · {when}</Fact>
      <Text variant="titleMedium" style={shared.bold}>
        {round.courseName}
      </Text>
      <View style={shared.wrap}>
        {round.players.map(({ name, gross, leader }, seat) => (
          <ScoreChip key={seat} name={name} score={gross} leader={leader} />
        ))}
      </View>
      {round.games.map(({ title, summary }, at) => (
        <Muted key={at}>
          {title}: {summary}
        </Muted>
      ))}
    </Card>
  );
}
