import type Mapbox from '@rnmapbox/maps';
import { NativeModules } from 'react-native';

type MapboxLibrary = typeof Mapbox;

const token = (): string | undefined => process.env.EXPO_PUBLIC_MAPBOX_TOKEN;

/** The library throws on import where its native half is missing, as in Expo Go. */
export function hasMapbox(): boolean {
  return Boolean(token() && NativeModules.RNMBXModule);
}

export async function loadMapbox(): Promise<MapboxLibrary> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- it must not run until hasMapbox() is true
  const mapbox: MapboxLibrary = require('@rnmapbox/maps').default;
  await mapbox.setAccessToken(token() ?? null);
  mapbox.setTelemetryEnabled(false);
  return mapbox;
}
