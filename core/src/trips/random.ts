/** A number from 0 up to but not including 1. */
export type Random = () => number;

/** A counter stirred by MurmurHash3's finaliser. It is for repeatable searches, not for secrets. */
export function seededRandom(seed: number): Random {
  const counter = Int32Array.of(seed);
  return () => {
    let bits = (counter[0] = (counter[0]! + 0x9e3779b9) | 0);
    bits = Math.imul(bits ^ (bits >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return ((bits ^ (bits >>> 16)) >>> 2) / 2 ** 30;
  };
}

export function shuffled<Item>(items: Item[], random: Random): Item[] {
  return items
    .map((item) => ({ item, draw: random() }))
    .sort((a, b) => a.draw - b.draw)
    .map(({ item }) => item);
}
