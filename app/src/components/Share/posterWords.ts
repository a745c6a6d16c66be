import { counted, formatToPar, listed } from '@golf/core/scoring/format';
import { playerResult } from '@golf/core/scoring/playerResult';
import { rankBy } from '@golf/core/scoring/ranking';
import type { Round, RoundPlayer } from '@golf/core/schemas/round';
import { formatTotal } from '@/utils/boardText';
import type { Standing } from './PosterRow';

const MOST_NAMES = 3;

type RecapStanding = Standing & { player: RoundPlayer };

/** Against par. Only a full card has a place, and nobody has one alone. */
export function recapStandings(round: Round): RecapStanding[] {
  const results = round.players.map((player) => ({ player, ...playerResult(round, player) }));
  return rankBy(results, ({ complete, toPar }) => (complete ? toPar : null)).map(({ item, rank }) => {
    const { player, gross, net, toPar, pickedUp, complete, holesPlayed } = item;
    return {
      player,
      name: player.name,
      rank: results.length > 1 ? rank : undefined,
      toPar,
      total: gross === null ? undefined : formatTotal({ total: gross, pickedUp }),
      detail: complete ? (net === null ? undefined : `net ${net}`) : counted(holesPlayed, 'hole'),
    };
  });
}

/** "Ana wins on +4", or "Ana and Ben lead on −2" while there is more to play. */
export function headlineOf(standings: Pick<Standing, 'name' | 'rank' | 'toPar'>[], final: boolean): string | null {
  const leaders = standings.filter(({ rank }) => rank === 1);
  const toPar = leaders[0]?.toPar ?? null;
  if (toPar === null) return null;
  const names =
    leaders.length > MOST_NAMES ? counted(leaders.length, 'player') : listed(leaders.map(({ name }) => name));
  const [alone, together] = final ? ['wins', 'tie'] : ['leads', 'lead'];
  return `${names} ${leaders.length === 1 ? alone : together} on ${toPar === 0 ? 'level par' : formatToPar(toPar)}`;
}
