import { MAX_VIDEO_SECONDS, sizeProblem, videoLengthProblem } from '@golf/core/media/limits';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { messageOf } from '@/services/api/client';
import { useSession } from '@/stores/session';
import type { UploadTarget } from '@/stores/uploads';
import { localDay, localTime } from '@/utils/dates';
import { newId } from '@/utils/newId';
import { assetFacts, type AssetFacts } from './assetFacts';
import { stage, unstage } from './staging';
import { addUpload } from './uploadList';

/** Android's camera takes a photo or a video, but not whichever the user turns to. */
export type MediaSource = 'photo' | 'video' | 'library';

type PickOutcome = { status: 'denied' | 'cancelled' } | { status: 'picked'; added: number; refusals: string[] };

const MOST_AT_ONCE = 50;
const UNDER_WAY_KEY = 'pickUnderWay';

type Destination = UploadTarget & { userId: string };

function cameraTimeOf({ exifTime, modifiedAt }: AssetFacts): string {
  const fromExif = exifTime?.replace(/^((?:19|20)\d\d):(\d\d):(\d\d) /, '$1-$2-$3T').slice(0, 19);
  // A camera whose clock was never set writes zeroes or an impossible day.
  if (fromExif && new Date(`${fromExif}Z`).toJSON()?.startsWith(fromExif)) return fromExif;
  const time = new Date(modifiedAt || Date.now());
  return `${localDay(time)}T${localTime(time)}:${String(time.getSeconds()).padStart(2, '0')}`;
}

async function queue(destination: Destination, asset: ImagePicker.ImagePickerAsset): Promise<void> {
  const kind = asset.type === 'video' ? 'video' : 'photo';
  const facts = await assetFacts(asset);
  const problem = videoLengthProblem(facts.durationSec ?? 0) ?? sizeProblem(kind, facts.bytesToSend ?? 0);
  if (problem) throw new Error(problem);

  const id = newId();
  // iOS tells a video's format by its extension.
  const file = id + (asset.uri.match(/\.\w{3,4}$/)?.[0] ?? '');
  try {
    await stage(file, asset.uri);
    await addUpload({
      ...destination,
      id,
      kind,
      cameraTime: cameraTimeOf(facts),
      durationSec: facts.durationSec,
      addedAt: Date.now(),
      file,
      poster: null,
      compressed: false,
      failures: 0,
      problem: null,
    });
  } catch (cause) {
    await unstage(file);
    throw new Error(`This ${kind} could not be saved. The device may be out of space.`, { cause });
  }
}

async function queueAll(destination: Destination, assets: ImagePicker.ImagePickerAsset[]): Promise<PickOutcome> {
  const refusals: string[] = [];
  for (const asset of assets) {
    const name = assets.length > 1 && asset.fileName ? `${asset.fileName}: ` : '';
    await queue(destination, asset).catch((error) => refusals.push(name + messageOf(error)));
  }
  return { status: 'picked', added: assets.length - refusals.length, refusals };
}

function launch(source: MediaSource): Promise<ImagePicker.ImagePickerResult> {
  const options = { exif: true, videoMaxDuration: MAX_VIDEO_SECONDS };
  if (source !== 'library') {
    return ImagePicker.launchCameraAsync({ ...options, mediaTypes: source === 'photo' ? 'images' : 'videos' });
  }
  return ImagePicker.launchImageLibraryAsync({
    ...options,
    mediaTypes: ['images', 'videos'],
    allowsMultipleSelection: true,
    selectionLimit: MOST_AT_ONCE,
    // Otherwise iOS fails on a video that it has moved to iCloud.
    shouldDownloadFromNetwork: true,
  });
}

/** Opens the camera or the library, and queues what comes back. */
export async function pickMedia(source: MediaSource, target: UploadTarget): Promise<PickOutcome> {
  const destination = { ...target, userId: useSession.getState().user!.id };
  const { granted } = await (source === 'library'
    ? ImagePicker.requestMediaLibraryPermissionsAsync()
    : ImagePicker.requestCameraPermissionsAsync());
  if (!granted) return { status: 'denied' };

  if (Platform.OS === 'android') await AsyncStorage.setItem(UNDER_WAY_KEY, JSON.stringify(destination));
  const { assets } = await launch(source);
  return assets ? queueAll(destination, assets) : { status: 'cancelled' };
}

/** Android may end the app while the camera is in front, and then hands the result to the next start. */
export async function recoverInterruptedPick(): Promise<void> {
  const result = await ImagePicker.getPendingResultAsync();
  if (!result || !('assets' in result) || !result.assets) return;
  const destination = await AsyncStorage.getItem(UNDER_WAY_KEY);
  if (destination) await queueAll(JSON.parse(destination) as Destination, result.assets);
}
