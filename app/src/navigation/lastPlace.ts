import AsyncStorage from '@react-native-async-storage/async-storage';
import type { InitialState, NavigationState } from '@react-navigation/native';
import { useSession } from '@/stores/session';

const KEY = 'lastPlace';
const KEPT_MS = 12 * 60 * 60 * 1000;
/** Where people stay for hours. A form is not reopened, since what was typed in it is gone. */
const LASTING_SCREENS = ['Scorecard', 'Trip', 'TrackActivity'];

interface Place {
  userId: string | undefined;
  at: number;
  routes: InitialState['routes'];
}

let reopened: Place | null = null;

export function rememberPlace(state: NavigationState | undefined): void {
  reopened = null;
  const routes = (state?.routes ?? [])
    .filter(({ name }) => LASTING_SCREENS.includes(name))
    .map(({ name, params }) => ({ name, params: { ...params, lock: undefined } }));
  const place: Place = { userId: useSession.getState().user?.id, at: Date.now(), routes };
  // Losing the place costs one tap, so a full disk is left for the queue to report.
  AsyncStorage.setItem(KEY, JSON.stringify(place)).catch(() => undefined);
}

export async function loadPlace(): Promise<void> {
  reopened = JSON.parse((await AsyncStorage.getItem(KEY)) ?? 'null');
}

export const forgetPlace = (): void => rememberPlace(undefined);

/** The screens that this user had open earlier today, over the tabs. */
export function placeToReopen(): InitialState | undefined {
  if (!reopened?.routes.length || reopened.userId !== useSession.getState().user?.id) return undefined;
  return Date.now() - reopened.at < KEPT_MS ? { routes: [{ name: 'Tabs' }, ...reopened.routes] } : undefined;
}
