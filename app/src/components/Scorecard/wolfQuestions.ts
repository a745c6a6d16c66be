import type { GameStanding } from '@golf/core/games/types';
import { standingChoice, wolfTurn } from '@golf/core/games/wolf';
import { mayWriteFor } from '@golf/core/rounds/roles';
import type { Round } from '@golf/core/schemas/round';
import type { SideGame } from '@golf/core/schemas/sideGame';
import { shortName } from '@golf/core/scoring/names';

export interface WolfQuestion {
  sideGameId: string;
  hole: number;
  wolf: { id: string; name: string };
  mayChoose: boolean;
  /** The three partners, then lone. */
  options: { partnerId: string | null; name: string; chosen: boolean }[];
}

function questionOn(
  round: Round,
  game: SideGame,
  hole: number | null | undefined,
  userId: string,
): WolfQuestion | null {
  const turn = hole ? wolfTurn(round, game, hole) : null;
  const wolf = round.players.find(({ id }) => id === turn?.wolfId);
  if (!hole || !turn || !wolf) return null;
  const choice = standingChoice(round.wolfChoices, game, hole, turn);
  const partners = round.players
    .filter(({ id }) => turn.partnerIds.includes(id))
    .map((player) => ({
      partnerId: player.id,
      name: shortName(player, round.players),
      chosen: choice?.partnerId === player.id,
    }));
  return {
    sideGameId: game.id,
    hole,
    wolf: { id: wolf.id, name: shortName(wolf, round.players) },
    mayChoose: round.status !== 'locked' && mayWriteFor(round, wolf, userId),
    options: [...partners, { partnerId: null, name: 'Lone', chosen: choice?.lone ?? false }],
  };
}

/** One question for each wolf game: a choice that was skipped and holds the game up, or else the pad's hole. */
export function wolfQuestions(
  round: Round,
  standings: GameStanding[],
  padHole: number | undefined,
  userId: string,
): WolfQuestion[] {
  return round.sideGames.flatMap((game) => {
    if (game.type !== 'wolf') return [];
    const standing = standings.find(({ sideGameId }) => sideGameId === game.id);
    const next = standing?.stalled ? questionOn(round, game, standing.nextHole, userId) : null;
    const skipped = next?.mayChoose && !next.options.some(({ chosen }) => chosen) ? next : null;
    return skipped ?? questionOn(round, game, padHole, userId) ?? [];
  });
}
