import type { TeeSheet, TeeSheetInput } from '../schemas/tripItinerary';
import { slotTime } from './localTime';

/** The member ids of each group in one round. */
export type Groups = string[][];

/** Threes and fours wherever the number allows. The smaller groups go out first, as they play faster. */
export function groupSizes(players: number): number[] {
  const count = Math.ceil(players / 4);
  return Array.from({ length: count }, (_, at) => Math.floor((players + at) / count));
}

/** Either member may be sitting out, and then the other takes their turn at that. */
export function swapMembers(groups: Groups, first: string, second: string): Groups {
  return groups.map((group) => group.map((id) => (id === first ? second : id === second ? first : id)));
}

export function sitOut(groups: Groups, memberId: string): Groups {
  return groups.map((group) => group.filter((id) => id !== memberId));
}

/** Moves a member to the group at `position`. One past the last makes a new group. */
export function addToGroup(groups: Groups, memberId: string, position: number): Groups {
  const others = sitOut(groups, memberId);
  others[position] = [...(others[position] ?? []), memberId];
  return others;
}

export interface RepeatedPair {
  memberIds: [string, string];
  times: number;
}

/** The pairs who share a group more than once, the most frequent first. */
export function repeatedPairs(rounds: Groups[]): RepeatedPair[] {
  const pairs = new Map<string, RepeatedPair>();
  for (const group of rounds.flat()) {
    for (const first of group) {
      for (const second of group.filter((id) => id > first)) {
        const key = `${first} ${second}`;
        pairs.set(key, { memberIds: [first, second], times: (pairs.get(key)?.times ?? 0) + 1 });
      }
    }
  }
  return [...pairs.values()].filter(({ times }) => times > 1).sort((a, b) => b.times - a.times);
}

/** A saved tee sheet as the body that would save it again. Only a group that is off its slot keeps its own time. */
export function sheetInput({ id, courseName, groups, ...sheet }: TeeSheet): TeeSheetInput {
  return {
    ...sheet,
    groups: groups.map(({ id, memberIds, time }, at) =>
      time === slotTime(sheet.firstTime, sheet.intervalMinutes, at) ? { id, memberIds } : { id, memberIds, time },
    ),
  };
}

/** The body that gives a tee sheet these groups, each in the slot that it has now. */
export function withGroups(sheet: TeeSheet, groups: Groups, newId: () => string): TeeSheetInput {
  const input = sheetInput(sheet);
  return { ...input, groups: groups.map((memberIds, at) => ({ ...(input.groups[at] ?? { id: newId() }), memberIds })) };
}
