import type { Card } from '../schemas/round';
import { holeNumbers } from '../scoring/holes';
import { byCell, cellKey } from './cells';
import { byChoice, choiceKey } from './wolfChoices';

/** Equal for two cards exactly when their strokes and wolf choices are. A lock carries the one its host confirmed. */
export function cardFingerprint(card: Card): string {
  const holes = holeNumbers(card);
  const cells = byCell(card.scores);
  const choices = byChoice(card.wolfChoices);
  const seats = card.players.map(({ id }) =>
    holes.map((hole) => {
      const cell = cells.get(cellKey({ roundPlayerId: id, hole }));
      return cell?.pickedUp ? 'x' : (cell?.strokes?.toString(16) ?? '-');
    }),
  );
  const wolves = card.sideGames
    .filter((game) => game.type === 'wolf')
    .map(({ id }) =>
      holes.map((hole) => {
        const choice = choices.get(choiceKey({ sideGameId: id, hole }));
        const partner = card.players.findIndex((player) => player.id === choice?.partnerId);
        return choice?.lone ? 'l' : partner < 0 ? '-' : String(partner);
      }),
    );
  return [...seats, ...wolves].map((row) => row.join('')).join(' ');
}
