/** A phone build is updated by its store, so this never calls back. */
export async function watchForUpdates(_onReady: (install: () => void) => void): Promise<void> {}
