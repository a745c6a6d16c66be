import type { PairingRequest, Pairings } from '@golf/core/schemas/tripItinerary';
import { tripBoard } from '@golf/core/trips/boards';
import { proposeGroups, type PairingProblem } from '@golf/core/trips/pairings';
import { setImmediate as nextTurn } from 'node:timers/promises';
import pLimit from 'p-limit';
import type { Db } from '../database/database';
import type { TripRow } from './editing';
import { stopsOf } from './itinerary';
import { memberResults } from './results';
import { hasJoined, readMembers, type Member } from './roster';

/** However many organisers ask at once, a score waits behind at most this many slices. */
const searchSlot = pLimit(2);

async function searchInSlices(problem: PairingProblem): Promise<string[][][]> {
  const search = proposeGroups(problem);
  for (;;) {
    const step = search.next();
    if (step.done) return step.value;
    await nextTurn();
  }
}

/** The leader first. With no metric asked for, the net board decides once everyone who has played is on it. */
async function byStandings(db: Db, trip: TripRow, members: Member[], metric?: 'gross' | 'net'): Promise<Member[]> {
  const results = await memberResults(db, trip, members);
  const allNet = tripBoard(results, 'net').every(({ rank, holesPlayed }) => rank !== null || holesPlayed === 0);
  const board = tripBoard(results, metric ?? (allNet ? 'net' : 'gross'));
  return board.flatMap((row) => members.find(({ id }) => id === row.id) ?? []);
}

export async function proposePairings(db: Db, trip: TripRow, request: PairingRequest): Promise<Pairings> {
  const { method, metric, seed, afterSheetIds } = request;
  const members = await readMembers(db, trip.id);
  const ordered = method === 'standings' ? await byStandings(db, trip, members, metric) : members;
  const stops = afterSheetIds.length > 0 ? await stopsOf(db, trip.id) : [];
  const problem = {
    method,
    seed,
    players: ordered.filter(hasJoined).map((member) => ({ ...member, team: trip.cupTeamNames && member.team })),
    sitOut: Array.from({ length: request.rounds }, (_, round) => request.sitOut[round] ?? []),
    history: stops
      .filter(({ teeSheetId }) => teeSheetId && afterSheetIds.includes(teeSheetId))
      .map(({ seats }) => seats.flatMap(({ memberId }) => memberId ?? [])),
  };
  return { rounds: await searchSlot(() => searchInSlices(problem)) };
}
