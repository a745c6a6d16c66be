import { z } from 'zod';
import { OperatorError } from '../../operatorError';
import type { Gazetteer } from '../../places/gazetteer';
import { cleanText, countryCode, courseName, position, requireGolfCourse, shortText } from './fields';
import { BadRow, readRows, type FileContents } from './record';

const collection = z.object({ features: z.array(z.unknown()) });
const feature = z.object({
  id: z.unknown().optional(),
  geometry: z.object({ coordinates: z.array(z.unknown()) }),
  properties: z.record(z.string(), z.unknown()).nullish(),
});

/** A multipolygon's depth. */
const DEEPEST_GEOMETRY = 3;
const COUNTRY_WITHIN_KM = 100;

/** The point itself, or the middle of an outline. GeoJSON puts the longitude first. */
function centreOf(coordinates: unknown[]): [lat: unknown, lng: unknown] {
  if (!Array.isArray(coordinates[0])) return [coordinates[1], coordinates[0]];
  let points = coordinates as unknown[][];
  for (let depth = 1; depth < DEEPEST_GEOMETRY && Array.isArray(points[0]?.[0]); depth++)
    points = points.flat() as unknown[][];
  const middle = (axis: number): string => {
    const values = Float64Array.from(points, (point) => Number(point?.[axis])).sort();
    return ((values[0]! + values.at(-1)!) / 2).toFixed(6);
  };
  return [middle(1), middle(0)];
}

/** Reads both opengolfmap's property names and OpenStreetMap's own tags, as Overpass exports them. */
export function readOpenStreetMap(text: string, { townsAround }: Gazetteer): FileContents {
  const { data } = collection.safeParse(JSON.parse(text));
  if (!data) throw new OperatorError('it is JSON, but not a GeoJSON FeatureCollection');
  const features = data.features.map((found) => feature.safeParse(found).data);
  const describe = (found: (typeof features)[number], at: number): string =>
    `feature ${at + 1}: ${shortText(found?.properties?.name) ?? 'unnamed'}`;

  return readRows('OpenStreetMap GeoJSON', features, describe, (found) => {
    if (!found) throw new BadRow('no position');
    const tag = (...names: string[]): string | null =>
      names.map((name) => cleanText(found.properties?.[name])).find(Boolean) ?? null;
    const name = courseName(tag('name', 'name_local'));
    requireGolfCourse(name);
    const { lat, lng } = position(...centreOf(found.geometry.coordinates));
    if (lat === null || lng === null) throw new BadRow('no position');
    const id =
      shortText(found.id) ??
      shortText(tag('@id')) ??
      (tag('osm_id') && shortText(`${tag('osm_type')}/${tag('osm_id')}`));
    const holes = Number.parseInt(tag('holes', 'golf:course') ?? '');
    return {
      key: `openstreetmap:${id ?? `${name}@${lat},${lng}`}`,
      source: 'openstreetmap',
      name,
      town: shortText(tag('addr_city', 'addr:city')),
      region: null,
      country: countryCode(
        tag('iso_country', 'addr:country') ?? townsAround({ lat, lng }, 1, COUNTRY_WITHIN_KM)[0]?.country,
      ),
      lat,
      lng,
      holes: holes === 9 || holes === 18 ? holes : null,
      cards: [],
      releases: [],
    };
  });
}
