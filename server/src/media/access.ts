import { sql, type SQL } from 'drizzle-orm';
import { roundVisibleTo, seatAllows, takesPartInRound, tripIdsOf } from '../access/conditions';
import { roundPlayers, rounds } from '../rounds/tables';
import { media } from './tables';

/**
 * The viewer, who may see the round, may see this media of it. A player who keeps their own name and scores from an
 * outsider keeps their photos from them too.
 */
export function sharedInRoundWith(viewerId: string): SQL<boolean> {
  return sql`(${takesPartInRound(viewerId)} or ${media.ownerId} = ${rounds.hostId} or exists (
    select from ${roundPlayers}
    where ${roundPlayers.roundId} = ${rounds.id} and ${roundPlayers.userId} = ${media.ownerId} and ${seatAllows(viewerId)}))`;
}

/** Media follows its round or trip, and is always its owner's to see. The query must left-join `rounds`. */
export function mediaVisibleTo(viewerId: string): SQL<boolean> {
  return sql`(${media.ownerId} = ${viewerId} or ${media.tripId} in ${tripIdsOf(viewerId)}
    or ${media.roundId} is not null and ${roundVisibleTo(viewerId)} and ${sharedInRoundWith(viewerId)})`;
}
