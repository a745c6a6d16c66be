/** What the grid draws, as plain data. Comparing it with the last one shows which few cells a tap changed. */
import type { Round, RoundPlayer } from '@golf/core/schemas/round';
import type { HoleBests, HoleScore } from '@golf/core/schemas/score';
import { sum } from '@golf/core/scoring/arithmetic';
import { formatToPar } from '@golf/core/scoring/format';
import { holeNumbers, parOn, parOver, teeOf } from '@golf/core/scoring/holes';
import { playedHoles, playerResult } from '@golf/core/scoring/playerResult';
import { strokesByHole } from '@golf/core/scoring/strokes';
import { shallow } from 'zustand/shallow';

export interface CellModel {
  roundPlayerId: string;
  text: string;
  /** The score as a screen reader says it. */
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
  total: string;
  toPar: string;
  leads: boolean;
}

export interface CardModel {
  holes: { hole: number; par: number; cells: CellModel[] }[];
  /** Out and In, on a round of eighteen. */
  nines: { name: string; lastHole: number; par: number; totals: string[] }[];
  par: number;
  totals: TotalModel[];
}

export interface CardView {
  userId: string;
  net: boolean;
  bests: HoleBests | undefined;
}

interface Column {
  cells: CellModel[];
  nines: string[];
  total: string;
  toPar: number | null;
}

const BLANK = '–';
const PICK_UP_MARK = '*';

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
    return {
      roundPlayerId: player.id,
      text: cell?.pickedUp ? 'X' : String(shown ?? (player.withdrawn ? '' : BLANK)),
      spoken: cell?.pickedUp ? 'picked up' : shown === null ? unplayed : `${net ? 'net ' : ''}${shown}`,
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
  return { cells, nines, toPar, total: total === null ? BLANK : `${total}${result.pickedUp ? PICK_UP_MARK : ''}` };
}

const lastColumns = new WeakMap<RoundPlayer, { madeFrom: unknown[]; column: Column }>();

/** A tap changes one player's column, so the others are not worked out again. */
function latestColumnOf(round: Round, player: RoundPlayer, view: CardView): Column {
  const scores = round.scores.filter((cell) => cell.roundPlayerId === player.id);
  const madeFrom = [round.tees, round.holes, view, ...scores];
  const last = lastColumns.get(player);
  if (last && shallow(last.madeFrom, madeFrom)) return last.column;
  const column = columnOf(round, player, scores, view);
  lastColumns.set(player, { madeFrom, column });
  return column;
}

export function cardModel(round: Round, view: CardView): CardModel {
  const tee = teeOf(round, round);
  const holes = holeNumbers(round);
  const columns = round.players.map((player) => latestColumnOf(round, player, view));
  const contenders = columns.map(({ toPar }, seat) => (round.players[seat]?.withdrawn ? null : toPar));
  const lowest = Math.min(...contenders.map((toPar) => toPar ?? Infinity));
  const allLevel = contenders.every((toPar) => toPar === lowest || toPar === null);

  return {
    holes: holes.map((hole, at) => ({ hole, par: parOn(tee, hole), cells: columns.map(({ cells }) => cells[at]!) })),
    nines: (holes.length === 18 ? ['Out', 'In'] : []).map((name, at) => ({
      name,
      lastHole: 9 * (at + 1),
      par: parOver(tee, holes.slice(9 * at, 9 * (at + 1))),
      totals: columns.map(({ nines }) => nines[at] ?? ''),
    })),
    par: parOver(tee, holes),
    totals: columns.map(({ total, toPar }, seat) => ({
      total,
      toPar: toPar === null ? '' : formatToPar(toPar),
      leads: !allLevel && contenders[seat] === lowest,
    })),
  };
}
