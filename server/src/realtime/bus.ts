import type { RealtimeEvent } from '@golf/core/schemas/events';
import type { Config } from '../config';

/** An event for some users' sockets, or an order to close them. */
export type BusMessage = { userIds: string[]; event: RealtimeEvent } | { userIds: string[]; close: true };

interface BusListener {
  onMessage: (message: BusMessage) => void;
  /** Messages may have been missed, so every phone must catch up. */
  onGap: () => void;
  /** Another server is gone, perhaps between a commit and its event. Sockets here are sound, but should catch up. */
  onPeerLost?: () => void;
}

/** Carries messages to the other servers on the same database. */
interface Bus {
  send: (message: BusMessage) => void;
  close: () => Promise<void>;
}

export async function openBus({ DATABASE_URL }: Config, listener: BusListener): Promise<Bus> {
  if (DATABASE_URL) return (await import('../database/channel')).openChannel(DATABASE_URL, listener);
  // The embedded database has one server.
  return { send: () => undefined, close: async () => undefined };
}
