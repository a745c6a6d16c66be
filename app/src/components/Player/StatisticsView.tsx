import type { MyStatistics } from '@golf/core/schemas/statistics';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import Card from '@/components/common/Card';
import EmptyState from '@/components/common/EmptyState';
import SectionTitle from '@/components/common/SectionTitle';
import { thisSeason } from '@/utils/seasons';
import FigureGrid from './FigureGrid';
import HandicapCard from './HandicapCard';
import SeasonSelector from './SeasonSelector';
import SummaryCard from './SummaryCard';

interface StatisticsViewProps {
  statistics: MyStatistics;
}

export default function StatisticsView({ statistics }: StatisticsViewProps): ReactElement {
  const navigation = useNavigation();
  const [season, setSeason] = useState(thisSeason);
  const { seasons } = statistics;
  const earliest = seasons.at(-1)?.season;
  if (earliest === undefined) {
    return (
      <>
        <HandicapCard statistics={statistics} />
        <EmptyState
          icon="chart-line"
          title="No statistics yet"
          message="They build up as your rounds are locked."
          action={{ label: 'New round', onPress: () => navigation.navigate('NewRound') }}
        />
      </>
    );
  }
  return (
    <>
      <HandicapCard statistics={statistics} />
      <SeasonSelector season={season} earliest={earliest} onChange={setSeason} />
      <SummaryCard summary={seasons.find((summary) => summary.season === season)} />
      <SectionTitle>Streaks, in weeks</SectionTitle>
      <Card>
        <FigureGrid
          figures={[
            { label: 'Current', value: statistics.currentStreak },
            { label: 'Longest', value: statistics.longestStreak },
          ]}
        />
      </Card>
      {(seasons.length > 1 || earliest !== season) && (
        <>
          <SectionTitle>All time</SectionTitle>
          <SummaryCard summary={statistics} />
        </>
      )}
    </>
  );
}
