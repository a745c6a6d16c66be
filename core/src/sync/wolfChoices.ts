import type { WolfChoice, WolfWrite } from '../schemas/score';
import { isLater, stampOf } from './stamps';

export function choiceKey({ sideGameId, hole }: { sideGameId: string; hole: number }): string {
  return `${sideGameId}/${hole}`;
}

export function choiceFrom(write: WolfWrite, wolfPlayerId: string): WolfChoice {
  const { sideGameId, hole, partnerId = null, lone } = write;
  return { sideGameId, hole, wolfPlayerId, partnerId, lone, stamp: stampOf(write) };
}

export function byChoice(choices: WolfChoice[]): Map<string, WolfChoice> {
  return new Map(choices.map((choice) => [choiceKey(choice), choice]));
}

/** The latest choice for each hole of each game. */
export function mergeChoices(choices: WolfChoice[], others: WolfChoice[]): WolfChoice[] {
  const merged = byChoice(choices);
  for (const other of others) {
    if (isLater(other.stamp, merged.get(choiceKey(other))?.stamp)) merged.set(choiceKey(other), other);
  }
  return [...merged.values()];
}
