import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';
import Card from '@/components/common/Card';
import { useStatistics } from '@/hooks/useStatistics';
import { shared } from '@/styles/shared';
import { thisSeason } from '@/utils/seasons';
import FigureGrid, { describeFigure } from './FigureGrid';

/** This season at a glance, for Home. It keeps its size while it loads, so nothing below it jumps. */
export default function SeasonCard(): ReactElement {
  const navigation = useNavigation();
  const { data } = useStatistics();
  const year = thisSeason();
  const season = data?.seasons.find((summary) => summary.season === year);
  const title = `${year} season`;
  const figures = [
    { label: 'Rounds', value: data && (season?.rounds ?? 0) },
    { label: 'Average', value: season?.averageScore?.toFixed(1) },
    { label: 'Week streak', value: data?.currentStreak },
  ];
  return (
    <Card
      accessibilityLabel={[title, ...figures.map(describeFigure)].join(', ')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Profile' }, { pop: true })}
    >
      <Text variant="titleMedium" style={shared.bold}>
        {title}
      </Text>
      <FigureGrid figures={figures} />
    </Card>
  );
}
