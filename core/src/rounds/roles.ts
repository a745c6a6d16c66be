import type { Round, RoundPlayer } from '../schemas/round';

type Hosts = Pick<Round, 'hostId' | 'formerHostIds'>;

/** The host and earlier hosts keep score for everyone. */
function keepsScore(round: Hosts, userId: string): boolean {
  return round.hostId === userId || round.formerHostIds.includes(userId);
}

/** Whether the user may write a seat's cells, and its choice as wolf. */
export function mayWriteFor(round: Hosts, seat: Pick<RoundPlayer, 'userId'>, userId: string): boolean {
  return seat.userId === userId || keepsScore(round, userId);
}

/** Whether the viewer plays in the round or is on its trip, and so may add photos and read a cell's history. */
export function takesPart({ myVisibility, tripId }: Pick<Round, 'myVisibility' | 'tripId'>): boolean {
  return myVisibility !== null || tripId !== null;
}

/** The hosts once the role has moved to `userId`. */
export function withHost(round: Hosts, userId: string): Hosts {
  const earlier = new Set([...round.formerHostIds, round.hostId]);
  earlier.delete(userId);
  return { hostId: userId, formerHostIds: [...earlier] };
}
