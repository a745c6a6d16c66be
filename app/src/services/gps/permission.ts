import {
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  type PermissionResponse,
} from 'expo-location';

export type LocationAccess = 'granted' | 'denied' | 'undetermined';

async function accessFrom(answer: Promise<PermissionResponse>): Promise<LocationAccess> {
  // It rejects in a browser that has no location to give.
  return answer.then(
    ({ status }) => status,
    () => 'denied',
  );
}

export const readLocationAccess = (): Promise<LocationAccess> => accessFrom(getForegroundPermissionsAsync());
export const askForLocation = (): Promise<LocationAccess> => accessFrom(requestForegroundPermissionsAsync());
