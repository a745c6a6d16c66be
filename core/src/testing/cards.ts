import type { TeeSet } from '../schemas/course';
import type { Card, RoundPlayer } from '../schemas/round';
import type { HoleScore, WolfChoice } from '../schemas/score';
import type { GameConfig, GameType, SideGame } from '../schemas/sideGame';
import { playingOrder } from '../scoring/holes';

/** A player's id is their name in lower case. */
export const NAMES = ['Ana', 'Ben', 'Cara', 'Dev', 'Eli', 'Fay', 'Gus', 'Hal', 'Ivy', 'Jon'];
export const IDS = NAMES.map((name) => name.toLowerCase());

/** Strokes, a pick-up or a blank. */
export type Mark = number | 'X' | null;

export const times = <Value>(count: number, value: Value): Value[] => Array<Value>(count).fill(value);

/** Par 4s that get easier hole by hole, rated at par with a standard slope. */
export function aTee(changes: Partial<TeeSet> = {}): TeeSet {
  const pars = changes.pars ?? times(18, 4);
  const rating = pars.reduce((total, par) => total + par, 0);
  const strokeIndex = pars.map((_, at) => at + 1);
  return { id: 'white', name: 'White', pars, rating, slope: 113, strokeIndex, yardages: null, ...changes };
}

export function aGame(type: GameType, config: GameConfig = {}, stake = 1): SideGame {
  return { id: type, type, stake, config };
}

export function aCell(roundPlayerId: string, hole: number, mark: Mark, putts: number | null = null): HoleScore {
  return {
    roundPlayerId,
    hole,
    strokes: mark === 'X' ? null : mark,
    pickedUp: mark === 'X',
    putts,
    updatedAt: '2027-05-01T09:00:00.000Z',
    updatedBy: null,
    strokesStamp: null,
    puttsStamp: null,
  };
}

/** With no partner, the wolf goes alone. */
export function aChoice(hole: number, wolfPlayerId: string, partnerId: string | null = null): WolfChoice {
  return { sideGameId: 'wolf', hole, wolfPlayerId, partnerId, lone: partnerId === null, stamp: '' };
}

/** One list of marks a player, in playing order. `seats` changes the players, by position. */
export function aCard(
  marks: Mark[][],
  { seats = [], ...changes }: Partial<Card> & { seats?: Partial<RoundPlayer>[] } = {},
): Card {
  const layout = { teeSetId: 'white', tees: [aTee()], holes: 'all' as const, startHole: 1, ...changes };
  const order = playingOrder(layout);
  const players = marks.map((_, at): RoundPlayer => ({
    id: IDS[at]!,
    seat: at + 1,
    userId: null,
    guestName: NAMES[at]!,
    name: NAMES[at]!,
    tripMemberId: null,
    teeSetId: layout.teeSetId,
    handicapIndex: null,
    courseHandicap: null,
    courseHandicapTyped: false,
    withdrawn: false,
    ...seats[at],
  }));
  const scores = marks.flatMap((row, at) => row.map((mark, position) => aCell(IDS[at]!, order[position]!, mark)));
  return { players, scores, sideGames: [], wolfChoices: [], ...layout };
}

export const handicaps = (...values: (number | null)[]): Partial<RoundPlayer>[] =>
  values.map((courseHandicap) => ({ courseHandicap }));

/** Two players' marks from who won each hole: A, B, or - for a half. */
export function marksFromWinners(winners: string): Mark[][] {
  return ['A', 'B'].map((side) => [...winners].map((winner) => (winner === side ? 3 : 4)));
}
