import type { EventOf } from '@golf/core/schemas/events';
import { onEvent } from '@/services/sync/events';
import { useSession } from '@/stores/session';
import { useSync } from '@/stores/sync';
import type { PushMessage } from './message';
import { askToNotify } from './notifier';

/** What a push vendor would stand behind. */
export interface Push {
  /** Asks the user where need be, and tells whether messages may be shown. */
  register(): Promise<boolean>;
  /** Listens until the result is called. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}

function messageFor(event: EventOf<'trip.invited' | 'friendship.requested' | 'round.locked'>): PushMessage | null {
  switch (event.type) {
    case 'trip.invited':
      return {
        title: 'You are invited on a trip',
        body: event.tripName,
        opens: { name: 'Trip', params: { tripId: event.tripId } },
      };
    case 'friendship.requested':
      return { title: 'New friend request', body: event.displayName, opens: { name: 'Friends' } };
    case 'round.locked': {
      // A trip's members hear of every group's lock, and the host knows already.
      const round = useSync.getState().rounds[event.roundId];
      if (!round?.myVisibility || round.hostId === useSession.getState().user?.id) return null;
      return {
        title: 'Your recap is ready',
        body: event.courseName,
        opens: { name: 'Recap', params: { roundId: event.roundId } },
      };
    }
  }
}

/** With no vendor, messages come from the live connection, and so only while the app is running. */
export const push: Push = {
  register: askToNotify,
  onMessage: (listener) =>
    onEvent(['trip.invited', 'friendship.requested', 'round.locked'], (event) => {
      const message = messageFor(event);
      if (message) listener(message);
    }),
};
