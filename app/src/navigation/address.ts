import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import { linking } from './linking';
import { navigationRef } from './navigationRef';
import type { StackParams } from './types';

/** The link that the navigator is to open when it mounts, which may be after a sign-in. */
let waiting: string | null = null;

/** The sign-in provider also returns by a link, which must not take the place of an invitation. */
function leadsToScreen(url: string | null): boolean {
  const prefix = linking.prefixes.find((candidate) => url?.startsWith(candidate));
  const path = prefix && url?.slice(prefix.length);
  return !!path && /^\/?\w/.test(path) && getStateFromPath(path, linking.config) !== undefined;
}

function hold(url: string | null): void {
  if (leadsToScreen(url) && !navigationRef.isReady()) waiting = url;
}

/** Starts following links, and tells whether the app was opened afresh with none. */
export async function followAddress(): Promise<boolean> {
  Linking.addEventListener('url', ({ url }) => hold(url));
  hold(await Linking.getInitialURL());
  return waiting === null;
}

/** Makes the navigator start at Home when it next mounts. */
export function forgetAddress(): void {
  waiting = null;
}

export const linkingOptions: LinkingOptions<StackParams> = {
  ...linking,
  getInitialURL() {
    const url = waiting;
    waiting = null;
    return url;
  },
};
