import type { Place, Point } from '@golf/core/schemas/place';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import ListRow from '@/components/common/ListRow';
import Loading from '@/components/common/Loading';
import Muted from '@/components/common/Muted';
import Notice from '@/components/common/Notice';
import { useOnline } from '@/hooks/useOnline';
import { usePlaceSearch } from '@/hooks/usePlaceSearch';
import { hasStatus, messageOf } from '@/services/api/client';
import Credits from './Credits';

const ICONS: Record<Place['kind'], string> = {
  course: 'golf',
  town: 'city-variant-outline',
  airport: 'airplane',
  food: 'silverware-fork-knife',
  lodging: 'bed-outline',
  other: 'map-marker-outline',
};

interface PlaceResultsProps {
  typed: string;
  near: Point | null | undefined;
  onChoose: (place: Place) => void;
}

export default function PlaceResults({ typed, near, onChoose }: PlaceResultsProps): ReactElement {
  const online = useOnline();
  const { data, error, refetch } = usePlaceSearch(typed, near);
  const retry = { label: 'Try again', onPress: () => void refetch() };

  if (!online || hasStatus(error, 0)) {
    return (
      <Notice icon="cloud-off-outline" action={retry}>
        You are offline, so there is no search. Pasted coordinates and your position still work.
      </Notice>
    );
  }
  if (error) {
    return (
      <Notice tone="error" action={retry}>
        {messageOf(error)}
      </Notice>
    );
  }
  if (!data) return <Loading />;
  return (
    <View>
      {data.serviceDown && (
        <Notice icon="cloud-off-outline">
          The full place search is offline. These are courses, towns and airports.
        </Notice>
      )}
      {data.items.length === 0 && <Muted>No place of that name is known here.</Muted>}
      {data.items.map((place) => (
        <ListRow
          key={place.id}
          icon={ICONS[place.kind]}
          title={place.name}
          detail={place.detail}
          onPress={() => onChoose(place)}
        />
      ))}
      <Credits credits={data.credits} />
    </View>
  );
}
