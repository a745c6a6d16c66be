import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (listener: () => void): (() => void) => onlineManager.subscribe(listener);
const isOnline = (): boolean => onlineManager.isOnline();

/** Whether the server can be reached, as far as the app knows. */
export function useOnline(): boolean {
  return useSyncExternalStore(subscribe, isOnline);
}
