import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { api, serverUrl } from '@/services/api/client';
import { queryClient } from '@/services/api/queryClient';
import { showError } from '@/services/toast';
import { useSession } from '@/stores/session';
import { useSync } from '@/stores/sync';
import { newId } from '@/utils/newId';
import { afterDelay } from './backOff';
import { onNetworkChange, onStorageChangedElsewhere } from './deviceSignals';
import { createEngine, type Engine } from './engine';
import { announceEvent, announceSent } from './events';
import { createSocket, type LiveSocket } from './socket';
import { outdateQueries } from './staleQueries';
import { EMPTY_SYNC_STATE } from './state';
import type { Write } from './writes';

interface Connection {
  token: string;
  engine: Engine;
  socket: LiveSocket;
  started: Promise<void>;
}

let current: Connection | null = null;
/** A failure has set the state to offline, and the socket's back-off tries again. */
const ignore = (): void => undefined;

function connect(userId: string, token: string): Connection {
  // The queue goes out under its owner's session, whoever has signed in since.
  const headers = { Authorization: `Bearer ${token}` };
  const engine = createEngine(
    {
      userId,
      store: useSync,
      storage: AsyncStorage,
      now: Date.now,
      schedule: afterDelay,
      newId,
      request: async (request) => (await api.request({ ...request, headers })).data,
    },
    (write, reply) => {
      announceSent(write, reply);
      outdateQueries(write.kind);
    },
  );
  const started = engine.start();
  const catchUp = (): void => void started.then(engine.catchUp).catch(ignore);
  let reconnected = false;
  const socket = createSocket(`${serverUrl.replace(/^http/, 'ws')}/realtime`, token, {
    onReady() {
      catchUp();
      // At the first connection, what is being fetched is fresh enough.
      void queryClient.invalidateQueries(undefined, { cancelRefetch: reconnected });
      reconnected = true;
    },
    onEvent(event) {
      started.then(() => engine.receive(event)).catch(ignore);
      announceEvent(event);
      outdateQueries(event.type);
    },
    // This finds out whether the phone is offline, and keeps the card moving on a network that blocks sockets.
    onDown: catchUp,
  });
  socket.reconnect();
  void started.then(engine.sender.send);
  return { token, engine, socket, started };
}

function followSession(): void {
  const { user, token } = useSession.getState();
  if (token === (current?.token ?? null)) return;
  current?.socket.close();
  current?.engine.stop();
  useSync.setState(EMPTY_SYNC_STATE, true);
  current = user && token ? connect(user.id, token) : null;
}

function wake(): void {
  current?.socket.reconnect();
  void current?.engine.sender.sendNow(!useSync.getState().online);
}

/** Syncs for whoever is signed in, from now on. Call it once. It resolves when their stored rounds can be shown. */
export async function startSync(): Promise<void> {
  onlineManager.setEventListener(() => undefined);
  useSync.subscribe((state, before) => {
    onlineManager.setOnline(state.online);
    if (state.unstoredIds.length > 0 && before.unstoredIds.length === 0) {
      showError('Storage is full. Keep the app open until your scores are sent.');
    }
  });
  onNetworkChange((connected) => {
    if (!connected) useSync.setState({ online: false });
    wake();
  });
  onStorageChangedElsewhere((key) => void current?.engine.storageChanged(key).catch(ignore));
  AppState.addEventListener('change', (state) => state === 'active' && wake());
  useSession.subscribe(followSession);
  followSession();
  await current?.started;
}

/** The signed-in user's engine. */
export function engine(): Engine {
  if (!current) throw new Error('Sign in again');
  return current.engine;
}

/** Stores a write and sends it when there is signal. `label` names it, in case the server refuses it. */
export function enqueue(write: Write, label: string): void {
  engine().enqueue(write, label);
}
