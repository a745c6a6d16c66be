import { arrange, type Arrangement, type Occupant } from '@golf/core/rounds/arrangement';
import type { Me } from '@golf/core/schemas/account';
import type { TeeSet } from '@golf/core/schemas/course';
import type { Round } from '@golf/core/schemas/round';
import type { PlayerInput, Setup } from '@golf/core/schemas/roundInput';
import type { WriteOf } from '../sync/writes';

/** A setup that needs no look-up: it carries its tees, and each player's name in `guestName`, an account's too. */
export type LocalSetup = Setup & { tees: TeeSet[] };

function occupantOf({ userId = null, guestName, tripMemberId = null }: PlayerInput): Occupant {
  const name = guestName ?? '';
  return { userId, guestName: userId ? null : name, name, tripMemberId, handicapIndex: null };
}

/** The seats and course handicaps that a setup gives. Check it with core's `setupProblem`. */
export function previewSetup(setup: LocalSetup): Arrangement {
  return arrange(setup, setup.tees, occupantOf);
}

/** The write that starts a round, with the round as the server will make it. */
export function roundToCreate(
  roundId: string,
  host: Me,
  course: { id: string; name: string },
  setup: LocalSetup,
): WriteOf<'round.create'> {
  const arrangement = previewSetup(setup);
  const about = { id: roundId, courseId: course.id, courseName: course.name };
  const preview: Round = {
    ...arrangement,
    ...about,
    version: 0,
    hostId: host.id,
    formerHostIds: [],
    tripId: null,
    status: 'in_progress',
    visibility: host.defaultVisibility,
    myVisibility: host.defaultVisibility,
    lockedAt: null,
    incomplete: false,
    pcc: 0,
    note: '',
    scores: [],
    wolfChoices: [],
  };
  return { kind: 'round.create', roundId, body: { ...setup, ...about, tees: arrangement.tees }, preview };
}
