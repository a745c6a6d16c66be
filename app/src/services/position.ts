import type { Point } from '@golf/core/schemas/place';
import * as Location from 'expo-location';
import { askForLocation, readLocationAccess } from './gps/permission';

export type Position =
  | { status: 'found'; point: Point }
  /** `unasked` may still be asked; `denied` can only be changed in the settings; `unknown` is allowed, with no fix. */
  | { status: 'unasked' | 'denied' | 'unknown'; point: null };

const FIX_WAIT_MS = 10_000;
const FRESH_FOR_MS = 60_000;

/** Where the phone is. It shows the system's question only with `ask`. */
export async function readPosition({ ask }: { ask: boolean }): Promise<Position> {
  const access = await (ask ? askForLocation() : readLocationAccess());
  if (access !== 'granted') return { status: access === 'denied' ? 'denied' : 'unasked', point: null };
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    // A browser reads `maximumAge`, without which it may answer with yesterday's position.
    const options = { accuracy: Location.Accuracy.Balanced, maximumAge: FRESH_FOR_MS };
    const { coords } = await Promise.race([
      Location.getCurrentPositionAsync(options),
      new Promise<never>((_resolve, reject) => (timer = setTimeout(reject, FIX_WAIT_MS))),
    ]);
    return { status: 'found', point: { lat: coords.latitude, lng: coords.longitude } };
  } catch {
    return { status: 'unknown', point: null };
  } finally {
    clearTimeout(timer);
  }
}

/** A position to about 100 m, which is all that a search needs to tell the server. */
export function roughly(point: Point | null | undefined): Partial<Point> {
  return point ? { lat: Number(point.lat.toFixed(3)), lng: Number(point.lng.toFixed(3)) } : {};
}
