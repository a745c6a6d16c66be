import type { PlayerResult } from '../schemas/results';
import type { Card, RoundPlayer } from '../schemas/round';
import { roundedQuotient, sum } from './arithmetic';
import { filledCells } from './cells';
import { holeNumbers, parOn, teeOf, type Layout } from './holes';
import { maxHoleScore, strokesByHole } from './strokes';

type ScoredCard = Layout & Pick<Card, 'scores'>;

export interface PlayedHole {
  hole: number;
  par: number;
  /** For a pick-up, the cap. */
  gross: number;
  cap: number;
  /** Null with no handicap or no stroke indexes. */
  received: number | null;
  pickedUp: boolean;
  putts: number | null;
}

/** The holes of the round that the player has filled, ascending. */
export function playedHoles(card: ScoredCard, player: RoundPlayer): PlayedHole[] {
  const tee = teeOf(card, player);
  const cells = filledCells(card, player.id);
  const received = strokesByHole(card, player);
  return holeNumbers(card).flatMap((hole) => {
    const cell = cells.get(hole);
    if (!cell) return [];
    const cap = maxHoleScore(tee, hole, received);
    const { pickedUp, putts, strokes } = cell;
    return {
      hole,
      par: parOn(tee, hole),
      gross: strokes ?? cap,
      cap,
      received: received.get(hole) ?? null,
      pickedUp,
      putts,
    };
  });
}

/** Without stroke indexes nobody knows where the strokes fall, so a part round takes its share of them. */
function strokesReceived(played: PlayedHole[], courseHandicap: number, holeCount: number): number {
  return played.some(({ received }) => received === null)
    ? roundedQuotient(courseHandicap * played.length, holeCount)
    : sum(played.map(({ received }) => received ?? 0));
}

function tallyByPar(played: PlayedHole[]): PlayerResult['byPar'] {
  const byPar: PlayerResult['byPar'] = {};
  for (const { par, gross, pickedUp } of played) {
    if (pickedUp) continue;
    const tally = (byPar[par] ??= { holes: 0, strokes: 0 });
    tally.holes += 1;
    tally.strokes += gross;
  }
  return byPar;
}

export function playerResult(card: ScoredCard, player: RoundPlayer): PlayerResult {
  const played = playedHoles(card, player);
  const holeCount = holeNumbers(card).length;
  const complete = played.length === holeCount;
  const par = sum(played.map((hole) => hole.par));
  const gross = played.length > 0 ? sum(played.map((hole) => hole.gross)) : null;
  const net =
    gross === null || player.courseHandicap === null
      ? null
      : gross - strokesReceived(played, player.courseHandicap, holeCount);
  const everyPutt = complete && played.every(({ putts }) => putts !== null);
  return {
    roundPlayerId: player.id,
    holesPlayed: played.length,
    gross,
    net,
    toPar: gross === null ? null : gross - par,
    netToPar: net === null ? null : net - par,
    adjustedGross: gross === null ? null : sum(played.map((hole) => Math.min(hole.gross, hole.cap))),
    complete,
    pickedUp: played.some((hole) => hole.pickedUp),
    putts: everyPutt ? sum(played.map(({ putts }) => putts ?? 0)) : null,
    byPar: tallyByPar(played),
  };
}
