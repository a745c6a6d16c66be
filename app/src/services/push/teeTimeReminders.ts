import type { TripSummary } from '@golf/core/schemas/trip';
import type { Reminder } from './message';

const HOUR_MS = 60 * 60 * 1000;
/** iOS keeps at most 64 scheduled notifications. */
const MOST_REMINDERS = 32;

/** One for each coming tee time: when it is time to leave, or an hour before where the drive is not known. */
export function teeTimeReminders(trips: Pick<TripSummary, 'id' | 'myTeeTimes'>[], now: number): Reminder[] {
  return trips
    .flatMap(({ id, myTeeTimes }) =>
      myTeeTimes
        .filter(({ status }) => status === 'draft')
        .map(({ leave, startAt, time, courseName }): Reminder => ({
          title: leave ? 'Time to leave for your tee time' : 'You tee off in an hour',
          body: `${time} at ${courseName}`,
          opens: { name: 'Trip', params: { tripId: id } },
          at: leave ? Date.parse(leave.at) : Date.parse(startAt) - HOUR_MS,
        })),
    )
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST_REMINDERS);
}
