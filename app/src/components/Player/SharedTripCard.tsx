import type { TripSummary } from '@golf/core/schemas/trip';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import Card from '@/components/common/Card';
import ListRow from '@/components/common/ListRow';
import { formatDayRange } from '@/utils/dates';

interface SharedTripCardProps {
  trip: TripSummary;
}

export default function SharedTripCard({ trip }: SharedTripCardProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Card>
      <ListRow
        title={trip.name}
        detail={`${trip.locationName} · ${formatDayRange(trip.startDate, trip.endDate)}`}
        onPress={() => navigation.navigate('Trip', { tripId: trip.id })}
      />
    </Card>
  );
}
