import type { Fix } from '@golf/core/activities/track';

/** A position as both expo-location and a browser give it. */
interface Position {
  coords: { latitude: number; longitude: number; accuracy: number | null };
  timestamp: number;
}

export function fixOf({ coords, timestamp }: Position): Fix {
  return { lat: coords.latitude, lng: coords.longitude, accuracy: coords.accuracy, at: timestamp };
}
