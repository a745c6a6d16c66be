import { useDeferredValue } from 'react';

/** False in a component's first render, so that it can paint what is in view before it draws or fetches the rest. */
export function useFirstPaintDone(): boolean {
  return useDeferredValue(true, false);
}
