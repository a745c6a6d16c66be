import type { Card } from '../schemas/round';
import type { WolfChoice } from '../schemas/score';
import type { SideGame } from '../schemas/sideGame';
import { filledCells } from '../scoring/cells';
import { counted, formatSigned } from '../scoring/format';
import { playingOrder } from '../scoring/holes';
import { withBanter } from './banter';
import { contestHole, idsOf, nameOf, noPoints, outrightLeader, pay } from './contest';
import { lineUpOf } from './lineUp';
import type { CardSetup, Entrant, Field, GameHole, GameRules, Play, Points } from './types';
import { outFrom } from './withdrawal';

const PACK_SIZE = 4;

export interface WolfTurn {
  wolfId: string;
  /** Those whom the wolf may pick. */
  partnerIds: string[];
}

function turnAt(pack: string[], position: number): WolfTurn | null {
  const wolfId = pack.length === PACK_SIZE ? pack[position % PACK_SIZE] : undefined;
  return wolfId ? { wolfId, partnerIds: pack.filter((id) => id !== wolfId) } : null;
}

/** Whose turn a hole is by the rotation alone. Null for another game, or a hole that is not played. */
export function wolfRotation(card: CardSetup, game: SideGame, hole: number): WolfTurn | null {
  if (game.type !== 'wolf') return null;
  return turnAt(lineUpOf(game, card, 'order').flat(), playingOrder(card).indexOf(hole));
}

/** As `wolfRotation`, and also null once a withdrawal has ended the game. */
export function wolfTurn(card: Omit<Card, 'wolfChoices'>, game: SideGame, hole: number): WolfTurn | null {
  const turn = wolfRotation(card, game, hole);
  if (!turn) return null;
  const order = playingOrder(card);
  const ended = card.players
    .filter(({ id, withdrawn }) => withdrawn && (id === turn.wolfId || turn.partnerIds.includes(id)))
    .some((player) => outFrom(player, filledCells(card, player.id), order) <= order.indexOf(hole));
  return ended ? null : turn;
}

/** The choice that stands on a hole. One made under an earlier order or line-up does not. */
export function standingChoice(choices: WolfChoice[], game: SideGame, hole: number, turn: WolfTurn): WolfChoice | null {
  const choice = choices.find((made) => made.hole === hole && made.sideGameId === game.id);
  if (choice?.wolfPlayerId !== turn.wolfId) return null;
  return choice.lone || turn.partnerIds.some((id) => id === choice.partnerId) ? choice : null;
}

function tally(pack: Entrant[], points: Points): string {
  const table = pack.map(({ id, name }) => ({ name, total: points[id] ?? 0 })).sort((a, b) => b.total - a.total);
  if (table.every(({ total }) => total === 0)) return 'All level';
  return table.map(({ name, total }) => `${name} ${formatSigned(total)}`).join(', ');
}

function verdictOn(hole: number, wolves: Entrant[], winner: Entrant[] | null): string {
  if (!winner) return withBanter(`Hole ${hole} tied`, 'tied', hole);
  if (wolves.length > 1) return withBanter(`${nameOf(winner)} take hole ${hole}`, 'won', hole);
  return winner === wolves
    ? withBanter(`${nameOf(wolves)} wins ${hole} alone`, 'big', hole)
    : withBanter(`${nameOf(wolves)} went alone on ${hole} and lost`, 'backfired', hole);
}

function play(field: Field): Play {
  const { game, order, sides, scored, wolfChoices } = field;
  const pack = sides.flat();
  const lastPosition = Math.min(order.length, ...pack.map((entrant) => entrant.outFrom));
  const points = noPoints(sides);
  const holes: GameHole[] = [];
  let verdict: string | null = null;
  let next: Pick<Play, 'nextWorth' | 'awaitedChoice'> = { nextWorth: null };

  for (const [position, hole] of order.slice(0, lastPosition).entries()) {
    const turn = turnAt(idsOf(pack), position);
    const choice = turn && standingChoice(wolfChoices, game, hole, turn);
    const wolfName = nameOf(pack.filter(({ id }) => id === turn?.wolfId));
    if (!choice || position >= scored) {
      const worth = `${counted(game.stake, 'point')} each, or ${(PACK_SIZE - 1) * game.stake} alone`;
      next = { nextWorth: `${wolfName} is the wolf on ${hole}: ${worth}` };
      if (!choice) next.awaitedChoice = `${wolfName}'s choice as wolf`;
      break;
    }
    const partners = choice.lone ? [] : pack.filter(({ id }) => id === choice.partnerId);
    const wolves = [...pack.filter(({ id }) => id === choice.wolfPlayerId), ...partners];
    const rest = pack.filter((entrant) => !wolves.includes(entrant));
    const { winner, reason } = contestHole(field, [wolves, rest], position);
    if (winner) pay(points, winner, winner === wolves ? rest : wolves, game.stake);
    const call = choice.lone ? `${wolfName} went alone` : `${wolfName} picked ${nameOf(partners)}`;
    holes.push({ hole, winnerIds: idsOf(winner ?? []), reason: `${call}. ${reason}`, standing: tally(pack, points) });
    verdict = verdictOn(hole, wolves, winner);
  }

  const finished = holes.length === lastPosition;
  const winnerIds = finished ? outrightLeader(points) : null;
  return { ...next, summary: tally(pack, points), verdict, points, finished, winnerIds, holes };
}

export const wolf: GameRules = {
  title: 'Wolf',
  explanation: 'Take turns as the wolf, who picks a partner or plays alone for three times the stake.',
  lineUp: 'order',
  maxSides: PACK_SIZE,
  options: [],
  problem: (sides) => (sides.length === PACK_SIZE ? null : `Wolf needs ${PACK_SIZE} players`),
  play,
};
