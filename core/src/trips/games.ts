/** Fits a tee sheet's games, which are chosen once, to the players of each group. */
import { pairOff } from '../games/lineUp';
import { rulesOf } from '../games/registry';
import type { GameConfig, SideGame } from '../schemas/sideGame';
import type { CupTeam } from '../schemas/trip';
import type { SheetGame } from '../schemas/tripItinerary';

export interface GroupSeat {
  id: string;
  /** Null with no cup. */
  team: CupTeam | null;
}

type Sides = string[][];

const idsOf = (seats: GroupSeat[]): string[] => seats.map(({ id }) => id);

function everyoneAgainstEveryone(ids: string[]): Sides[] {
  return ids.flatMap((first, at) => ids.slice(at + 1).map((second) => [[first], [second]]));
}

/** The group's two sides: its cup teams where both are there, else the halves of a four. */
function opposingSides(seats: GroupSeat[]): [string[], string[]] | null {
  const [first = [], second = []] = [0, 1].map((cupTeam) => idsOf(seats.filter(({ team }) => team === cupTeam)));
  if (first.length > 0 && second.length > 0) return [first, second];
  return seats.length === 4 ? (pairOff(idsOf(seats)) as [string[], string[]]) : null;
}

/** Where the sides are uneven, the smaller one plays extra singles so that nobody is left without a match. */
function matchUps(seats: GroupSeat[], singles: boolean): Sides[] {
  const sides = opposingSides(seats);
  if (!sides) return everyoneAgainstEveryone(idsOf(seats));
  const [first, second] = sides;
  if (!singles && first.length === 2 && second.length === 2) return [sides];
  return Array.from({ length: Math.max(first.length, second.length) }, (_, at) => [
    [first[at % first.length]!],
    [second[at % second.length]!],
  ]);
}

function lineUps({ type, singles = false }: SheetGame, seats: GroupSeat[]): GameConfig[] {
  const ids = idsOf(seats);
  if (type === 'match' || type === 'nassau') return matchUps(seats, singles).map((teams) => ({ teams }));
  const { lineUp, problem } = rulesOf(type);
  const byTeam = idsOf([...seats].sort((a, b) => (a.team ?? 0) - (b.team ?? 0)));
  const sides = lineUp === 'teams' ? pairOff(byTeam) : ids.map((id) => [id]);
  if (problem(sides, 18)) return [];
  return [{ players: { playerIds: ids }, teams: { teams: sides }, order: { wolfOrder: ids } }[lineUp]];
}

/** The side games of one group. `idFor` makes a game's id from a key that stays the same while its players do. */
export function fitGames(games: SheetGame[], seats: GroupSeat[], idFor: (key: string) => string): SideGame[] {
  return games.flatMap((game, position) => {
    const { type, stake, singles, ...options } = game;
    const nth = games.slice(0, position).filter((earlier) => earlier.type === type).length;
    return lineUps(game, seats).map((lineUp, at) => ({
      id: idFor(`${type} ${nth} ${at}`),
      type,
      stake,
      config: { ...options, ...lineUp },
    }));
  });
}

/** The games that a group of this size cannot play, such as wolf in a three. */
export function gamesLeftOut(games: SheetGame[], groupSize: number): SheetGame[] {
  const seats = Array.from({ length: groupSize }, (_, at) => ({ id: `${at}`, team: null }));
  return games.filter((game) => lineUps(game, seats).length === 0);
}
