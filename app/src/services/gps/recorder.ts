import type { Fix } from '@golf/core/activities/track';
import { isRunningInExpoGo } from 'expo';
import { File, Paths } from 'expo-file-system';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { brand } from '@/theme/palette';
import { fixOf } from './fixOf';

const TASK = 'track-activity';
const PRECISION = { accuracy: Location.Accuracy.BestForNavigation, timeInterval: 2000 };

/** One fix a line. A file, since a long day's fixes would not fit in AsyncStorage. */
const log = (): File => new File(Paths.document, 'activity-fixes.jsonl');

let listener: ((fixes: Fix[]) => void) | undefined;
/** Expo Go has no background location, so there fixes come only while the app is in front. */
let watch: Location.LocationSubscription | undefined;

function store(locations: Location.LocationObject[]): void {
  const fixes = locations.map(fixOf);
  if (fixes.length === 0) return;
  const file = log();
  if (!file.exists) file.create();
  file.write(fixes.map((fix) => `\n${JSON.stringify(fix)}`).join(''), { append: true });
  listener?.(fixes);
}

// The system may start the app with no screen only to run this, so index.ts imports this module.
defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, async ({ data }) => store(data?.locations ?? []));

/** Stores fixes until it is stopped, with the screen locked too. Starting it again does no harm. */
export async function startRecording(onFixes: (fixes: Fix[]) => void): Promise<void> {
  listener = onFixes;
  if (isRunningInExpoGo()) {
    watch ??= await Location.watchPositionAsync(PRECISION, (location) => store([location]));
    return;
  }
  await Location.startLocationUpdatesAsync(TASK, {
    ...PRECISION,
    activityType: Location.ActivityType.Fitness,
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
  watch?.remove();
  listener = watch = undefined;
  if (isRunningInExpoGo()) return;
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
