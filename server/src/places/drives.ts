import { estimateDrive } from '@golf/core/places/distance';
import type { Drive, Point } from '@golf/core/schemas/place';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { Config } from '../config';
import { callService } from './outside';

/** How long an itinerary waits. A slower answer still reaches the cache, for the next time. */
const WAIT_MS = 1500;
const TIMEOUT_MS = 8000;
const KEEP_MS = 24 * 3_600_000;
const RETRY_AFTER_MS = 30_000;
const MOST_WAITING = 500;
/** Without this OSRM moves a point outside its map to the nearest road it has, however far, and answers "Ok". */
const SNAP_METRES = 5000;

const osrmReply = z.union([
  z.object({
    code: z.literal('Ok'),
    routes: z.array(z.object({ duration: z.number().min(0).max(1e8), distance: z.number().min(0).max(1e9) })).min(1),
  }),
  z.object({ code: z.enum(['NoRoute', 'NoSegment']) }),
]);

const drives = new LRUCache<string, Promise<Drive>>({ max: 20_000, ttl: KEEP_MS });
const inTurn = pLimit(4);

function estimate(from: Point, to: Point, serviceDown = false): Drive {
  return { ...estimateDrive(from, to), estimated: true, serviceDown };
}

function byRoad(osrmUrl: string, from: Point, to: Point): Promise<Drive> {
  const stops = [from, to].map(({ lat, lng }) => `${lng.toFixed(5)},${lat.toFixed(5)}`).join(';');
  const url = `${osrmUrl}/route/v1/driving/${stops}?overview=false&radiuses=${SNAP_METRES};${SNAP_METRES}`;
  const known = drives.get(url);
  if (known) return known;
  if (inTurn.pendingCount >= MOST_WAITING) return Promise.resolve(estimate(from, to, true));

  const asked = inTurn(() => callService(url, { schema: osrmReply, timeoutMs: TIMEOUT_MS, alsoRead: 400 })).then(
    (reply): Drive => {
      if (reply.code !== 'Ok') return estimate(from, to);
      const { duration, distance } = reply.routes[0]!;
      return {
        minutes: Math.ceil(duration / 60),
        kilometres: Math.round(distance / 100) / 10,
        estimated: false,
        serviceDown: false,
      };
    },
    () => {
      const standIn = estimate(from, to, true);
      drives.set(url, Promise.resolve(standIn), { ttl: RETRY_AFTER_MS });
      return standIn;
    },
  );
  drives.set(url, asked);
  return asked;
}

/** The drive to each point from the one before it, so one fewer than there are points. It never throws. */
export async function drivesBetween({ OSRM_URL }: Config, points: Point[]): Promise<Drive[]> {
  const legs = points.slice(1).map((to, at): [Point, Point] => [points[at]!, to]);
  if (!OSRM_URL) return legs.map((leg) => estimate(...leg));

  let timer: NodeJS.Timeout | undefined;
  const tooSlow = new Promise((resolve) => (timer = setTimeout(resolve, WAIT_MS)));
  const found = await Promise.all(
    legs.map((leg) => Promise.race([byRoad(OSRM_URL, ...leg), tooSlow.then(() => estimate(...leg, true))])),
  );
  clearTimeout(timer);
  return found;
}
