import type { Place, Point } from '@golf/core/schemas/place';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { callService } from './outside';

const TIMEOUT_MS = 2500;
const KEEP_MS = 3_600_000;

const words = z
  .string()
  .transform((text) =>
    text
      .replace(/[\p{Cc}\p{Cs}]/gu, ' ')
      .trim()
      .slice(0, 120),
  )
  .optional()
  .catch(undefined);

const feature = z.object({
  geometry: z.object({ coordinates: z.tuple([z.number().min(-180).max(180), z.number().min(-90).max(90)]) }),
  properties: z.object({
    name: words,
    street: words,
    housenumber: words,
    city: words,
    state: words,
    country: words,
    countrycode: z
      .string()
      .regex(/^[a-z]{2}$/i)
      .optional()
      .catch(undefined),
    osm_key: words,
    osm_value: words,
  }),
});

/** One feature in another shape is dropped, and does not spoil the rest. */
const photonReply = z.object({ features: z.array(feature.nullable().catch(null)) });

interface PhotonPlace extends Place {
  /** OpenStreetMap's word for what it is, such as "restaurant" or "museum". */
  category: string | undefined;
}

const KINDS: [Place['kind'], RegExp][] = [
  ['course', /^leisure:golf_course$/],
  ['town', /^place:(city|town|village|hamlet|suburb)$/],
  ['airport', /^aeroway:/],
  ['food', /^amenity:(restaurant|cafe|pub|bar|fast_food)$/],
  ['lodging', /^tourism:(hotel|guest_house|motel|hostel|apartment|chalet)$/],
];

function placeOf({ geometry, properties }: z.infer<typeof feature>): PhotonPlace | [] {
  const [lng, lat] = geometry.coordinates;
  const { city, state, country, countrycode, osm_key: key, osm_value: category } = properties;
  const address = [properties.housenumber, properties.street].filter(Boolean).join(' ');
  const name = properties.name || address;
  if (!name) return [];
  const kind = KINDS.find(([, tags]) => tags.test(`${key}:${category}`))?.[0] ?? 'other';
  return {
    id: `photon:${lat},${lng}:${name}`,
    kind,
    category,
    name,
    detail: [...new Set([address, city, state, country])].filter((part) => part && part !== name).join(', '),
    town: (kind === 'town' ? name : city) || null,
    country: countrycode?.toUpperCase() ?? null,
    lat,
    lng,
  };
}

const replies = new LRUCache<string, PhotonPlace[]>({
  max: 1000,
  ttl: KEEP_MS,
  ignoreFetchAbort: true,
  fetchMethod: async (url) => {
    const { features } = await callService(url, { schema: photonReply, timeoutMs: TIMEOUT_MS });
    const places = features.slice(0, 50).flatMap((found) => (found ? placeOf(found) : []));
    return [...new Map(places.map((place) => [place.id, place])).values()];
  },
});

/** Always in English: Photon refuses a language that it was not built with, and every ready-made dump has this one. */
function ask(url: string, query: [string, string][], near: Point | null): Promise<PhotonPlace[]> {
  const at: [string, string][] = near
    ? [
        ['lat', near.lat.toFixed(3)],
        ['lon', near.lng.toFixed(3)],
      ]
    : [];
  return replies.forceFetch(`${url}?${new URLSearchParams([...query, ...at, ['lang', 'en']])}`);
}

export function searchPhoton(photonUrl: string, text: string, near: Point | null): Promise<PhotonPlace[]> {
  return ask(
    `${photonUrl}/api`,
    [
      ['q', text],
      ['limit', '8'],
    ],
    near,
  );
}

/** The nearest places with any of the OpenStreetMap tags, such as `amenity:restaurant`. */
export function nearbyInPhoton(
  photonUrl: string,
  near: Point,
  radiusKm: number,
  tags: string[],
): Promise<PhotonPlace[]> {
  const filters = tags.map((tag): [string, string] => ['osm_tag', tag]);
  return ask(`${photonUrl}/reverse`, [['radius', String(radiusKm)], ['limit', '20'], ...filters], near);
}
