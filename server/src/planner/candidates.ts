import { kilometresBetween, estimateDrive } from '@golf/core/places/distance';
import type { Credit, Place, Point } from '@golf/core/schemas/place';
import type { FastifyInstance } from 'fastify';
import { catalogueCredits } from '../courses/catalogue';
import { matchingCourses, nearest } from '../courses/lists';
import { CREDITS } from '../places/credits';
import { gazetteer } from '../places/gazetteer';
import { nearbyInPhoton } from '../places/photon';

/** A real place near the trip. */
export interface Candidate extends Point {
  group: 'food' | 'sight' | 'town' | 'course';
  name: string;
  /** What it is and how far, in words. */
  facts: string;
  credits: Credit[];
}

const FOOD = ['amenity:restaurant', 'amenity:pub', 'amenity:cafe', 'amenity:bar'];
const SIGHTS = ['tourism:attraction', 'tourism:museum', 'tourism:viewpoint', 'historic:castle', 'natural:beach'];
const FOOD_KM = 15;
const OUTING_KM = 40;
const MOST_COURSES = 6;
const MOST_TOWNS = 4;
const TOWNS_CONSIDERED = 60;

function howFar(from: Point, to: Point): string {
  return kilometresBetween(from, to) < 1 ? 'close by' : `about ${estimateDrive(from, to).minutes} min by car`;
}

/** Places to eat and see from Photon where it is set and answers, and towns and courses always. */
export async function candidatesNear(
  { config, db, log }: FastifyInstance,
  userId: string,
  centre: Point,
): Promise<Candidate[]> {
  function candidate(
    group: Candidate['group'],
    place: Pick<Place, 'name' | 'lat' | 'lng'>,
    what: string,
    credits: Credit[],
  ): Candidate {
    const { name, lat, lng } = place;
    return {
      group,
      name,
      lat,
      lng,
      credits,
      facts: `${what.charAt(0).toUpperCase()}${what.slice(1)}, ${howFar(centre, place)}.`,
    };
  }

  async function fromPhoton(group: Candidate['group'], radiusKm: number, tags: string[]): Promise<Candidate[]> {
    if (!config.PHOTON_URL) return [];
    const places = await nearbyInPhoton(config.PHOTON_URL, centre, radiusKm, tags).catch((error: Error) =>
      log.warn(`Photon failed: ${error.message}`),
    );
    return (places ?? [])
      .filter((place) => tags.some((tag) => tag.endsWith(`:${place.category}`)))
      .map((place) => candidate(group, place, place.category!, [CREDITS.openStreetMap]));
  }

  const [food, sights, { townsAround }, courses, courseCredits] = await Promise.all([
    fromPhoton('food', FOOD_KM, FOOD),
    fromPhoton('sight', OUTING_KM, SIGHTS),
    gazetteer(),
    matchingCourses(db, userId, ''),
    catalogueCredits(db),
  ]);
  // A town is worth more the larger it is, and much less the further.
  const pull = (town: Point & { population: number }): number =>
    town.population / (kilometresBetween(centre, town) + 3) ** 2;
  const towns = townsAround(centre, TOWNS_CONSIDERED, OUTING_KM).sort((a, b) => pull(b) - pull(a));
  return [
    ...food,
    ...sights,
    ...towns.slice(0, MOST_TOWNS).map((town) => candidate('town', town, 'town', [CREDITS.geoNames])),
    ...nearest(courses, centre, MOST_COURSES)
      .filter(({ distanceKm }) => distanceKm !== null && distanceKm <= OUTING_KM)
      .map(({ name, lat, lng }) => candidate('course', { name, lat: lat!, lng: lng! }, 'golf course', courseCredits)),
  ];
}
