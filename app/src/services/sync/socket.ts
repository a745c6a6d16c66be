import type { ClientMessage, RealtimeEvent, ServerMessage } from '@golf/core/schemas/events';
import { afterDelay, createBackOff } from './backOff';

/** A socket that says nothing for this long is pinged, and one that then stays silent is dead. */
export const QUIET_MS = 10_000;
export const ANSWER_MS = 5000;

export interface SocketListener {
  /** Signed in. Whatever happened since the last socket must be fetched. */
  onReady: () => void;
  onEvent: (event: RealtimeEvent) => void;
  /** The socket closed, died or never opened. Another follows after a back-off. */
  onDown: () => void;
}

export interface LiveSocket {
  /** Connects at once, in place of any socket there is. */
  reconnect: () => void;
  close: () => void;
}

export function createSocket(url: string, token: string, listener: SocketListener): LiveSocket {
  const backOff = createBackOff(afterDelay);
  let socket: WebSocket | null = null;
  let watchdog: ReturnType<typeof setTimeout> | undefined;

  const send = (message: ClientMessage): void => socket?.send(JSON.stringify(message));

  function watch(delay: number, overdue: () => void): void {
    clearTimeout(watchdog);
    watchdog = setTimeout(overdue, delay);
  }

  // A dead connection can take minutes to report its close, so it is let go without waiting.
  function letGo(): void {
    clearTimeout(watchdog);
    if (socket) socket.onopen = socket.onmessage = socket.onclose = null;
    socket?.close();
    socket = null;
  }

  function fail(): void {
    letGo();
    backOff.later(connect);
    listener.onDown();
  }

  function connect(): void {
    letGo();
    socket = new WebSocket(url);
    watch(QUIET_MS, fail);
    socket.onopen = () => send({ type: 'auth', token });
    socket.onclose = fail;
    socket.onmessage = ({ data }) => {
      watch(QUIET_MS, () => {
        send({ type: 'ping' });
        watch(ANSWER_MS, fail);
      });
      const message = JSON.parse(String(data)) as ServerMessage;
      if (message.type === 'ready') {
        backOff.reset();
        listener.onReady();
      } else if (message.type !== 'pong') listener.onEvent(message);
    };
  }

  return {
    reconnect() {
      backOff.reset();
      connect();
    },
    close() {
      backOff.reset();
      letGo();
    },
  };
}
