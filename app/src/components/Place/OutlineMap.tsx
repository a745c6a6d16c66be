import { useQuery } from '@tanstack/react-query';
import { geoPath } from 'd3-geo';
import type { GeoJSON } from 'geojson';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { Text } from 'react-native-paper';
import Svg, { Path, Polyline } from 'react-native-svg';
import { feature } from 'topojson-client';
import type { Topology } from 'topojson-specification';
import PillButton from '@/components/common/PillButton';
import { radius, useAppTheme } from '@/theme';
import { clustersOf, lngLat, PIN_SIZE, projectionFor, type Pin } from '@/utils/mapLayout';
import PinMarker from './PinMarker';

export interface MapProps {
  /** At least one. */
  pins: Pin[];
  height: number;
  /** Draws a line through the pins in order. */
  joined?: boolean;
  /** Given several pins only where they stand on one spot. */
  onSelect: (pins: Pin[]) => void;
}

const CLOSEST_DEGREES = 0.01;
/** Wide enough that a lone pin has a coast or a border to be known by. */
const OVERVIEW_DEGREES = 6;
/** Closer in than this projection scale, about 40 km across, the outline is so coarse that it puts courses in the sea. */
const CLOSEST_OUTLINE_SCALE = 35_000;

async function loadCountries(): Promise<GeoJSON> {
  const world = (await import('world-atlas/countries-50m.json')).default as unknown as Topology;
  return feature(world, world.objects.countries!);
}

/** With no coast to go by, a pin needs its name. That goes on the side with more room. */
function nameBeside(x: number, y: number, width: number): TextStyle {
  const [top, gap] = [y - 9, PIN_SIZE / 2];
  return x < width / 2
    ? { top, left: x + gap, right: 4 }
    : { top, left: 4, right: width - x + gap, textAlign: 'right' };
}

/** Coasts and borders with pins on them. It needs no tiles, and a tap on gathered pins moves in on them. */
export default function OutlineMap({ pins, height, joined, onSelect }: MapProps): ReactElement {
  const { colors } = useAppTheme();
  const [width, setWidth] = useState(0);
  const [focus, setFocus] = useState<Pin[] | null>(null);
  const { data: countries } = useQuery({
    queryKey: ['outline'],
    queryFn: loadCountries,
    staleTime: 'static',
    structuralSharing: false,
  });

  const size = useMemo(() => ({ width, height }), [width, height]);
  const projection = useMemo(
    () => projectionFor(focus ?? pins, size, focus || joined ? CLOSEST_DEGREES : OVERVIEW_DEGREES),
    [focus, pins, size, joined],
  );
  const clusters = clustersOf(pins, projection, size);
  const isClose = projection.scale() > CLOSEST_OUTLINE_SCALE;
  const outline = useMemo(
    () => (width && countries && !isClose ? (geoPath(projection).digits(1)(countries) ?? '') : null),
    [width, countries, projection, isClose],
  );

  function open(gathered: Pin[]): void {
    const comesApart = clustersOf(gathered, projectionFor(gathered, size, CLOSEST_DEGREES), size).length > 1;
    if (comesApart) setFocus(gathered);
    else onSelect(gathered);
  }

  return (
    <View>
      <View
        testID="outline-map"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[styles.map, { height, backgroundColor: outline === null ? colors.mapLand : colors.mapWater }]}
      >
        {width > 0 && (
          <>
            <Svg width={width} height={height} aria-hidden>
              {outline ? (
                <Path
                  d={outline}
                  fill={colors.mapLand}
                  stroke={colors.outline}
                  strokeWidth={0.5}
                  strokeLinejoin="round"
                />
              ) : null}
              {joined && (
                <Polyline
                  points={pins.map((pin) => projection(lngLat(pin))).join(' ')}
                  fill="none"
                  stroke={colors.primary}
                  strokeWidth={2.5}
                  strokeLinejoin="round"
                />
              )}
            </Svg>
            {isClose &&
              clusters.map(({ x, y, pins: [{ id, title }] }) => (
                <Text
                  key={id}
                  aria-hidden
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.2}
                  style={[styles.name, nameBeside(x, y, width)]}
                >
                  {title}
                </Text>
              ))}
            {clusters.map(({ x, y, pins: gathered }) => (
              <PinMarker
                key={gathered[0].id}
                pins={gathered}
                onPress={() => open(gathered)}
                style={[styles.pin, { left: x - PIN_SIZE / 2, top: y - PIN_SIZE / 2 }]}
              />
            ))}
          </>
        )}
      </View>
      {focus && (
        <PillButton tone="plain" label="Show all pins" icon="magnify-minus-outline" onPress={() => setFocus(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { borderRadius: radius.card, overflow: 'hidden' },
  pin: { position: 'absolute' },
  name: { position: 'absolute', fontSize: 13, lineHeight: 18, fontWeight: '600' },
});
