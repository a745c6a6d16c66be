/** What a golfer does to a round as a whole. All but leaving work with no signal. */
import type { Round } from '@golf/core/schemas/round';
import { api } from '@/services/api/client';
import { engine, enqueue } from '@/services/sync/connection';
import { roundIdOf, type WriteOf } from '@/services/sync/writes';
import { useSession } from '@/stores/session';
import { useSync } from '@/stores/sync';
import { newId } from '@/utils/newId';
import { previewSetup, roundToCreate, type LocalSetup } from './localSetup';

export { previewSetup, type LocalSetup };

/** Starts a round, and gives its id. */
export function startRound(course: { id: string; name: string }, setup: LocalSetup): string {
  const host = useSession.getState().user;
  if (!host) throw new Error('Sign in again');
  const write = roundToCreate(newId(), host, course, setup);
  enqueue(write, `The round at ${course.name}`);
  return write.roundId;
}

/** Changes an open round. Seats that the setup lacks go, with their scores, so confirm that first. */
export function changeSetup(round: Round, setup: LocalSetup): void {
  const preview = previewSetup(setup);
  const removePlayerIds = round.players
    .map(({ id }) => id)
    .filter((id) => !setup.players.some((player) => player.id === id));
  const body = { ...setup, id: newId(), tees: preview.tees, removePlayerIds };
  enqueue({ kind: 'round.setup', roundId: round.id, body, preview }, `Changes to the round at ${round.courseName}`);
}

export function changeDetails(round: Round, body: WriteOf<'round.change'>['body']): void {
  const what = Object.entries(body).map(([field, value]) => `${field} "${value}"`);
  enqueue({ kind: 'round.change', roundId: round.id, body }, `${round.courseName}: ${what.join(', ')}`);
}

/** Hands the host's role over, or takes it. Taking it starts a tee time's draft round. */
export function moveHost(round: Pick<Round, 'id' | 'courseName'>, userId: string): void {
  enqueue(
    { kind: 'round.host', roundId: round.id, body: { id: newId(), userId } },
    `The change of host at ${round.courseName}`,
  );
}

export function discardRound(round: Round): void {
  const refused = useSync.getState().entries.filter(({ write, refusal }) => refusal && roundIdOf(write) === round.id);
  enqueue({ kind: 'round.discard', roundId: round.id }, `Discarding the round at ${round.courseName}`);
  engine().queue.remove(refused);
}

/** The user's seat becomes a guest's. Their unsent scores go first. */
export async function leaveRound(roundId: string): Promise<void> {
  await engine().sender.sendNow();
  await api.post(`/rounds/${roundId}/leave`);
  await engine().rounds.forget(roundId);
}

/** Fetches a round into the store, as after a change made straight through the API. */
export function refreshRound(roundId: string): Promise<void> {
  return engine().rounds.refresh(roundId);
}
