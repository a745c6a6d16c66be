import type { CupTeam, TripMember } from '../schemas/trip';
import type { Cup, CupMatch } from '../schemas/tripResults';
import { sum } from '../scoring/arithmetic';
import type { TripRound } from './players';
import type { GameDigest } from './roundDigest';

const HALF = 0.5;
/** A match's summary without its leaders' names, which the cup shows beside it. */
const MARGIN = /(\d+&\d+|\d+ up|by concession)$/;

function pointsFor(leader: CupTeam | null): [number, number] {
  return leader === null ? [HALF, HALF] : [1 - leader, leader];
}

function stateOf(round: TripRound, game: GameDigest): CupMatch['state'] {
  if (game.finished) return 'decided';
  if (round.status === 'locked') return 'void';
  return game.holesDecided > 0 ? 'playing' : 'to_play';
}

/** The game as a cup match, if it is a match whose sides come from opposite teams. */
function cupMatch(round: TripRound, game: GameDigest): CupMatch[] {
  if (game.type !== 'match') return [];
  const sides = game.sides.map((side) => round.seats.filter(({ id }) => side.includes(id)));
  const [first, second] = [0, 1].map((team) =>
    sides.find((side) => side.length > 0 && side.every(({ player }) => player.team === team)),
  );
  if (!first || !second) return [];

  const state = stateOf(round, game);
  const ahead = game.finished ? game.winnerIds : game.lead === 0 ? null : game.sides[game.lead > 0 ? 0 : 1];
  const leader = ahead ? (ahead.includes(first[0]!.id) ? 0 : 1) : null;
  return [
    {
      roundId: round.id,
      sideGameId: game.sideGameId,
      day: round.date,
      names: [first.map(({ player }) => player.name), second.map(({ player }) => player.name)],
      state,
      leader,
      summary: MARGIN.exec(game.summary)?.[0] ?? game.summary,
      points: state === 'decided' ? pointsFor(leader) : [0, 0],
    },
  ];
}

/** `rounds` are those of the counted days. Matches still to be played are among the points on offer. */
export function cupStanding(teamNames: [string, string], rounds: TripRound[]): Cup {
  const matches = rounds.flatMap((round) => round.games.flatMap((game) => cupMatch(round, game)));
  const playing = matches.filter(({ state }) => state === 'playing');
  const totalPoints = matches.filter(({ state }) => state !== 'void').length;
  const remaining = totalPoints - matches.filter(({ state }) => state === 'decided').length;
  const pointsToWin = totalPoints / 2 + HALF;

  const standing = (team: CupTeam): Cup['teams'][number] => {
    const points = sum(matches.map((match) => match.points[team]));
    const needed = Math.max(0, pointsToWin - points);
    return {
      name: teamNames[team],
      points,
      projected: points + sum(playing.map(({ leader }) => pointsFor(leader)[team])),
      needed: needed > remaining ? null : needed,
    };
  };
  const teams: Cup['teams'] = [standing(0), standing(1)];
  const winner = ([0, 1] as const).find((team) => teams[team].needed === 0) ?? null;
  const outcome = winner !== null ? 'won' : totalPoints > 0 && remaining === 0 ? 'tied' : 'open';
  return { teams, totalPoints, pointsToWin, outcome, winner, matches };
}

/** Two teams picked in turn from the lowest handicap up: one, then two each. Those with no index go last. */
export function balanceTeams(members: Pick<TripMember, 'id' | 'handicapIndex'>[]): [string[], string[]] {
  const teams: [string[], string[]] = [[], []];
  [...members]
    .sort((a, b) => (a.handicapIndex ?? Number.MAX_VALUE) - (b.handicapIndex ?? Number.MAX_VALUE))
    .forEach(({ id }, pick) => teams[pick % 4 === 0 || pick % 4 === 3 ? 0 : 1].push(id));
  return teams;
}
