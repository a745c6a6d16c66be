import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Notice from '@/components/common/Notice';
import { useOnline } from '@/hooks/useOnline';
import { hasMapbox, loadMapbox } from '@/services/mapbox';
import { radius, useAppTheme } from '@/theme';
import { boundsOf, lngLat } from '@/utils/mapLayout';
import OutlineMap, { type MapProps } from './OutlineMap';
import PinMarker from './PinMarker';

const CLOSEST_DEGREES = 0.05;
const PADDING = { paddingTop: 40, paddingBottom: 40, paddingLeft: 40, paddingRight: 40 };

/** Mapbox where the build has it and there is signal for its tiles, and otherwise the outline. */
export default function PinMap(props: MapProps): ReactElement {
  const { pins, height, joined, onSelect } = props;
  const { colors, dark } = useAppTheme();
  const online = useOnline();
  const { data: mapbox, isLoading } = useQuery({
    queryKey: ['mapbox'],
    queryFn: loadMapbox,
    enabled: hasMapbox(),
    staleTime: 'static',
    structuralSharing: false,
  });

  if (isLoading) return <View style={{ height }} />;
  if (!mapbox || !online) {
    return (
      <>
        {mapbox && <Notice icon="cloud-off-outline">You are offline, so this is an outline map.</Notice>}
        <OutlineMap {...props} />
      </>
    );
  }

  const { MapView, Camera, MarkerView, ShapeSource, LineLayer, StyleURL } = mapbox;
  return (
    <View style={[styles.map, { height }]}>
      <MapView
        style={StyleSheet.absoluteFill}
        styleURL={dark ? StyleURL.Dark : StyleURL.Outdoors}
        scaleBarEnabled={false}
      >
        <Camera bounds={boundsOf(pins, CLOSEST_DEGREES)} padding={PADDING} animationDuration={0} />
        {joined && pins.length > 1 && (
          <ShapeSource id="route" shape={{ type: 'LineString', coordinates: pins.map(lngLat) }}>
            <LineLayer id="route-line" style={{ lineColor: colors.primary, lineWidth: 3 }} />
          </ShapeSource>
        )}
        {pins.map((pin) => (
          <MarkerView key={pin.id} coordinate={lngLat(pin)} allowOverlap>
            <PinMarker
              pins={[pin]}
              onPress={() => onSelect(pins.filter(({ lat, lng }) => lat === pin.lat && lng === pin.lng))}
            />
          </MarkerView>
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({ map: { borderRadius: radius.card, overflow: 'hidden' } });
