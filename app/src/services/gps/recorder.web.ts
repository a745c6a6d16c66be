import type { Fix } from '@golf/core/activities/track';
import { clear, createStore, set, values } from 'idb-keyval';
import { showError } from '@/services/toast';
import { fixOf } from './fixOf';

const log = createStore('activity', 'fixes');

let watch: number | undefined;
let wakeLock: WakeLockSentinel | undefined;

/** A browser gives no fixes under a locked screen, so the screen is kept on where it allows that. */
async function keepAwake(): Promise<void> {
  if (!document.hidden) wakeLock = await navigator.wakeLock?.request('screen').catch(() => undefined);
}

export async function startRecording(onFixes: (fixes: Fix[]) => void): Promise<void> {
  await stopRecording();
  watch = navigator.geolocation.watchPosition(
    (position) => {
      const fix = fixOf(position);
      set(fix.at, fix, log).catch(() => showError('Storage is full. Keep this page open until you stop tracking.'));
      onFixes([fix]);
    },
    null,
    { enableHighAccuracy: true },
  );
  document.addEventListener('visibilitychange', keepAwake);
  void keepAwake();
}

export async function stopRecording(): Promise<void> {
  if (watch !== undefined) navigator.geolocation.clearWatch(watch);
  document.removeEventListener('visibilitychange', keepAwake);
  await wakeLock?.release();
}

export const recordedFixes = (): Promise<Fix[]> => values<Fix>(log);
export const eraseRecording = (): Promise<void> => clear(log);
