import type { Arrangement } from '@golf/core/rounds/arrangement';
import type { ActivityInput } from '@golf/core/schemas/activity';
import type { CourseInput, TeeSetChange } from '@golf/core/schemas/course';
import type { Round } from '@golf/core/schemas/round';
import type { HostChange, LockRequest, RoundChange, RoundInput, SetupChange } from '@golf/core/schemas/roundInput';
import type { ScoreWrite, WolfWrite } from '@golf/core/schemas/score';

/** Everything that can be written with no signal. A `preview` is what the screen shows until the server answers. */
export type Write =
  | { kind: 'activity.create'; activity: ActivityInput }
  | { kind: 'course.create'; course: CourseInput }
  | { kind: 'tee.save'; courseId: string; teeSetId: string; tee: TeeSetChange }
  | { kind: 'round.create'; roundId: string; body: RoundInput; preview: Round }
  | { kind: 'round.setup'; roundId: string; body: SetupChange; preview: Arrangement }
  | { kind: 'round.host'; roundId: string; body: HostChange }
  | { kind: 'round.change'; roundId: string; body: Pick<RoundChange, 'visibility' | 'note' | 'pcc'> }
  | { kind: 'round.lock'; roundId: string; body: LockRequest }
  | { kind: 'round.discard'; roundId: string }
  | { kind: 'score'; roundId: string; cell: ScoreWrite }
  | { kind: 'wolf'; roundId: string; choice: WolfWrite; wolfPlayerId: string }
  | { kind: 'post.create'; tripId: string; post: { id: string; text: string } };

export type WriteOf<Kind extends Write['kind']> = Extract<Write, { kind: Kind }>;

/** Entries are users' data: a change to their shape, or to a write's, needs a new number and a migration. */
export const QUEUE_FORMAT = 1;

export interface Entry<Queued extends Write = Write> {
  format: typeof QUEUE_FORMAT;
  id: string;
  /** Its place in the queue: when it was made, in epoch milliseconds, or just after the entry before. */
  order: number;
  write: Queued;
  /** What it is, in a golfer's words: "Ana, hole 7: 5". */
  label: string;
  /** Why the server will not take it. It then blocks nothing, and stays until the user dismisses it. */
  refusal?: { code: string; message: string };
}

export interface Request {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  data?: unknown;
  signal?: AbortSignal;
}

export function roundIdOf(write: Write): string | null {
  return 'roundId' in write ? write.roundId : null;
}

export function entriesOf<Kind extends Write['kind']>(entries: Entry[], kind: Kind): Entry<WriteOf<Kind>>[] {
  return entries.filter((entry): entry is Entry<WriteOf<Kind>> => entry.write.kind === kind);
}

/** The request for a batch: one entry, or several scores or wolf choices of one round. */
export function requestFor(batch: [Entry, ...Entry[]]): Request {
  const { write } = batch[0];
  const round = `/rounds/${roundIdOf(write)}`;
  switch (write.kind) {
    case 'activity.create':
      return { method: 'POST', url: '/activities', data: write.activity };
    case 'course.create':
      return { method: 'POST', url: '/courses', data: write.course };
    case 'tee.save':
      return { method: 'PUT', url: `/courses/${write.courseId}/tee-sets/${write.teeSetId}`, data: write.tee };
    case 'round.create':
      return { method: 'POST', url: '/rounds', data: write.body };
    case 'round.setup':
      return { method: 'PUT', url: `${round}/setup`, data: write.body };
    case 'round.host':
      return { method: 'POST', url: `${round}/host`, data: write.body };
    case 'round.change':
      return { method: 'PATCH', url: round, data: write.body };
    case 'round.lock':
      return { method: 'POST', url: `${round}/lock`, data: write.body };
    case 'round.discard':
      return { method: 'DELETE', url: round };
    case 'score':
      return {
        method: 'PUT',
        url: `${round}/scores`,
        data: { cells: entriesOf(batch, 'score').map((entry) => entry.write.cell) },
      };
    case 'wolf':
      return {
        method: 'PUT',
        url: `${round}/wolf-choices`,
        data: { choices: entriesOf(batch, 'wolf').map((entry) => entry.write.choice) },
      };
    case 'post.create':
      return { method: 'POST', url: `/trips/${write.tripId}/posts`, data: write.post };
  }
}
