import type { ReactElement } from 'react';
import ActivityCard from '@/components/Activity/ActivityCard';
import StartTrackingCard from '@/components/Activity/StartTrackingCard';
import ListLayout from '@/components/common/ListLayout';
import PillButton from '@/components/common/PillButton';
import SectionTitle from '@/components/common/SectionTitle';
import { useActivities } from '@/hooks/useActivities';
import type { ScreenProps } from '@/navigation/types';

export default function ActivitiesScreen({ navigation }: ScreenProps<'Activities'>): ReactElement {
  return (
    <ListLayout
      title="Activities"
      query={useActivities()}
      header={
        <>
          <StartTrackingCard />
          <PillButton
            label="Log sport shooting"
            icon="target"
            tone="tonal"
            onPress={() => navigation.navigate('NewShooting')}
          />
          <SectionTitle>History</SectionTitle>
        </>
      }
      renderItem={(activity) => <ActivityCard activity={activity} />}
      empty={{
        icon: 'run',
        title: 'No activities yet',
        message: 'Track a ride, a run or a day on skis, or log a shoot.',
      }}
    />
  );
}
