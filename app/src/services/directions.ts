import type { Point } from '@golf/core/schemas/place';
import { Linking, Platform } from 'react-native';
import { showError } from './toast';

function directionsUrl({ lat, lng }: Point): string {
  // Android lets the user pick among their maps apps. A browser gets the address that opens the app where there is one.
  if (Platform.OS === 'android') return `geo:${lat},${lng}?q=${lat},${lng}`;
  const apple = Platform.OS === 'ios' || /iPhone|iPad|Macintosh/.test(navigator.userAgent);
  return apple
    ? `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}&travelmode=driving`;
}

export function openDirections(destination: Point): void {
  Linking.openURL(directionsUrl(destination)).catch(() => showError('No maps app could be opened.'));
}

export function pointOf({ lat, lng }: { lat: number | null; lng: number | null }): Point | null {
  return lat === null || lng === null ? null : { lat, lng };
}
