import { Workbox } from 'workbox-window';

/**
 * Installs the service worker. A new version downloads beside the running one and waits, either for `install` or for
 * the app to be closed, so a page never reloads under someone's thumb.
 */
export async function watchForUpdates(onReady: (install: () => void) => void): Promise<void> {
  // A browser offers service workers only over HTTPS and on this machine.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const worker = new Workbox('/sw.js');
  const reload = (): void => location.reload();

  worker.addEventListener('waiting', ({ sw }) =>
    onReady(() => {
      // Another tab may have installed it already.
      if (sw?.state === 'activated') return reload();
      navigator.serviceWorker.addEventListener('controllerchange', reload);
      worker.messageSkipWaiting();
    }),
  );

  // With no signal both of these fail, and the installed version carries on.
  await worker.register().catch(() => undefined);
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) worker.update().catch(() => undefined);
  });
}
