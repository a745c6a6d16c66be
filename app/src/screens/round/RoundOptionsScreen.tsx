import type { ReactElement } from 'react';
import DetailLayout from '@/components/common/DetailLayout';
import EmptyState from '@/components/common/EmptyState';
import ExitSection from '@/components/RoundOptions/ExitSection';
import HostSection from '@/components/RoundOptions/HostSection';
import SeatLinksSection from '@/components/RoundOptions/SeatLinksSection';
import { useRound } from '@/hooks/useRound';
import type { ScreenProps } from '@/navigation/types';
import { useMe } from '@/stores/session';

export default function RoundOptionsScreen({ route, navigation }: ScreenProps<'RoundOptions'>): ReactElement {
  const me = useMe();
  const query = useRound(route.params.roundId);
  return (
    <DetailLayout title="Round options" subtitle={query.data?.courseName} query={query}>
      {(round) =>
        round.myVisibility === null ? (
          <EmptyState icon="eye-outline" title="You are watching this round" message="Only its players have options." />
        ) : (
          <>
            {round.hostId === me.id && <SeatLinksSection round={round} />}
            {round.status !== 'locked' && <HostSection round={round} />}
            <ExitSection round={round} onGone={() => navigation.popTo('Tabs')} />
          </>
        )
      }
    </DetailLayout>
  );
}
