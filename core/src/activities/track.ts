import { kilometresBetween } from '../places/distance';
import type { ActivityPath, TrackedType } from '../schemas/activity';
import type { Point } from '../schemas/place';
import { MAX_PATH_POINTS } from './limits';

/** One GPS reading. `accuracy` is the radius of its doubt in metres, and `at` is in epoch milliseconds. */
export interface Fix extends Point {
  accuracy: number | null;
  at: number;
}

export interface Track {
  points: Point[];
  distanceM: number;
  /** The last point, stamped with when it was last confirmed. */
  anchor: Fix | null;
  /** How many fixes in a row were too far from the anchor to be true. */
  jumps: number;
}

export const EMPTY_TRACK: Track = { points: [], distanceM: 0, anchor: null, jumps: 0 };

const WORST_ACCURACY_M = 30;
const LEAST_STEP_M = 5;
/** Metres a second, above what anyone reaches. */
const TOP_SPEED: Record<TrackedType, number> = { running: 12, cycling: 35, skiing: 50 };
/** After this many jumps in a row it is the anchor that was wrong. */
const JUMPS_BELIEVED = 5;

/** Adds a fix, unless it is vague, out of order, no more than drift on the spot, or an impossible jump. */
function withFix(track: Track, fix: Fix, type: TrackedType): Track {
  const { anchor, points, distanceM } = track;
  // iOS marks an invalid fix with a negative accuracy.
  if (fix.accuracy === null || fix.accuracy < 0 || fix.accuracy > WORST_ACCURACY_M) return track;
  if (!anchor) return { points: [fix], distanceM, anchor: fix, jumps: 0 };
  if (fix.at <= anchor.at) return track;

  const step = kilometresBetween(anchor, fix) * 1000;
  const doubt = Math.max(LEAST_STEP_M, fix.accuracy + (anchor.accuracy ?? 0));
  if (step < doubt) return { ...track, anchor: { ...anchor, at: fix.at }, jumps: 0 };

  const reach = doubt + (TOP_SPEED[type] * (fix.at - anchor.at)) / 1000;
  if (step <= reach) return { points: [...points, fix], distanceM: distanceM + step, anchor: fix, jumps: 0 };
  if (track.jumps + 1 < JUMPS_BELIEVED) return { ...track, jumps: track.jumps + 1 };
  return { points: [...points.slice(0, -1), fix], distanceM, anchor: fix, jumps: 0 };
}

export function withFixes(track: Track, fixes: Fix[], type: TrackedType): Track {
  return fixes.reduce((soFar, fix) => withFix(soFar, fix, type), track);
}

const toTheMetre = (degrees: number): number => Math.round(degrees * 1e5) / 1e5;

/** The track as a line, evenly thinned to the size that is stored. Null until it has gone somewhere. */
export function pathOf({ points }: Track): ActivityPath | null {
  if (points.length < 2) return null;
  const stride = Math.ceil((points.length - 1) / (MAX_PATH_POINTS - 1));
  const kept = points.filter((_, at) => at % stride === 0 || at === points.length - 1);
  return { type: 'LineString', coordinates: kept.map(({ lat, lng }) => [toTheMetre(lng), toTheMetre(lat)]) };
}
