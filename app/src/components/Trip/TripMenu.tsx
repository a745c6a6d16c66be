import type { Trip } from '@golf/core/schemas/trip';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import ListRow from '@/components/common/ListRow';
import Sheet from '@/components/common/Sheet';
import { deleteTrip } from '@/services/api/tripChanges';
import { exportTripFile } from '@/services/api/tripFiles';
import { leaveTrip } from '@/services/api/trips';
import { showError } from '@/services/toast';
import { isOrganiser } from '@/utils/tripPlan';

interface TripMenuProps {
  trip: Trip;
  onDismiss: () => void;
}

export default function TripMenu({ trip, onDismiss }: TripMenuProps): ReactElement {
  const navigation = useNavigation();
  const [ending, setEnding] = useState<'leave' | 'delete' | null>(null);
  const organising = isOrganiser(trip);
  const toTrips = (): void => navigation.navigate('Tabs', { screen: 'Trips' }, { pop: true });

  function edit(): void {
    onDismiss();
    navigation.navigate('EditTrip', { tripId: trip.id });
  }

  // The menu stays until the share sheet closes, as iOS drops a sheet whose presenter is going away.
  const share = (file: 'calendar.ics' | 'results.csv') => (): void =>
    void exportTripFile(trip, file).catch(showError).finally(onDismiss);

  if (ending === 'delete') {
    return (
      <ConfirmDialog
        visible
        title={`Delete ${trip.name}?`}
        message="The itinerary, the feed and the trip’s own photos go for everyone. Rounds that were played stay with their players."
        confirmLabel="Delete trip"
        danger
        onConfirm={() => deleteTrip(trip.id).then(toTrips)}
        onDismiss={onDismiss}
      />
    );
  }
  if (ending === 'leave') {
    return (
      <ConfirmDialog
        visible
        title={`Leave ${trip.name}?`}
        message="You lose your tee times, and the itinerary and feed. You keep the rounds that you played."
        confirmLabel="Leave trip"
        danger
        onConfirm={() => leaveTrip(trip.id).then(toTrips)}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <Sheet visible title={trip.name} onDismiss={onDismiss}>
      {organising && (
        <ListRow icon="pencil-outline" title="Edit trip" detail="Name, dates, place and visibility" onPress={edit} />
      )}
      <ListRow
        icon="calendar-export"
        title="Add to calendar"
        detail="The itinerary, as a calendar file"
        onPress={share('calendar.ics')}
      />
      <ListRow
        icon="table-arrow-right"
        title="Export results"
        detail="A CSV file for a spreadsheet"
        onPress={share('results.csv')}
      />
      {organising ? (
        <ListRow
          icon="delete-outline"
          title="Delete trip"
          detail="To leave it instead, first make another player the organiser"
          danger
          onPress={() => setEnding('delete')}
        />
      ) : (
        <ListRow icon="exit-run" title="Leave trip" danger onPress={() => setEnding('leave')} />
      )}
    </Sheet>
  );
}
