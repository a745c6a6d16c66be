import type { Fix } from '@golf/core/activities/track';
import { File, Paths } from 'expo-file-system';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { brand } from '@/theme/palette';
import { fixOf } from './fixOf';

const TASK = 'track-activity';

/** One fix a line. A file, since a long day's fixes would not fit in AsyncStorage. */
const log = (): File => new File(Paths.document, 'activity-fixes.jsonl');

let listener: ((fixes: Fix[]) => void) | undefined;

// The system may start the app with no screen only to run this, so index.ts imports this module.
defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, async ({ data }) => {
  const fixes = (data?.locations ?? []).map(fixOf);
  if (fixes.length === 0) return;
  const file = log();
  if (!file.exists) file.create();
  file.write(fixes.map((fix) => `\n${JSON.stringify(fix)}`).join(''), { append: true });
  listener?.(fixes);
});

/** Stores fixes until it is stopped, with the screen locked too. Starting it again does no harm. */
export async function startRecording(onFixes: (fixes: Fix[]) => void): Promise<void> {
  listener = onFixes;
  await Location.startLocationUpdatesAsync(TASK, {
    accuracy: Location.Accuracy.BestForNavigation,
    activityType: Location.ActivityType.Fitness,
    timeInterval: 2000,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: 'Tracking your activity',
      notificationBody: 'Open the app to stop.',
      notificationColor: brand.deepGreen,
    },
  });
}

export async function stopRecording(): Promise<void> {
  listener = undefined;
  if (await Location.hasStartedLocationUpdatesAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
}

export async function recordedFixes(): Promise<Fix[]> {
  const lines = log().exists ? (await log().text()).split('\n') : [];
  // A line is cut short where the app was killed while writing it.
  return lines.filter((line) => line.endsWith('}')).map((line) => JSON.parse(line));
}

export async function eraseRecording(): Promise<void> {
  if (log().exists) log().delete();
}
