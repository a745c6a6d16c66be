import type { HoleScore, WolfChoice } from './score';

interface AboutRound {
  roundId: string;
  tripId: string | null;
}

/** What the server sends over `/realtime`. Anything missed is read again over REST. */
export type RealtimeEvent =
  | ({ type: 'score.updated'; scores: HoleScore[] } & AboutRound)
  | ({ type: 'wolf.updated'; wolfChoices: WolfChoice[] } & AboutRound)
  | ({ type: 'round.updated' | 'round.removed' } & AboutRound)
  | ({ type: 'round.locked'; courseName: string } & AboutRound)
  | { type: 'post.created' | 'post.deleted'; tripId: string; postId: string }
  | { type: 'trip.updated' | 'trip.removed'; tripId: string }
  | { type: 'trip.invited'; tripId: string; tripName: string }
  | { type: 'media.updated'; roundId: string | null; tripId: string | null }
  | { type: 'friendship.requested'; displayName: string }
  | { type: 'friendship.updated' };

export type EventOf<Type extends RealtimeEvent['type']> = RealtimeEvent & { type: Type };

export type ServerMessage = RealtimeEvent | { type: 'ready' } | { type: 'pong' };
export type ClientMessage = { type: 'auth'; token: string } | { type: 'ping' };

/** The close code for a socket whose session is missing, expired or revoked. */
export const UNAUTHORISED_CLOSE = 4401;
