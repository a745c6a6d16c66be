/** Sends uploads one at a time, apart from the score queue, so that neither waits for the other. */
import { onlineManager } from '@tanstack/react-query';
import { api, ApiError, hasStatus } from '@/services/api/client';
import { onSent } from '@/services/sync/events';
import { entriesOf } from '@/services/sync/writes';
import { showError } from '@/services/toast';
import { useSession } from '@/stores/session';
import { useSync } from '@/stores/sync';
import { useUploads, type Upload } from '@/stores/uploads';
import { deleteMedia, moveMedia, showUploaded } from './mediaQueries';
import { recoverInterruptedPick } from './pickMedia';
import { changeUpload, findUpload, isStored, loadUploads, removeUpload } from './uploadList';
import { compressUpload, sendUpload } from './uploadSteps';

/** The wait before each of the three retries. */
const RETRY_DELAYS_MS = [2000, 6000, 18_000];
/** The wait after an attempt that says nothing about the upload: no signal, or a server that asks for a pause. */
const PAUSE_MS = 10_000;

const resting = new Map<string, ReturnType<typeof setTimeout>>();
let attempt: { id: string; controller: AbortController } | null = null;
let compressing = false;

function rest(id: string, delayMs: number): void {
  resting.set(
    id,
    setTimeout(() => {
      resting.delete(id);
      advance();
    }, delayMs),
  );
}

function stopResting(): void {
  resting.forEach(clearTimeout);
  resting.clear();
}

function awaitsItsRound({ album }: Upload): boolean {
  const { entries } = useSync.getState();
  return entriesOf(entries, 'round.create').some(({ write }) => write.roundId === album.roundId);
}

function isServerReachable(): Promise<boolean> {
  return api.get('/health').then(
    () => true,
    (error) => !hasStatus(error, 0),
  );
}

/** Whether a failure says nothing about the upload itself, and so uses no retry. */
async function isBlameless(upload: Upload, { status }: ApiError): Promise<boolean> {
  if (status === 0) return !findUpload(upload.id) || !onlineManager.isOnline() || !(await isServerReachable());
  // Just after a sign-in, an upload can set off before the score queue has been read.
  return status === 401 || status === 429 || awaitsItsRound(upload);
}

async function afterFailure(upload: Upload, error: ApiError): Promise<void> {
  const { id, failures } = upload;
  const { status } = error;
  // An earlier attempt arrived though its reply did not, and the owner has since deleted it.
  if (error.code === 'deleted') return removeUpload(upload);
  if (await isBlameless(upload, error)) return rest(id, PAUSE_MS);
  const refused = status >= 400 && status < 500 && status !== 408;
  const delayMs = refused ? undefined : RETRY_DELAYS_MS[failures];
  if (delayMs) rest(id, delayMs);
  await (delayMs ? changeUpload(id, { failures: failures + 1 }) : giveUp(upload, problemOf(error)));
}

/** The golfer has usually moved on to another screen by now, so they are told. */
async function giveUp({ id, kind }: Upload, problem: string): Promise<void> {
  if (await changeUpload(id, { problem })) showError(`A ${kind} was not sent. ${problem}`);
}

function problemOf(error: ApiError): string {
  if (error.status === 404) return 'Its round or trip is gone, or you are no longer in it.';
  // A proxy's refusal has no words of ours.
  return error.status === 413 && error.code === 'unavailable' ? 'It is too large for this server.' : error.fieldMessage;
}

async function send(upload: Upload, controller: AbortController): Promise<void> {
  // Another tab has sent it.
  if (!(await isStored(upload))) return removeUpload(upload);
  try {
    const item = await sendUpload(upload, controller);
    const latest = findUpload(upload.id);
    if (useSession.getState().user?.id !== upload.userId) return;
    if (!latest) return await deleteMedia(item);
    // It was moved while an attempt was under way.
    if (latest.hole !== item.hole) await moveMedia(item, latest.hole);
    else showUploaded(item);
    await removeUpload(latest);
  } catch (error) {
    await afterFailure(
      upload,
      error instanceof ApiError ? error : new ApiError(400, 'unreadable', 'It could not be read.'),
    );
  }
}

function compressNext(waiting: Upload[]): void {
  const next = waiting.find(({ compressed }) => !compressed);
  if (!next || compressing) return;
  compressing = true;
  void compressUpload(next)
    .catch(() => giveUp(next, 'It could not be prepared, and may be damaged.'))
    .finally(() => {
      compressing = false;
      advance();
    });
}

function sendNext(waiting: Upload[]): void {
  const next = waiting.find((upload) => upload.compressed && !resting.has(upload.id) && !awaitsItsRound(upload));
  if (!next || attempt || !onlineManager.isOnline()) return;
  attempt = { id: next.id, controller: new AbortController() };
  void send(next, attempt.controller)
    .catch(() => rest(next.id, PAUSE_MS))
    .finally(() => {
      attempt = null;
      advance();
    });
}

function advance(): void {
  if (attempt && !findUpload(attempt.id)) attempt.controller.abort();
  const waiting = useUploads.getState().uploads.filter(({ problem }) => !problem);
  compressNext(waiting);
  sendNext(waiting);
}

export async function retryUpload(id: string): Promise<void> {
  await changeUpload(id, { failures: 0, problem: null });
}

/** Takes up the signed-in user's uploads, and from then on follows the session and the signal. Call it once. */
export function startUploads(): void {
  useUploads.subscribe((state, before) => state.uploads !== before.uploads && advance());
  useSync.subscribe(advance);
  onlineManager.subscribe((online) => {
    if (online) stopResting();
    advance();
  });
  onSent('round.discard', ({ roundId }) =>
    useUploads.getState().uploads.forEach((upload) => upload.album.roundId === roundId && void removeUpload(upload)),
  );
  useSession.subscribe(({ user }, before) => user?.id !== before.user?.id && void loadUploads(user?.id));
  void loadUploads(useSession.getState().user?.id).then(recoverInterruptedPick);
}
