import { countryName } from '@golf/core/countries';
import { search, searchText, shortlistOf, standardWords, wordsOf, type Searchable } from '@golf/core/courses/search';
import { kilometresBetween } from '@golf/core/places/distance';
import type { Place, PlaceResults, Point } from '@golf/core/schemas/place';
import type { FastifyInstance } from 'fastify';
import { catalogueCredits, currentCatalogue, golferEntries, type CourseEntry } from '../courses/catalogue';
import { STARTER_LIST } from '../courses/starterList';
import type { Db } from '../database/database';
import { CREDITS, distinctCredits } from './credits';
import { gazetteer, type Town } from './gazetteer';
import { searchPhoton } from './photon';
import type { Airport } from './placeData';

const MOST_RESULTS = 12;
const SAME_PLACE_KM = 3;

const townKey = (name: string, country: string): string => [country, ...standardWords(name)].join(' ');
/** To a golfer St Andrews is in Scotland, though South Carolina has a larger one. */
const GOLF_TOWNS = new Set(
  STARTER_LIST.flatMap(({ country, courses }) => courses.map(([, town]) => townKey(town, country))),
);

type Entry = (CourseEntry | ((Town | Airport) & Searchable)) & Point;

function placeOf(entry: Omit<CourseEntry & Point, keyof Searchable> | Town | Airport): Place {
  const { name, lat, lng, country } = entry;
  const described = (...parts: (string | null)[]): string =>
    [...parts, countryName(country)].filter(Boolean).join(', ');
  const at = { name, lat, lng, country };
  if ('id' in entry)
    return { ...at, id: entry.id, kind: 'course', town: entry.town, detail: described(entry.town, entry.region) };
  const id = `${lat},${lng}:${name}`;
  if ('population' in entry) return { ...at, id, kind: 'town', town: name, detail: described(entry.region) };
  return { ...at, id, kind: 'airport', town: entry.town || null, detail: described(entry.code, entry.town) };
}

/** How likely it is that this is the place meant: by how well its name fits, how well known it is, and how near. */
function likelihood(entry: Entry, phrase: string, near: Point | null): number {
  const startsAlike = entry.text.startsWith(` ${phrase}`);
  const isNamed = (startsAlike || 'population' in entry) && standardWords(entry.name).join(' ') === phrase;
  const isCode = 'code' in entry && entry.code.toLowerCase() === phrase;
  const fit = isCode ? 4.5 : isNamed ? 3 : startsAlike ? 1.5 : 0;
  const fame =
    'population' in entry ? Math.log10(entry.population + 100) / 2.5 : 'large' in entry && entry.large ? 2.4 : 1.3;
  const nearness = near ? 4 / (1 + kilometresBetween(near, entry) / 150) : 0;
  const isGolfTown = isNamed && 'population' in entry && GOLF_TOWNS.has(townKey(entry.name, entry.country));
  return fit + fame + nearness + Number(isGolfTown);
}

/** Courses, towns and airports. */
export async function builtInPlaces(db: Db, userId: string, query: string, near: Point | null): Promise<Place[]> {
  if (wordsOf(query).length === 0) return [];
  const [{ airports, townsLike }, catalogue, added] = await Promise.all([
    gazetteer(),
    currentCatalogue(db),
    golferEntries(db, userId),
  ]);
  const towns = townsLike(query).map((town) => ({
    ...town,
    text: searchText(town.name),
    area: searchText(town.region, town.regionCode, countryName(town.country), town.country),
  }));
  const townsAndAdded = shortlistOf([...towns, ...added]);
  const phrase = standardWords(query).join(' ');
  return search((clues) => [...townsAndAdded(clues), ...airports(clues), ...catalogue.shortlist(clues)], query)
    .filter((entry): entry is Entry => entry.lat !== null)
    .map((entry) => ({ entry, score: likelihood(entry, phrase, near) }))
    .sort((a, b) => b.score - a.score)
    .slice(0, MOST_RESULTS)
    .map(({ entry }) => placeOf(entry));
}

function isSamePlace(a: Place, b: Place): boolean {
  return kilometresBetween(a, b) < SAME_PLACE_KM && standardWords(a.name).join() === standardWords(b.name).join();
}

/** Photon's results where one is set, then the built-in places, which alone know golfers' own courses. */
export async function searchPlaces(
  { config, db, log }: FastifyInstance,
  userId: string,
  query: string,
  near: Point | null,
): Promise<PlaceResults> {
  const [outside, builtIn, courseCredits] = await Promise.all([
    config.PHOTON_URL && query
      ? searchPhoton(config.PHOTON_URL, query, near).catch((error: Error) =>
          log.warn(`Photon failed: ${error.message}`),
        )
      : [],
    builtInPlaces(db, userId, query, near),
    catalogueCredits(db),
  ]);
  const found: Place[] = outside ?? [];
  const items = [...found, ...builtIn.filter((place) => !found.some((other) => isSamePlace(place, other)))];
  const shows = (kind: Place['kind']): boolean => builtIn.some((place) => place.kind === kind);
  return {
    items,
    nextCursor: null,
    serviceDown: !outside,
    credits: distinctCredits(
      found.length > 0 && CREDITS.openStreetMap,
      ...(shows('course') ? courseCredits : []),
      shows('town') && CREDITS.geoNames,
    ),
  };
}
