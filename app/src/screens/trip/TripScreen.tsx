import { useEffect, type ReactElement } from 'react';
import DetailLayout from '@/components/common/DetailLayout';
import Notice from '@/components/common/Notice';
import InvitationCard from '@/components/Trip/InvitationCard';
import SharedTrip from '@/components/Trip/SharedTrip';
import TripTabs from '@/components/Trip/TripTabs';
import { useTrip } from '@/hooks/useTrip';
import { goBack } from '@/navigation/navigationRef';
import type { ScreenProps } from '@/navigation/types';
import { hasStatus } from '@/services/api/client';
import { forgetTrip } from '@/services/api/trips';
import { takesPart } from '@/utils/tripPlan';

export default function TripScreen({ route, navigation }: ScreenProps<'Trip'>): ReactElement {
  const { tripId } = route.params;
  const query = useTrip(tripId);
  const gone = hasStatus(query.error, 404);
  const trip = gone ? undefined : query.data;

  // Otherwise the stored copy of a deleted trip would show again with no signal.
  useEffect(() => (gone ? () => void forgetTrip(tripId) : undefined), [gone, tripId]);

  if (trip && takesPart(trip)) {
    return (
      <TripTabs
        trip={trip}
        refetch={query.refetch}
        tab={route.params.tab}
        onTab={(tab) => navigation.setParams({ tab })}
      />
    );
  }
  return (
    <DetailLayout title={trip?.name ?? 'Trip'} tab="Trips" query={query}>
      {(shown) =>
        shown.access === 'invitee' ? (
          <>
            <InvitationCard trip={shown} onDeclined={goBack} />
            <Notice>Accept to see the itinerary, the groups and the feed.</Notice>
          </>
        ) : (
          <SharedTrip trip={shown} />
        )
      }
    </DetailLayout>
  );
}
