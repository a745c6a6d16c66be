import type { RealtimeEvent } from '@golf/core/schemas/events';
import type { Config } from '../config';

/** An event for some users' sockets, or an order to close them. */
export type BusMessage = { userIds: string[]; event: RealtimeEvent } | { userIds: string[]; close: true };

export interface BusListener {
  onMessage: (message: BusMessage) => void;
  /** Messages may have been missed, so every phone must catch up. */
  onGap: () => void;
}

/** Carries messages to the other servers on the same database. */
export interface Bus {
  send: (message: BusMessage) => void;
  close: () => Promise<void>;
}

export async function openBus(_config: Config, _listener: BusListener): Promise<Bus> {
  return { send: () => undefined, close: async () => undefined };
}
