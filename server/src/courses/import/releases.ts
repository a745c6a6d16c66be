import { isSameTee, mergeCards } from './cards';
import type { CourseRecord } from './record';

const latestRelease = ({ releases }: CourseRecord): string => releases.at(-1) ?? '';

/** Two readings of one row. The later release has the say, or else the later import, and the other fills its gaps. */
export function mergeRecords(stored: CourseRecord, incoming: CourseRecord): CourseRecord {
  const [first, second] = latestRelease(stored) > latestRelease(incoming) ? [stored, incoming] : [incoming, stored];
  const cards = second.cards.map((card) => {
    const newer = first.cards.find((other) => isSameTee(other, card));
    return newer ? mergeCards(newer, card) : card;
  });
  const holes = [first.holes, second.holes];
  return {
    ...first,
    town: first.town ?? second.town,
    region: first.region ?? second.region,
    lat: first.lat ?? second.lat,
    lng: first.lng ?? second.lng,
    holes: holes.includes(18) ? 18 : (first.holes ?? second.holes),
    cards: [...cards, ...first.cards.filter((card) => !second.cards.some((other) => isSameTee(other, card)))],
    releases: [...new Set([...first.releases, ...second.releases])].sort(),
  };
}

/**
 * Tells which rows their source has withdrawn: those that only replaced releases list. A release is replaced by a later
 * one that has most of its rows, so that importing a small extract withdraws nothing.
 */
export function withdrawalTest(records: CourseRecord[]): (record: CourseRecord) => boolean {
  const releases = [...new Set(records.flatMap((record) => record.releases))].sort();
  const countIn = (...wanted: string[]): number =>
    records.filter((record) => wanted.every((release) => record.releases.includes(release))).length;
  const replaced = new Set(
    releases.filter((release, at) =>
      releases.slice(at + 1).some((later) => countIn(release, later) > countIn(release) / 2),
    ),
  );
  return (record) => record.releases.length > 0 && record.releases.every((release) => replaced.has(release));
}
