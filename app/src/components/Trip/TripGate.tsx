import type { Trip } from '@golf/core/schemas/trip';
import type { ReactElement } from 'react';
import EmptyState from '@/components/common/EmptyState';
import QueryView from '@/components/common/QueryView';
import ScreenLayout from '@/components/common/ScreenLayout';
import { useTrip } from '@/hooks/useTrip';
import { hasStatus } from '@/services/api/client';
import { isOrganiser, takesPart } from '@/utils/tripPlan';

interface TripGateProps {
  tripId: string;
  title: string;
  /** Who the screen is for. */
  access: 'organiser' | 'member';
  children: (trip: Trip) => ReactElement;
}

/** Stands in for one of a trip's screens until the trip has loaded, and for anyone whom that screen is not for. */
export default function TripGate({ tripId, title, access, children }: TripGateProps): ReactElement {
  const query = useTrip(tripId);
  const trip = hasStatus(query.error, 404) ? undefined : query.data;
  if (trip && (access === 'organiser' ? isOrganiser(trip) : takesPart(trip))) return children(trip);
  return (
    <ScreenLayout title={title}>
      <QueryView query={query}>
        {({ organiserName }) => (
          <EmptyState
            icon="lock-outline"
            title={access === 'organiser' ? 'This is for the organiser' : 'This is for those on the trip'}
            message={`${organiserName} organises this trip.`}
          />
        )}
      </QueryView>
    </ScreenLayout>
  );
}
