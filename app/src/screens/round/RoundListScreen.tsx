import { useEffect, type ReactElement } from 'react';
import ListLayout from '@/components/common/ListLayout';
import RoundCard from '@/components/common/RoundCard';
import { dropLaterPages, useRoundList } from '@/hooks/useRoundList';
import type { ScreenProps } from '@/navigation/types';

export default function RoundListScreen({ navigation }: ScreenProps<'RoundList'>): ReactElement {
  useEffect(() => dropLaterPages, []);
  return (
    <ListLayout
      title="Rounds"
      tab="Home"
      query={useRoundList()}
      add={{ label: 'New round', onPress: () => navigation.navigate('NewRound') }}
      renderItem={(round) => <RoundCard round={round} />}
      firstRows={5}
      empty={{ title: 'No rounds yet — start your first' }}
    />
  );
}
