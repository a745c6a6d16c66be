import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import EmptyState from '@/components/common/EmptyState';
import Muted from '@/components/common/Muted';
import { shared } from '@/styles/shared';
import type { Pin } from '@/utils/mapLayout';
import PinMap from './PinMap';

interface RouteMapProps {
  stops: Omit<Pin, 'number'>[];
}

/** A trip's stops, numbered and joined in order by straight lines. */
export default function RouteMap({ stops }: RouteMapProps): ReactElement {
  const [selected, setSelected] = useState<Pin[]>([]);
  const pins = useMemo(() => stops.map((stop, at) => ({ ...stop, number: at + 1 })), [stops]);
  if (pins.length === 0) {
    return (
      <EmptyState
        icon="map-marker-path"
        title="No route yet"
        message="Give itinerary items a place to see them here."
      />
    );
  }
  return (
    <View style={shared.stack}>
      <PinMap joined pins={pins} height={320} onSelect={setSelected} />
      <Muted role="status">
        {selected.map(({ number, title }) => `${number}. ${title}`).join('\n') ||
          'Tap a pin for its stops. The lines are straight, not roads.'}
      </Muted>
    </View>
  );
}
