export function onNetworkChange(listener: (connected: boolean) => void): void {
  addEventListener('online', () => listener(true));
  addEventListener('offline', () => listener(false));
}

export function onStorageChangedElsewhere(listener: (key: string) => void): void {
  addEventListener('storage', ({ key }) => key && listener(key));
}
