import { EMPTY_TRACK, pathOf, withFixes, type Fix, type Track } from '@golf/core/activities/track';
import type { ActivityInput, TrackedType } from '@golf/core/schemas/activity';
import type { Visibility } from '@golf/core/schemas/common';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { messageOf } from '@/services/api/ApiError';
import { eraseRecording, recordedFixes, startRecording, stopRecording } from '@/services/gps/recorder';
import { newId } from '@/utils/newId';
import { onSignOut, useSession } from './session';

const KEY = 'tracking';

export interface Outing {
  id: string;
  userId: string;
  type: TrackedType;
  startedAt: string;
}

interface TrackingState {
  outing: Outing | null;
  track: Track;
  /** Why no fixes are coming for an outing that is under way. */
  problem: string | null;
}

const IDLE: TrackingState = { outing: null, track: EMPTY_TRACK, problem: null };

/** The activity being tracked on this device. Its fixes are stored as they come, so a restart loses none. */
export const useTracking = create<TrackingState>(() => IDLE);

function take(fixes: Fix[]): void {
  const { outing, track } = useTracking.getState();
  if (!outing) return;
  // The first fix may be one that the system kept from earlier, somewhere else.
  const since = fixes.filter(({ at }) => at >= Date.parse(outing.startedAt));
  useTracking.setState({ track: withFixes(track, since, outing.type) });
}

/** Picks up the stored outing, with whatever was recorded while the app was closed. */
export async function resumeTracking(): Promise<void> {
  const outing: Outing | null = JSON.parse((await AsyncStorage.getItem(KEY)) ?? 'null');
  const { user } = useSession.getState();
  if (!outing || !user) return;
  if (outing.userId !== user.id) return discardTracking();
  const fixes = await recordedFixes();
  useTracking.setState({ ...IDLE, outing });
  take(fixes);
  await startRecording(take).catch((error) => useTracking.setState({ problem: messageOf(error) }));
}

export async function startTracking(userId: string, type: TrackedType): Promise<void> {
  const outing = { id: newId(), userId, type, startedAt: new Date().toISOString() };
  await eraseRecording();
  try {
    await AsyncStorage.setItem(KEY, JSON.stringify(outing));
    useTracking.setState({ ...IDLE, outing });
    await startRecording(take);
  } catch (error) {
    await discardTracking();
    throw error;
  }
}

/** The outing as it would be saved now. */
export function activityOf({ id, type, startedAt }: Outing, track: Track, visibility: Visibility): ActivityInput {
  const endedAt = new Date(Math.max(Date.now(), Date.parse(startedAt))).toISOString();
  return { id, type, startedAt, endedAt, visibility, distanceM: Math.round(track.distanceM), path: pathOf(track) };
}

export async function discardTracking(): Promise<void> {
  await stopRecording();
  await AsyncStorage.removeItem(KEY);
  await eraseRecording();
  useTracking.setState(IDLE);
}

/** Signing out stops the GPS and erases the path. A session that only ran out leaves both for its user's return. */
export function stopTrackingAtSignOut(): void {
  onSignOut(() => void (useTracking.getState().outing && discardTracking()));
}
