import type { Trip } from '@golf/core/schemas/trip';
import type { PairingMethod, TeeSheet } from '@golf/core/schemas/tripItinerary';
import { withGroups, type Groups } from '@golf/core/trips/groups';
import { useState } from 'react';
import { proposeGroups, saveTeeSheet } from '@/services/api/tripChanges';
import { newId } from '@/utils/newId';
import { groupsOf, playersOf, sittingOut } from '@/utils/tripPlan';

export interface Proposal {
  sheets: TeeSheet[];
  method: PairingMethod;
  metric?: 'gross' | 'net';
  /** Brings back in whoever sits out. */
  everyone?: boolean;
}

export interface Foursomes {
  /** A round's groups, with any unsaved change. */
  groupsIn: (sheet: TeeSheet) => Groups;
  changedSheets: TeeSheet[];
  change: (sheet: TeeSheet, groups: Groups) => void;
  propose: (proposal: Proposal) => Promise<void>;
  save: () => Promise<void>;
}

/** The organiser's working copy of every round's groups. Nobody else sees a change until it is saved. */
export function useFoursomes(trip: Trip): Foursomes {
  const [drafts, setDrafts] = useState<Record<string, Groups | undefined>>({});
  const playing = new Set(playersOf(trip).map(({ id }) => id));
  const groupsIn = (sheet: TeeSheet): Groups =>
    drafts[sheet.id]?.map((group) => group.filter((id) => playing.has(id))) ?? groupsOf(sheet);
  const changedSheets = trip.teeSheets.filter(
    (sheet) => JSON.stringify(groupsIn(sheet)) !== JSON.stringify(groupsOf(sheet)),
  );

  /** Someone who has never had a group joined after the draw, and did not choose to sit out. */
  function restingIn(sheet: TeeSheet): string[] {
    const everPlaced = new Set(trip.teeSheets.flatMap((other) => [...groupsOf(other), ...groupsIn(other)].flat()));
    return sittingOut(trip, groupsIn(sheet))
      .map(({ id }) => id)
      .filter((id) => everPlaced.has(id));
  }

  async function propose({ sheets, method, metric, everyone }: Proposal): Promise<void> {
    const rounds = await proposeGroups(trip.id, {
      rounds: sheets.length,
      method,
      metric,
      sitOut: everyone ? [] : sheets.map(restingIn),
      afterSheetIds: trip.teeSheets.filter((sheet) => !sheets.includes(sheet)).map(({ id }) => id),
      seed: Math.floor(Math.random() * 2 ** 31),
    });
    setDrafts((current) => ({ ...current, ...Object.fromEntries(sheets.map(({ id }, at) => [id, rounds[at]])) }));
  }

  async function save(): Promise<void> {
    for (const sheet of changedSheets) {
      await saveTeeSheet(trip.id, sheet.id, withGroups(sheet, groupsIn(sheet), newId));
      setDrafts((current) => ({ ...current, [sheet.id]: undefined }));
    }
  }

  return {
    groupsIn,
    changedSheets,
    change: ({ id }, groups) => setDrafts((current) => ({ ...current, [id]: groups })),
    propose,
    save,
  };
}
