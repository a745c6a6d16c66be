import { formatHandicap } from '@golf/core/handicap/handicapText';
import type { HandicapRecord } from '@golf/core/schemas/statistics';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import Card from '@/components/common/Card';
import Muted from '@/components/common/Muted';
import ScoreChip from '@/components/common/ScoreChip';
import { shared } from '@/styles/shared';
import { formatDay } from '@/utils/dates';
import { formatDifferential } from '@/utils/units';

interface HandicapRecordCardProps {
  record: HandicapRecord;
}

export default function HandicapRecordCard({ record }: HandicapRecordCardProps): ReactElement {
  const navigation = useNavigation();
  const { roundId, courseName, date, indexAfter, counts } = record;
  const differential = formatDifferential(record.differential);
  const detail = formatDay(date) + (indexAfter === null ? '' : ` · index ${formatHandicap(indexAfter)}`);
  return (
    <Card
      style={shared.row}
      accessibilityLabel={`${courseName}, ${detail}, differential ${differential}${counts ? ', counts' : ''}`}
      onPress={() => navigation.navigate('Recap', { roundId })}
    >
      <View style={shared.grow}>
        <Text variant="titleMedium" numberOfLines={2}>
          {courseName}
        </Text>
        <Muted>{detail}</Muted>
      </View>
      {counts ? <ScoreChip name="Counts" score={differential} /> : <Text variant="titleMedium">{differential}</Text>}
    </Card>
  );
}
