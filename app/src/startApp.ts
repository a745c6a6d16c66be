import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { keepListsDrawing } from '@/components/common/keepListsDrawing';
import { followAddress, forgetAddress } from '@/navigation/address';
import { forgetPlace, loadPlace } from '@/navigation/lastPlace';
import { loadLazyScreens } from '@/navigation/lazyScreen';
import { startNotifications } from '@/navigation/notifications';
import { restoreQueries } from '@/services/api/queryClient';
import { reportCrash, startCrashReports } from '@/services/crash/crashReports';
import { startUploads } from '@/services/photos/uploadQueue';
import { startSync } from '@/services/sync/connection';
import { watchForUpdates } from '@/services/updates/appUpdate';
import { useAppUpdate } from '@/stores/appUpdate';
import { onSignOut, restoreSession, useSession } from '@/stores/session';
import { resumeTracking, stopTrackingAtSignOut } from '@/stores/tracking';

/** Long enough for the first screen to be drawn and to ask for its data. */
const SETTLE_MS = 300;

export function startAtHome(): void {
  forgetAddress();
  forgetPlace();
}

function beginSession(): void {
  if (useSession.getState().user) resumeTracking().catch(reportCrash);
}

async function afterFirstScreen(): Promise<void> {
  await loadLazyScreens();
  // Last, so that the service worker finds both scripts in the browser's cache.
  await watchForUpdates((install) => useAppUpdate.setState({ install }));
}

async function start(): Promise<void> {
  void startCrashReports();
  keepListsDrawing();
  await restoreSession();
  await Promise.allSettled([
    restoreQueries(),
    startSync(),
    followAddress().then((afresh) => (afresh ? loadPlace() : undefined)),
  ]);
  onSignOut(startAtHome);
  stopTrackingAtSignOut();
  startNotifications();
  startUploads();
  beginSession();
  useSession.subscribe((session, before) => session.token !== before.token && beginSession());
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
  setTimeout(afterFirstScreen, SETTLE_MS);
}

let starting: Promise<void> | undefined;

/** Reads what the first screen needs from the device, and starts the services. None of it waits for the network. */
export function startApp(): Promise<void> {
  return (starting ??= start());
}
