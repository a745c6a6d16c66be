/** What the grid draws, as plain data. Comparing it with the last one shows which few cells a tap changed. */
import type { Round, RoundPlayer } from '@golf/core/schemas/round';
import type { HoleBests, HoleScore } from '@golf/core/schemas/score';
import { sum } from '@golf/core/scoring/arithmetic';
import { formatToPar } from '@golf/core/scoring/format';
import { holeNumbers, parOn, teeOf } from '@golf/core/scoring/holes';
import { playedHoles, playerResult } from '@golf/core/scoring/playerResult';
import { strokesByHole } from '@golf/core/scoring/strokes';
import { replaceEqualDeep } from '@tanstack/react-query';
import type { SyncState } from '@/services/sync/state';
import { formatTotal } from '@/utils/boardText';

export interface CellModel {
  roundPlayerId: string;
  text: string;
  /** The player, hole and score, as a screen reader says them. */
  spoken: string;
  toPar: number;
  /** Handicap strokes received here, or given back where negative. */
  received: number;
  putts: number | null;
  best: number | null;
  /** Changes when someone else writes the cell. */
  othersStamp: string | null;
}

export interface TotalModel {
  playerName: string;
  total: string;
  toPar: string;
  leads: boolean;
}

export interface CardModel {
  /** Each hole's cells, seat by seat. */
  holes: Record<number, CellModel[]>;
  /** The Out and the In totals, seat by seat. */
  nines: string[][];
  totals: TotalModel[];
}

export type CardSelector = (state: SyncState) => CardModel;

export interface CardView {
  userId: string;
  net: boolean;
  bests: HoleBests | undefined;
}

interface Column {
  playerName: string;
  cells: CellModel[];
  nines: string[];
  total: string;
  toPar: number | null;
}

const BLANK = '–';

function columnOf(round: Round, player: RoundPlayer, scores: HoleScore[], { userId, net, bests }: CardView): Column {
  const card = { ...round, scores };
  const tee = teeOf(round, player);
  const strokes = strokesByHole(round, player);
  const played = playedHoles(card, player);
  const allowed = (hole: number): number => (net ? (strokes.get(hole) ?? 0) : 0);

  const cells = holeNumbers(round).map((hole): CellModel => {
    const cell = scores.find((score) => score.hole === hole);
    const shown = cell?.strokes ? cell.strokes - allowed(hole) : null;
    const unplayed = player.withdrawn ? 'withdrawn' : 'no score';
    const score = cell?.pickedUp ? 'picked up' : shown === null ? unplayed : `${net ? 'net ' : ''}${shown}`;
    return {
      roundPlayerId: player.id,
      text: cell?.pickedUp ? 'X' : String(shown ?? (player.withdrawn ? '' : BLANK)),
      spoken: `${player.name}, hole ${hole}, ${score}`,
      toPar: shown === null ? 0 : shown - parOn(tee, hole),
      received: strokes.get(hole) ?? 0,
      putts: cell?.putts ?? null,
      best: (player.userId === userId && bests?.[hole]) || null,
      othersStamp: cell && cell.updatedBy !== userId ? cell.strokesStamp : null,
    };
  });

  const nines = [played.filter(({ hole }) => hole <= 9), played.filter(({ hole }) => hole > 9)].map((nine) =>
    nine.length > 0 ? String(sum(nine.map(({ hole, gross }) => gross - allowed(hole)))) : '',
  );
  const result = playerResult(card, player);
  const [total, toPar] = net ? [result.net, result.netToPar] : [result.gross, result.toPar];
  return { playerName: player.name, cells, nines, toPar, total: formatTotal({ total, pickedUp: result.pickedUp }) };
}

const lastColumns = new WeakMap<RoundPlayer, { madeFrom: unknown[]; column: Column }>();

/** A tap changes one player's column, so the others are not worked out again. */
function latestColumnOf(round: Round, player: RoundPlayer, view: CardView): Column {
  const scores = round.scores.filter((cell) => cell.roundPlayerId === player.id);
  const madeFrom = [round.tees, round.holes, view, ...scores];
  const last = lastColumns.get(player);
  // zustand's `shallow` would build two maps for each player on every tap.
  if (last?.madeFrom.length === madeFrom.length && madeFrom.every((part, at) => part === last.madeFrom[at])) {
    return last.column;
  }
  const column = columnOf(round, player, scores, view);
  lastColumns.set(player, { madeFrom, column });
  return column;
}

function cardModel(round: Round, view: CardView): CardModel {
  const columns = round.players.map((player) => latestColumnOf(round, player, view));
  const contenders = columns.map(({ toPar }, seat) => (round.players[seat]?.withdrawn ? null : toPar));
  const lowest = Math.min(...contenders.map((toPar) => toPar ?? Infinity));
  const allLevel = contenders.every((toPar) => toPar === lowest || toPar === null);

  return {
    holes: Object.fromEntries(holeNumbers(round).map((hole, at) => [hole, columns.map(({ cells }) => cells[at]!)])),
    nines: [0, 1].map((at) => columns.map(({ nines }) => nines[at] ?? '')),
    totals: columns.map(({ playerName, total, toPar }, seat) => ({
      playerName,
      total,
      toPar: toPar === null ? '' : formatToPar(toPar),
      leads: !allLevel && contenders[seat] === lowest,
    })),
  };
}

/** Outlives a selector, so that a change of view, as when the user's bests arrive, redraws only the cells it changes. */
let lastModel: CardModel | undefined;

/** Works the model out once for each change to the round, however many rows ask, and keeps its unchanged parts. */
export function cardSelector(roundId: string, view: CardView): CardSelector {
  let drawn: Round | undefined;
  let model: CardModel = { holes: {}, nines: [], totals: [] };
  return ({ rounds }) => {
    const round = rounds[roundId];
    if (round && round !== drawn) model = lastModel = replaceEqualDeep(lastModel, cardModel(round, view));
    drawn = round;
    return model;
  };
}
