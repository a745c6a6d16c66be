import type { Card } from '../schemas/round';
import type { WolfChoice } from '../schemas/score';
import type { GameType, SideGame } from '../schemas/sideGame';

/** A round before anyone has scored. */
export type CardSetup = Omit<Card, 'scores' | 'wolfChoices'>;

/** Points by round-player id. A game's points sum to zero. */
export type Points = Record<string, number>;

/** A player as one game sees them. The lists run in playing order. */
export interface Entrant {
  id: string;
  name: string;
  /** Net in a net game. A pick-up is `PICKED_UP`, and a blank is undefined. */
  scores: (number | undefined)[];
  /** What a pick-up on that hole adds to a total. */
  pickUpScore: (position: number) => number;
  /** The position from which a withdrawn player is out. Infinity for everyone else. */
  outFrom: number;
}

/** All that a game's rules need. A position is a place in `order`. */
export interface Field {
  game: SideGame;
  order: number[];
  /** One entrant a side, in a game without teams. */
  sides: Entrant[][];
  /** How many holes, from the first played, have a score from everyone still in the game. */
  scored: number;
  wolfChoices: WolfChoice[];
}

export interface GameHole {
  hole: number;
  /** Empty for a tie. */
  winnerIds: string[];
  /** Why the hole went as it did: "Ana's net 3 beats 4". */
  reason: string;
  /** The game after this hole. */
  standing: string;
  /** What the winner took, where holes are played for skins. */
  pot?: { skins: number; points: number };
}

/** One of several bets inside a game, such as a Nassau's front nine. */
export interface Bet {
  name: string;
  standing: string;
}

/** What a game's rules work out. */
export interface Play {
  /** The short live standing: "Ana 2, 1 carried". */
  summary: string;
  /** What the next hole is worth. Null once the game is finished. */
  nextWorth: string | null;
  /** One line on the last decided hole. */
  verdict: string | null;
  /** Only what is decided pays. */
  points: Points;
  /** No later hole can change the result. */
  finished: boolean;
  /** The winning side of a finished game. Null until then, and for a tie. */
  winnerIds: string[] | null;
  /** The decided holes, in playing order. */
  holes: GameHole[];
  bets?: Bet[];
  /** A decision that the next hole needs beside its scores: "Ana's choice as wolf". */
  awaitedChoice?: string;
}

export interface GameStanding extends Omit<Play, 'awaitedChoice'> {
  sideGameId: string;
  type: GameType;
  /** "Skins", "Net skins", and "Skins 2" for a second of the same name. */
  title: string;
  /** Round-player ids. */
  sides: string[][];
  nextHole: number | null;
  /** "Waiting for Ben's score on hole 3", or why the game cannot be played. Null once it is finished. */
  waitingFor: string | null;
  /** Play has moved on while the game waits, so `waitingFor` is worth showing. */
  stalled: boolean;
}

export interface GameRules {
  title: string;
  explanation: string;
  /** How the game's players are given: `playerIds`, `teams` or `wolfOrder`. */
  lineUp: 'players' | 'teams' | 'order';
  /** The most players, or teams, that the game takes. */
  maxSides: number;
  /** The switches in its config, beside `useNet`. */
  options: { key: 'carryover' | 'presses'; label: string; explanation: string }[];
  /** Why these sides cannot play the game over so many holes. */
  problem: (sides: string[][], holeCount: number) => string | null;
  play: (field: Field) => Play;
}
