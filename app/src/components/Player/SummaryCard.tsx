import type { Summary } from '@golf/core/schemas/statistics';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import Card from '@/components/common/Card';
import ListRow from '@/components/common/ListRow';
import Muted from '@/components/common/Muted';
import ScoringFigures from './ScoringFigures';

interface SummaryCardProps {
  /** Missing for a season with no rounds. */
  summary: Summary | undefined;
}

export default function SummaryCard({ summary }: SummaryCardProps): ReactElement {
  const navigation = useNavigation();
  if (!summary) {
    return (
      <Card>
        <Muted>No rounds in this season. Each one that is locked adds itself here.</Muted>
      </Card>
    );
  }
  const { bestRoundId, courses, mostPlayedCourse } = summary;
  return (
    <Card>
      <ScoringFigures figures={summary} extra={[{ label: 'Courses', value: courses }]} />
      {mostPlayedCourse && <Muted>Most played: {mostPlayedCourse}</Muted>}
      {bestRoundId && (
        <ListRow
          icon="trophy-outline"
          title="Best round"
          onPress={() => navigation.navigate('Recap', { roundId: bestRoundId })}
        />
      )}
    </Card>
  );
}
