import type { EventOf, RealtimeEvent } from '@golf/core/schemas/events';
import type { Write, WriteOf } from './writes';

const eventListeners = new Set<(event: RealtimeEvent) => void>();
const sentListeners = new Set<(write: Write, reply: unknown) => void>();

/** Listens for some types of live event, until the result is called. */
export function onEvent<Type extends RealtimeEvent['type']>(
  types: Type[],
  listener: (event: EventOf<Type>) => void,
): () => void {
  const filtered = (event: RealtimeEvent): unknown =>
    types.includes(event.type as Type) && listener(event as EventOf<Type>);
  eventListeners.add(filtered);
  return () => eventListeners.delete(filtered);
}

/** Listens for the server taking a kind of queued write, just before it leaves the queue. */
export function onSent<Kind extends Write['kind']>(
  kind: Kind,
  listener: (write: WriteOf<Kind>, reply: unknown) => void,
): () => void {
  const filtered = (write: Write, reply: unknown): unknown =>
    write.kind === kind && listener(write as WriteOf<Kind>, reply);
  sentListeners.add(filtered);
  return () => sentListeners.delete(filtered);
}

export function announceEvent(event: RealtimeEvent): void {
  eventListeners.forEach((listener) => listener(event));
}

export function announceSent(write: Write, reply: unknown): void {
  sentListeners.forEach((listener) => listener(write, reply));
}
