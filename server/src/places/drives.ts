import { estimateDrive } from '@golf/core/places/distance';
import type { Drive, Point } from '@golf/core/schemas/place';
import type { Config } from '../config';

/** The drive to each point from the one before it, so one fewer than there are points. It never throws. */
export async function drivesBetween(_config: Config, points: Point[]): Promise<Drive[]> {
  return points.slice(1).map((to, at) => ({ ...estimateDrive(points[at]!, to), estimated: true, serviceDown: false }));
}
