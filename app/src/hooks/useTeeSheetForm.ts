import type { Trip } from '@golf/core/schemas/trip';
import { teeSheetInput, type TeeSheet, type TeeSheetInput } from '@golf/core/schemas/tripItinerary';
import { groupSizes, sheetInput } from '@golf/core/trips/groups';
import { dayAfter } from '@golf/core/trips/localTime';
import { useState } from 'react';
import { proposeGroups, saveTeeSheet } from '@/services/api/tripChanges';
import { engine } from '@/services/sync/connection';
import { newId } from '@/utils/newId';
import { groupsOf, openingDay, playersOf } from '@/utils/tripPlan';
import { useForm, type Form } from './useForm';

/** A new round follows the last: the next day, with the same times and games. */
function nextRound(trip: Trip, day: string | undefined): TeeSheetInput {
  const last = trip.teeSheets.at(-1);
  const following = last ? dayAfter(last.day, last.day < trip.endDate ? 1 : 0) : openingDay(trip);
  return {
    day: day ?? following,
    courseId: '',
    teeSetId: '',
    memberTees: {},
    holes: 'all',
    firstTime: last?.firstTime ?? '09:00',
    intervalMinutes: last?.intervalMinutes ?? 10,
    games: last?.games ?? [],
    groups: groupSizes(playersOf(trip).length).map(() => ({ id: newId(), memberIds: [] })),
  };
}

/** One round's course, times and games. A new round has its groups drawn as it is saved. */
export function useTeeSheetForm(
  trip: Trip,
  sheet: TeeSheet | undefined,
  day: string | undefined,
  onSaved: (sheetId: string) => void,
): Form<TeeSheetInput> {
  const [sheetId] = useState(() => sheet?.id ?? newId());

  async function lineUps(): Promise<string[][]> {
    if (sheet) return groupsOf(sheet);
    const afterSheetIds = trip.teeSheets.map(({ id }) => id).filter((id) => id !== sheetId);
    return (await proposeGroups(trip.id, { rounds: 1, afterSheetIds }))[0] ?? [];
  }

  return useForm({
    schema: teeSheetInput,
    initial: () => (sheet ? sheetInput(sheet) : nextRound(trip, day)),
    onSubmit: async (input) => {
      // A course or a tee that was added on this form goes to the server through the queue.
      await engine().sender.sendNow();
      // The players are read now, as someone may have joined or left since the form opened.
      const groups = (await lineUps()).map((memberIds, at) => {
        const slot = input.groups[at];
        return { ...slot, id: sheet?.groups[at]?.id ?? slot?.id ?? newId(), memberIds };
      });
      await saveTeeSheet(trip.id, sheetId, { ...input, groups });
      onSaved(sheetId);
    },
  });
}
