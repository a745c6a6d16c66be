/**
 * Merges paged lists that each run newest first. It stops at the last day loaded by a list that has more pages,
 * since that list's next page may belong above what the others hold from before then.
 */
export function mergeByDay<Item extends { day: string }>(lists: { items: Item[]; hasMore: boolean }[]): Item[] {
  const frontiers = lists.flatMap(({ items, hasMore }) => (hasMore ? (items.at(-1)?.day ?? []) : []));
  return lists
    .flatMap(({ items }) => items)
    .filter(({ day }) => frontiers.every((frontier) => day >= frontier))
    .sort((a, b) => Number(a.day < b.day) - Number(a.day > b.day));
}
