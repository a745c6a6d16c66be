import type { Streaks } from '../schemas/statistics';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
const A_MONDAY = Date.parse('1970-01-05');

const weekOf = (day: string): number => Math.floor((Date.parse(day) - A_MONDAY) / WEEK_MS);

/** Runs of Monday-start weeks with a round. The unfinished week breaks none, and weeks still to come add to none. */
export function weeklyStreaks(daysPlayed: readonly string[], today: string): Streaks {
  const thisWeek = weekOf(today);
  const weeks = [...new Set(daysPlayed.map(weekOf))].filter((week) => week <= thisWeek).sort((a, b) => a - b);
  let run = 0;
  let longestStreak = 0;
  let lastWeek = -Infinity;
  for (const week of weeks) {
    run = week === lastWeek + 1 ? run + 1 : 1;
    longestStreak = Math.max(longestStreak, run);
    lastWeek = week;
  }
  return { currentStreak: lastWeek >= thisWeek - 1 ? run : 0, longestStreak };
}
