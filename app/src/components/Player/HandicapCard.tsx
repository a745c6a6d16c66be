import { ROUNDS_FOR_AN_INDEX } from '@golf/core/handicap/handicapIndex';
import { formatHandicap } from '@golf/core/handicap/handicapText';
import type { MyStatistics } from '@golf/core/schemas/statistics';
import { counted } from '@golf/core/scoring/format';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import Card from '@/components/common/Card';
import ListRow from '@/components/common/ListRow';
import Muted from '@/components/common/Muted';
import { useMe } from '@/stores/session';
import { shared } from '@/styles/shared';
import { useAppTheme } from '@/theme';
import TrendGraph from './TrendGraph';

interface HandicapCardProps {
  statistics: MyStatistics;
}

export default function HandicapCard({
  statistics: { handicapIndex, handicapRecords },
}: HandicapCardProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const { startingIndex } = useMe();
  const index = handicapIndex === null ? null : formatHandicap(handicapIndex);
  const trend = handicapRecords
    .flatMap(({ date, indexAfter }) => (indexAfter === null ? [] : { date, index: indexAfter }))
    .reverse();
  return (
    <Card>
      <View accessible role="group" aria-label={`Unofficial handicap index: ${index ?? 'none yet'}`} style={shared.row}>
        <View style={shared.grow}>
          <Text variant="titleMedium" style={shared.bold}>
            Handicap index
          </Text>
          <Muted>Unofficial</Muted>
        </View>
        <Text variant="displaySmall" style={[shared.bold, { color: colors.primary }]}>
          {index ?? '–'}
        </Text>
      </View>
      {index === null && (
        <Muted>
          It appears after {counted(ROUNDS_FOR_AN_INDEX - handicapRecords.length, 'more full round')} on a rated tee.
          {startingIndex !== null && ` Until then you play off ${formatHandicap(startingIndex)}.`}
        </Muted>
      )}
      <TrendGraph points={trend} />
      <ListRow title="Which rounds count" onPress={() => navigation.navigate('HandicapRecord')} />
    </Card>
  );
}
