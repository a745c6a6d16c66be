import type { Point } from '@golf/core/schemas/place';
import { geoMercator, type GeoProjection } from 'd3-geo';

export interface Pin extends Point {
  id: string;
  title: string;
  /** Shown in the pin, in place of a flag. */
  number?: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Pins that would cover one another, drawn as one. */
export interface Cluster {
  x: number;
  y: number;
  pins: [Pin, ...Pin[]];
}

export const PIN_SIZE = 44;
const MARGIN = 40;
/** Mercator stretches without end beyond this. */
const FURTHEST_LATITUDE = 85;

export const lngLat = ({ lat, lng }: Point): [number, number] => [
  lng,
  Math.max(-FURTHEST_LATITUDE, Math.min(FURTHEST_LATITUDE, lat)),
];

/** The corners of a box round the points, at least `leastDegrees` across. */
export function boundsOf(points: Point[], leastDegrees: number): { sw: [number, number]; ne: [number, number] } {
  function span(values: number[]): [number, number] {
    const [low, high] = [Math.min(...values), Math.max(...values)];
    const spare = Math.max(0, leastDegrees - (high - low)) / 2;
    return [low - spare, high + spare];
  }
  const [south, north] = span(points.map(({ lat }) => lat));
  const [west, east] = span(points.map(({ lng }) => lng));
  return {
    sw: lngLat({ lat: south, lng: Math.max(-180, west) }),
    ne: lngLat({ lat: north, lng: Math.min(180, east) }),
  };
}

export function projectionFor(points: Point[], { width, height }: Size, leastDegrees: number): GeoProjection {
  const { sw, ne } = boundsOf(points, leastDegrees);
  return geoMercator()
    .fitExtent(
      [
        [MARGIN, MARGIN],
        [width - MARGIN, height - MARGIN],
      ],
      { type: 'MultiPoint', coordinates: [sw, ne] },
    )
    .clipExtent([
      [-2, -2],
      [width + 2, height + 2],
    ]);
}

/** The pins that are in view, gathered so that no two targets overlap. */
export function clustersOf(pins: Pin[], projection: GeoProjection, { width, height }: Size): Cluster[] {
  const clusters: Cluster[] = [];
  for (const pin of pins) {
    const [x, y] = projection(lngLat(pin))!;
    if (x < 0 || y < 0 || x > width || y > height) continue;
    const covering = clusters.find((other) => Math.abs(other.x - x) < PIN_SIZE && Math.abs(other.y - y) < PIN_SIZE);
    if (covering) covering.pins.push(pin);
    else clusters.push({ x, y, pins: [pin] });
  }
  return clusters;
}
