import { UNAUTHORISED_CLOSE, type RealtimeEvent } from '@golf/core/schemas/events';
import type { WebSocket } from 'ws';
import type { Config } from '../config';
import { openBus, type BusMessage } from './bus';

/** A client this far behind is dropped. It reconnects and catches up over REST. */
const MAX_BUFFERED_BYTES = 1024 * 1024;
const SERVICE_RESTART_CLOSE = 1012;

export interface Hub {
  /** Sends an event to those users' sockets, on every server. Call it after the transaction commits. */
  publish: (userIds: string[], event: RealtimeEvent) => void;
  /** Closes the user's sockets, on every server. Those whose session still stands reconnect. */
  disconnect: (userId: string) => void;
  /** This server's signed-in sockets, by user. */
  sockets: Map<string, Set<WebSocket>>;
  close: () => Promise<void>;
}

export async function openHub(config: Config): Promise<Hub> {
  const sockets = new Map<string, Set<WebSocket>>();

  const everySocket = (): WebSocket[] => [...sockets.values()].flatMap((own) => [...own]);

  function deliver(message: BusMessage): void {
    const text = 'event' in message ? JSON.stringify(message.event) : null;
    for (const userId of new Set(message.userIds)) {
      for (const socket of sockets.get(userId) ?? []) {
        if (text === null) socket.close(UNAUTHORISED_CLOSE);
        else if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
        else socket.send(text);
      }
    }
  }

  const bus = await openBus(config, {
    onMessage: deliver,
    onGap: () => everySocket().forEach((socket) => socket.close(SERVICE_RESTART_CLOSE)),
    // A phone catches up at every `ready`.
    onPeerLost: () => everySocket().forEach((socket) => socket.send(JSON.stringify({ type: 'ready' }))),
  });

  function broadcast(message: BusMessage): void {
    deliver(message);
    bus.send(message);
  }

  return {
    publish: (userIds, event) => broadcast({ userIds, event }),
    disconnect: (userId) => broadcast({ userIds: [userId], close: true }),
    sockets,
    close: bus.close,
  };
}
