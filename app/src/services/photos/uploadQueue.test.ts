import { disk, pickerGives, resized } from '@/testing/phoneMedia';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { Video } from 'react-native-compressor';
import { useSync } from '@/stores/sync';
import { useUploads } from '@/stores/uploads';
import { answerApi, refuse } from '@/testing/api';
import { ana, signInAs } from '@/testing/user';
import { pickMedia, recoverInterruptedPick } from './pickMedia';
import { forgetUploads, loadUploads, removeUpload } from './uploadList';
import { retryUpload, startUploads } from './uploadQueue';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-file-system', () => jest.requireActual('@/testing/phoneMedia').fileSystem);
jest.mock('expo-image-manipulator', () => jest.requireActual('@/testing/phoneMedia').manipulator);
jest.mock('expo-image-picker', () => jest.requireActual('@/testing/phoneMedia').picker);
jest.mock('react-native-compressor', () => jest.requireActual('@/testing/phoneMedia').compressor);

const target = { album: { roundId: 'round' }, hole: 7 };
const uploads = () => useUploads.getState().uploads;
const pass = (seconds = 0) => jest.advanceTimersByTimeAsync(seconds * 1000);
const partsOf = (form) => Object.fromEntries(form.getParts().map((part) => [part.fieldName, part.string ?? part.uri]));
const accept = (form) => ({ id: partsOf(form).id, roundId: 'round', hole: 7 });

/** The forms that reach a server which answers uploads so. */
function serve(answer) {
  const requests = answerApi({ 'GET /health': {}, 'POST /media': answer });
  return () => requests.filter(({ route }) => route === 'POST /media').map(({ body }) => partsOf(body));
}

async function take(asset = {}, source: 'photo' | 'video' | 'library' = 'photo') {
  pickerGives(asset);
  const outcome = await pickMedia(source, target);
  await pass();
  return outcome;
}

beforeAll(() => {
  jest.useFakeTimers();
  signInAs(ana);
  startUploads();
});

beforeEach(async () => {
  signInAs(ana);
  await forgetUploads(ana.id);
  disk.clear();
  useSync.setState({ entries: [] });
  onlineManager.setOnline(true);
});

it('compresses a photo by its upright size, sends it from disk and keeps nothing', async () => {
  const sent = serve(accept);
  await take({ width: 4032, height: 3024, upright: [3024, 4032], exif: { DateTimeOriginal: '2026:06:01 09:41:07' } });
  expect(resized).toHaveBeenLastCalledWith({ width: 1536, height: 2048 });
  expect(Object.entries(sent()[0])).toEqual([
    ['id', expect.any(String)],
    ['roundId', 'round'],
    ['hole', '7'],
    ['cameraTime', '2026-06-01T09:41:07'],
    ['file', expect.stringMatching(/^file:\/\/\/documents\/uploads\/.*\.small\.jpg$/)],
  ]);
  expect([uploads(), [...disk.keys()]]).toEqual([[], []]);
});

it('never enlarges a photo, and ignores a camera clock that was never set', async () => {
  const sent = serve(accept);
  await take({ upright: [800, 600], exif: { DateTimeOriginal: '2026:02:31 00:00:00' } });
  expect(resized).toHaveBeenLastCalledWith({ width: 800, height: 600 });
  expect(sent()[0].cameraTime).toMatch(new RegExp(`^${new Date().getFullYear()}-\\d\\d-\\d\\dT\\d\\d:\\d\\d:\\d\\d$`));
  expect(sent()[0].cameraTime).not.toContain('02-31');
});

it('compresses a video and sends its poster first, and refuses one over a minute', async () => {
  const sent = serve(accept);
  expect(await take({ type: 'video', duration: 61_000 }, 'library')).toMatchObject({
    refusals: [expect.stringContaining('61 seconds')],
  });
  expect(sent()).toEqual([]);

  await take({ type: 'video', duration: 60_030 }, 'video');
  expect(ImagePicker.launchCameraAsync).toHaveBeenLastCalledWith(expect.objectContaining({ mediaTypes: 'videos' }));
  expect(Video.compress).toHaveBeenLastCalledWith(expect.stringMatching(/\.mov$/), { maxSize: 1280 });
  expect(Object.entries(sent()[0]).slice(-2)).toEqual([
    ['poster', expect.stringMatching(/\.poster\.jpg$/)],
    ['file', expect.stringMatching(/\.small\.mp4$/)],
  ]);
});

it('retries three times under one id, fails, and starts again on Retry', async () => {
  const sent = serve(refuse(503, 'The server is busy'));
  await take();
  await pass(600);
  expect(sent()).toHaveLength(4);
  expect(uploads()).toMatchObject([{ problem: 'The server is busy' }]);

  const [{ id }] = uploads();
  const sentLater = serve(accept);
  await retryUpload(id);
  await pass();
  expect([...sent(), ...sentLater()].map((form) => form.id)).toEqual(Array(5).fill(id));
  expect(uploads()).toEqual([]);
});

it('gives up at once on a refusal, which holds up no other upload', async () => {
  const answers = [() => refuse(400, 'file: This photo is damaged or incomplete.', 'file'), accept];
  const sent = serve((form) => answers.shift()!(form));
  await take();
  await take();
  await pass(600);
  expect(sent()).toHaveLength(2);
  expect(uploads()).toMatchObject([{ problem: 'This photo is damaged or incomplete.' }]);
});

it('uses no retries with no signal, whether or not the phone has noticed, and survives a restart', async () => {
  await take();
  await pass(600);
  onlineManager.setOnline(false);
  const sent = serve(accept);
  await loadUploads(ana.id);
  await pass(600);
  expect([uploads(), sent()]).toMatchObject([[{ failures: 0, problem: null, compressed: true }], []]);

  onlineManager.setOnline(true);
  await pass();
  expect([uploads(), sent().length]).toEqual([[], 1]);
});

it('shows progress, and cuts off an upload that stalls or is deleted', async () => {
  const signals: AbortSignal[] = [];
  serve((_form, { onUploadProgress, signal }) => {
    onUploadProgress({ progress: 0.4 });
    signals.push(signal);
    return new Promise((_, reject) => signal.addEventListener('abort', reject));
  });
  await take();
  expect(useUploads.getState().sending).toMatchObject({ progress: 0.4 });
  await pass(95);
  expect(uploads()).toMatchObject([{ failures: 1 }]);
  await removeUpload(uploads()[0]);
  await pass();
  expect([signals.map(({ aborted }) => aborted), disk.size]).toEqual([[true, true], 0]);
});

it('waits for a round that was started offline', async () => {
  const sent = serve(accept);
  useSync.setState({ entries: [{ write: { kind: 'round.create', roundId: 'round' } }] as never });
  await take();
  await pass(600);
  expect(sent()).toEqual([]);
  useSync.setState({ entries: [] });
  await pass();
  expect(sent()).toHaveLength(1);
});

it('keeps one user’s uploads from the next, until they are back', async () => {
  onlineManager.setOnline(false);
  await take();
  const sent = serve(accept);
  signInAs({ ...ana, id: 'ben' });
  onlineManager.setOnline(true);
  await pass(600);
  expect([uploads(), sent()]).toEqual([[], []]);
  signInAs(ana);
  await pass();
  expect(sent()).toHaveLength(1);
});

(Platform.OS === 'android' ? it : it.skip)(
  'takes up a photo after Android ended the app behind the camera',
  async () => {
    const sent = serve(accept);
    jest.mocked(ImagePicker.launchCameraAsync).mockReturnValueOnce(new Promise(() => {}));
    void pickMedia('photo', target);
    await pass();
    expect(await AsyncStorage.getItem('pickUnderWay')).toContain('round');

    jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValueOnce(pickerGives({}));
    await recoverInterruptedPick();
    await pass();
    expect(sent()).toMatchObject([{ roundId: 'round', hole: '7' }]);
  },
);
