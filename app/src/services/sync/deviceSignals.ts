import NetInfo from '@react-native-community/netinfo';
import { serverUrl } from '@/services/api/serverUrl';

/** Calls back when the phone gains or loses a network. It is a hint: only a request shows that the server is there. */
export function onNetworkChange(listener: (connected: boolean) => void): void {
  // Left alone, netinfo polls an address of Google's.
  NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, reachabilityShouldRun: () => false });
  let last: string | undefined;
  NetInfo.addEventListener(({ type, isConnected }) => {
    const network = `${type} ${isConnected}`;
    if (last !== undefined && network !== last) listener(isConnected !== false);
    last = network;
  });
}

/** Only a browser has other tabs that share its storage. */
export function onStorageChangedElsewhere(_listener: (key: string) => void): void {}
