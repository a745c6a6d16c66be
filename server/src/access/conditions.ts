/**
 * Who sees what, as SQL conditions for a WHERE clause or a joined select. Each denies by default.
 * One that speaks of "the round", "the seat" and so on reads that table, which the query must select from.
 */
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { courses, GOLFER_SOURCE, teeSets } from '../courses/tables';
import { roundPlayers, rounds } from '../rounds/tables';
import { trips } from '../trips/tables';

/** An id, or a column or placeholder that holds one. */
type Id = string | SQLWrapper;

/** A subquery of the user's accepted friends. */
export function friendIdsOf(userId: Id): SQL {
  return sql`(select f.addressee_id from friendships f where f.requester_id = ${userId} and f.status = 'accepted'
    union all select f.requester_id from friendships f where f.addressee_id = ${userId} and f.status = 'accepted')`;
}

/** A subquery of those who block the user or whom the user blocks. */
export function blockedIdsOf(userId: Id): SQL {
  return sql`(select b.blocked_id from blocks b where b.blocker_id = ${userId}
    union all select b.blocker_id from blocks b where b.blocked_id = ${userId})`;
}

/** A subquery of the trips that the user has joined. */
export function tripIdsOf(userId: Id): SQL {
  return sql`(select m.trip_id from trip_members m where m.user_id = ${userId} and m.status = 'joined')`;
}

/** A subquery of the rounds that the user plays in or hosts. */
export function roundIdsOf(userId: Id): SQL {
  return sql`(select p.round_id from round_players p where p.user_id = ${userId}
    union select r.id from rounds r where r.host_id = ${userId})`;
}

/** Whether an owner's visibility setting lets the viewer in. */
export function visibilityAllows(visibility: SQLWrapper, ownerId: Id, viewerId: Id): SQL<boolean> {
  return sql`(${ownerId} = ${viewerId}
    or ${visibility} = 'friends' and ${ownerId} in ${friendIdsOf(viewerId)}
    or ${visibility} = 'public' and ${ownerId} not in ${blockedIdsOf(viewerId)})`;
}

/** The user hosts or hosted the round, plays in it, or is on its trip. Such a user sees all of it. */
export function takesPartInRound(userId: Id): SQL<boolean> {
  return sql`(${rounds.hostId} = ${userId} or ${userId} = any(${rounds.formerHostIds})
    or exists (select from round_players p where p.round_id = ${rounds.id} and p.user_id = ${userId})
    or ${rounds.tripId} is not null and ${rounds.tripId} in ${tripIdsOf(userId)})`;
}

/** The viewer takes part in the round, or its visibility lets them in. */
export function roundVisibleTo(viewerId: Id): SQL<boolean> {
  return sql`(${takesPartInRound(viewerId)}
    or ${rounds.status} <> 'draft' and ${visibilityAllows(rounds.visibility, rounds.hostId, viewerId)})`;
}

/** The seat's own setting lets the viewer in. A guest's is public, unless an account left the seat behind. */
export function seatAllows(viewerId: Id): SQL<boolean> {
  return sql`coalesce(${visibilityAllows(roundPlayers.visibility, roundPlayers.userId, viewerId)},
    ${roundPlayers.userId} is null and ${roundPlayers.visibility} = 'public')`;
}

/** The seat is the viewer's own, or both its setting and its round's let them in. The friends leaderboard's test. */
export function seatSharedWith(viewerId: Id): SQL<boolean> {
  return sql`(${roundPlayers.userId} is not distinct from ${viewerId}
    or ${visibilityAllows(rounds.visibility, rounds.hostId, viewerId)} and ${seatAllows(viewerId)})`;
}

/** The viewer may see the seat's name and scores. */
export function seatVisibleTo(viewerId: Id): SQL<boolean> {
  return sql`(${takesPartInRound(viewerId)} or ${rounds.status} <> 'draft' and ${seatSharedWith(viewerId)})`;
}

/** The viewer has joined the trip, or its visibility shows them its name, place and results. */
export function tripVisibleTo(viewerId: Id): SQL<boolean> {
  return sql`(${trips.id} in ${tripIdsOf(viewerId)}
    or ${visibilityAllows(trips.visibility, trips.organiserId, viewerId)})`;
}

/** The account is the viewer's own, a friend's, or that of someone on one of their trips. */
function isCompanion(ownerId: SQLWrapper, viewerId: Id): SQL {
  return sql`(${ownerId} = ${viewerId} or ${ownerId} in ${friendIdsOf(viewerId)}
    or ${ownerId} in (select c.user_id from trip_members c where c.status = 'joined' and c.trip_id in ${tripIdsOf(viewerId)}))`;
}

/** The host may put that account in a round. */
export function maySeat(userId: SQLWrapper, hostId: Id): SQL<boolean> {
  return sql`coalesce(${isCompanion(userId, hostId)}, false)`;
}

/** The course is in the catalogue, a companion added it, or the viewer has played it. */
export function courseVisibleTo(viewerId: Id): SQL<boolean> {
  return sql`(${courses.source} <> ${GOLFER_SOURCE} or ${isCompanion(courses.ownerId, viewerId)}
    or exists (select from rounds hosted where hosted.course_id = ${courses.id} and hosted.host_id = ${viewerId})
    or exists (select from round_players p join rounds played on played.id = p.round_id
      where played.course_id = ${courses.id} and p.user_id = ${viewerId}))`;
}

/** The tee is in the catalogue, a companion added it, or the viewer has played from it. */
export function teeVisibleTo(viewerId: Id): SQL<boolean> {
  return sql`(${teeSets.source} <> ${GOLFER_SOURCE} or ${isCompanion(teeSets.ownerId, viewerId)}
    or ${teeSets.id} in (select p.tee_set_id from round_players p where p.user_id = ${viewerId}))`;
}
