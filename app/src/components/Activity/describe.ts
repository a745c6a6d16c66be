import type { Units } from '@golf/core/schemas/account';
import type { ActivitySummary, ActivityType } from '@golf/core/schemas/activity';
import type { Visibility } from '@golf/core/schemas/common';
import { formatDuration } from '@/utils/dates';
import { formatDistance } from '@/utils/units';

export const KINDS: Record<ActivityType, { label: string; icon: string }> = {
  cycling: { label: 'Cycling', icon: 'bike' },
  running: { label: 'Running', icon: 'run' },
  skiing: { label: 'Skiing', icon: 'ski' },
  shooting: { label: 'Sport shooting', icon: 'target' },
};

export interface Figure {
  label: string;
  value: string;
}

export function trackFigures(metres: number, seconds: number, units: Units): Figure[] {
  return [
    { label: 'Distance', value: formatDistance(metres, units, 2) },
    { label: 'Duration', value: formatDuration(seconds) },
  ];
}

export function figuresOf({ shots, hits, distanceM, startedAt, endedAt }: ActivitySummary, units: Units): Figure[] {
  if (shots === null) return trackFigures(distanceM ?? 0, (Date.parse(endedAt) - Date.parse(startedAt)) / 1000, units);
  return [
    { label: 'Hits', value: `${hits} of ${shots}` },
    { label: 'Hit rate', value: `${Math.round((100 * (hits ?? 0)) / shots)}%` },
  ];
}

export const VISIBILITY_HINTS: Record<Visibility, string> = {
  private: 'Only you can see it.',
  friends: 'Your friends can see its figures. A path is never shared.',
  public: 'Anyone signed in can see its figures. A path is never shared.',
};
