/** Finds the records that speak of one course. The result does not depend on the order in which they were imported. */
import { standardWords, tellingWords } from '@golf/core/courses/search';
import { kilometresBetween, pointOf } from '@golf/core/places/distance';
import { SOURCES, type CourseRecord } from './record';

/** A course is about this wide, so two sources' points for it can be this far apart. */
const SAME_NAME_KM = 3;
/** "Ridgewood Golf Club" and "Ridgewood Country Club" can be neighbours, so names that only look alike must be closer. */
const LIKE_NAME_KM = 0.5;

export type Group = [CourseRecord, ...CourseRecord[]];

const plain = (text: string | null): string => standardWords(text ?? '').join(' ');

function kilometresApart(a: CourseRecord, b: CourseRecord): number {
  const [from, to] = [pointOf(a), pointOf(b)];
  return from && to ? kilometresBetween(from, to) : Infinity;
}

function byTrust(a: CourseRecord, b: CourseRecord): number {
  const [releaseA = '', releaseB = ''] = [a.releases.at(-1), b.releases.at(-1)];
  return (
    SOURCES.indexOf(a.source) - SOURCES.indexOf(b.source) ||
    releaseB.localeCompare(releaseA) ||
    (a.key < b.key ? -1 : 1)
  );
}

function addTo<Key, Value>(map: Map<Key, Value[]>, key: Key, value: Value): void {
  if (map.has(key)) map.get(key)!.push(value);
  else map.set(key, [value]);
}

/** The open sources have exact positions. Word order counts, since "Red Blue" and "Blue Red" are different rounds. */
function groupByNameAndPosition(records: CourseRecord[]): Group[] {
  const alike = new Map<string, Group[]>();
  for (const record of records) {
    const key = tellingWords(record.name).join(' ');
    const isSame = (other: CourseRecord): boolean => {
      const apart = kilometresApart(record, other);
      return apart <= LIKE_NAME_KM || (apart <= SAME_NAME_KM && plain(record.name) === plain(other.name));
    };
    const group = alike.get(key)?.find((members) => members.some(isSame));
    if (group) group.push(record);
    else addTo(alike, key, [record]);
  }
  return [...alike.values()].flat();
}

/** The same words in any order, apart from the town's: "St Andrews Old Course" is St Andrews' "Old Course". */
function namesMatch(a: CourseRecord, b: CourseRecord): boolean {
  const [wordsA, wordsB] = [tellingWords(a.name), tellingWords(b.name)];
  const townWords = standardWords(`${a.town ?? ''} ${b.town ?? ''}`);
  const covers = (words: string[], others: string[]): boolean =>
    words.every((word) => others.includes(word) || townWords.includes(word));
  return covers(wordsA, wordsB) && covers(wordsB, wordsA);
}

/** For the starter list and tee files, whose positions are rough or missing. With no position, it must be the only match. */
function matchFor(record: CourseRecord, candidates: Group[]): Group | undefined {
  const named = candidates.filter((group) => group.some((other) => namesMatch(record, other)));
  const apart = (group: Group): number => Math.min(...group.map((other) => kilometresApart(record, other)));
  const inTown = (group: Group): boolean =>
    group.some(
      (other) => other.country === record.country && (!record.town || plain(other.town) === plain(record.town)),
    );
  const sameName = (group: Group): boolean => group.some((other) => plain(other.name) === plain(record.name));
  const sameOrder = (group: Group): boolean =>
    group.some((other) => tellingWords(other.name).join() === tellingWords(record.name).join());

  const near = named.filter((group) => (apart(group) === Infinity ? inTown(group) : apart(group) <= SAME_NAME_KM));
  const best = [near.filter(sameName), near.filter(sameOrder), near].find((groups) => groups.length > 0) ?? [];
  if (pointOf(record)) return best.sort((a, b) => apart(a) - apart(b))[0];
  return best.length === 1 ? best[0] : undefined;
}

/** Each group has its most trusted record first. */
export function groupDuplicates(records: CourseRecord[]): Group[] {
  const isRough = ({ source }: CourseRecord): boolean => source === 'starter' || source === 'file';
  const sorted = records.toSorted(byTrust);
  const groups = groupByNameAndPosition(sorted.filter((record) => !isRough(record)));

  const byWord = new Map<string, Group[]>();
  const index = (group: Group, { name }: CourseRecord): void =>
    tellingWords(name).forEach((word) => addTo(byWord, word, group));
  groups.forEach((group) => index(group, group[0]));

  for (const record of sorted.filter(isRough)) {
    const candidates = [...new Set(tellingWords(record.name).flatMap((word) => byWord.get(word) ?? []))].filter(
      (group) => !(record.source === 'starter' && group.some(({ source }) => source === 'starter')),
    );
    const match = matchFor(record, candidates);
    const group: Group = match ?? [record];
    if (match) match.push(record);
    else groups.push(group);
    index(group, record);
  }
  return groups.map((group) => group.sort(byTrust));
}
