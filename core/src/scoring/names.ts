import { FORMER_PLAYER } from '../limits';
import type { RoundPlayer } from '../schemas/round';

const LONGEST_WHOLE_NAME = 10;

const firstName = (name: string): string => name.split(' ', 1)[0] ?? name;

/** A name for a one-line standing: a long one shrinks to its first word, unless another player shares that. */
export function shortName(player: Pick<RoundPlayer, 'id' | 'name'>, group: Pick<RoundPlayer, 'id' | 'name'>[]): string {
  if (player.name.length <= LONGEST_WHOLE_NAME || player.name === FORMER_PLAYER) return player.name;
  const first = firstName(player.name);
  return group.some((other) => other.id !== player.id && firstName(other.name) === first) ? player.name : first;
}
