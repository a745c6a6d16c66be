export interface Ranked<Item> {
  item: Item;
  /** Null for a blank. */
  rank: number | null;
}

/** Lower is better. In a list, each number breaks a tie in those before it. Null is a blank. */
export type RankingKey = number | readonly number[] | null;

function compare(a: readonly number[], b: readonly number[]): number {
  return a.map((value, at) => value - (b[at] ?? 0)).find((difference) => difference !== 0) ?? 0;
}

/** Best first. Ties share a rank (1, 2, 2, 4) and keep their order; blanks come last, unranked. */
export function rankBy<Item>(items: readonly Item[], keyOf: (item: Item) => RankingKey): Ranked<Item>[] {
  const scored: { item: Item; key: readonly number[] }[] = [];
  const blanks: Ranked<Item>[] = [];
  for (const item of items) {
    const key = keyOf(item);
    if (key === null) blanks.push({ item, rank: null });
    else scored.push({ item, key: typeof key === 'number' ? [key] : key });
  }
  scored.sort((a, b) => compare(a.key, b.key));

  let rank = 1;
  const ranked = scored.map(({ item, key }, at) => {
    const above = scored[at - 1];
    if (above && compare(above.key, key) !== 0) rank = at + 1;
    return { item, rank };
  });
  return [...ranked, ...blanks];
}
