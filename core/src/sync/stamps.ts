/** A write's place in time, as a string that sorts: by `updatedAt`, then by id to break a tie. */
export function stampOf(write: { id: string; updatedAt: string }): string {
  return `${new Date(write.updatedAt).toISOString()}/${write.id}`;
}

/** Whether `stamp` beats `other`. A missing stamp beats nothing. */
export function isLater(stamp: string | null | undefined, other: string | null | undefined): boolean {
  return (stamp ?? '') > (other ?? '');
}

/** `now`, or a millisecond after the latest of the stamps if that is later. */
export function instantAfter(now: number, stamps: (string | null | undefined)[]): string {
  const seen = stamps.map((stamp) => (stamp ? Date.parse(stamp.slice(0, stamp.indexOf('/'))) + 1 : 0));
  return new Date(Math.max(now, ...seen)).toISOString();
}

/**
 * Pulls the writes that are stamped in the future back to `now`, so that a fast clock cannot beat a later correction.
 * They keep their order, and stay after all that their cell has seen.
 */
export function pullBack<Write extends { id: string; updatedAt: string }>(
  writes: Write[],
  now: number,
  cellOf: (write: Write) => string,
  storedStamps: (cell: string) => (string | null | undefined)[],
): Write[] {
  const isAhead = (write: Write): boolean => Date.parse(write.updatedAt) > now;
  let ahead = writes.filter(isAhead).length;
  if (ahead === 0) return writes;

  const latest = new Map<string, string>();
  const pulled = new Map<Write, Write>();
  for (const write of [...writes].sort((a, b) => (stampOf(a) < stampOf(b) ? -1 : 1))) {
    const cell = cellOf(write);
    if (isAhead(write)) {
      ahead--;
      pulled.set(write, { ...write, updatedAt: instantAfter(now - ahead, [latest.get(cell), ...storedStamps(cell)]) });
    }
    latest.set(cell, stampOf(pulled.get(write) ?? write));
  }
  return writes.map((write) => pulled.get(write) ?? write);
}
