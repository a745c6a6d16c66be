import type { RealtimeEvent } from '@golf/core/schemas/events';
import { queryClient } from '@/services/api/queryClient';
import type { Write } from './writes';

const AFTER_A_RESULT = ['rounds', 'trips', 'statistics', 'friends', 'courses', 'me'];
/** Events come in bursts, as when an organiser saves sixteen groups. */
const GATHER_MS = 50;

/** The first part of the query keys that each event, or each write once sent, puts out of date. */
const OUTDATED_BY: Partial<Record<RealtimeEvent['type'] | Write['kind'], string[]>> = {
  'activity.create': ['activities'],
  'course.create': ['courses'],
  'tee.save': ['courses'],
  'round.create': ['rounds', 'courses'],
  'round.updated': AFTER_A_RESULT,
  'round.change': AFTER_A_RESULT,
  'round.lock': AFTER_A_RESULT,
  'round.locked': AFTER_A_RESULT,
  'round.discard': AFTER_A_RESULT,
  'round.removed': AFTER_A_RESULT,
  'trip.updated': ['trips'],
  'trip.invited': ['trips'],
  'trip.removed': ['trips'],
  'media.updated': ['media', 'rounds', 'trips'],
  'friendship.requested': ['friends'],
  'friendship.updated': ['friends', 'statistics'],
};

const outdated = new Set<string>();

export function outdateQueries(cause: RealtimeEvent['type'] | Write['kind']): void {
  const keys = OUTDATED_BY[cause];
  if (!keys) return;
  if (outdated.size === 0) {
    setTimeout(() => {
      outdated.forEach((key) => void queryClient.invalidateQueries({ queryKey: [key] }));
      outdated.clear();
    }, GATHER_MS);
  }
  keys.forEach((key) => outdated.add(key));
}
