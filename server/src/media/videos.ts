import { MAX_VIDEO_PIXELS, MEGABYTE, videoLengthProblem } from '@golf/core/media/limits';
import type { Input, InputTrack, Output } from 'mediabunny';
import { badInput, HttpError } from '../http/errors';
import { tooLarge, type CleanFile } from './cleanFile';

const DAMAGED = 'This video is damaged or incomplete.';
const UNKNOWN_CODEC = 'This video’s format is not supported. Save it as H.264 or HEVC with AAC sound.';
/** A minute of slow motion has 14,400 frames. Each frame costs memory and time, however small it is. */
const MAX_PACKETS = 100_000;
const LENGTH_TOLERANCE_SECONDS = 0.3;

/** The length in seconds of tracks that are whole and not too long. */
async function checkedDuration(input: Input, tracks: InputTrack[]): Promise<number> {
  for (const track of tracks) {
    const { packetCount } = await track.computePacketStats(MAX_PACKETS);
    if (packetCount >= MAX_PACKETS) throw tooLarge('This video has too many frames.');
  }
  // A file cut short still states its whole length, and copying it would stop quietly where the frames run out.
  const [stated, end] = [await input.getDurationFromMetadata(tracks), await input.computeDuration(tracks)];
  if (end <= 0 || end < (stated ?? 0) - LENGTH_TOLERANCE_SECONDS) throw badInput('file', DAMAGED);
  const seconds = end - Math.max(0, await input.getFirstTimestamp(tracks));
  const tooLong = videoLengthProblem(seconds);
  if (tooLong) throw badInput('file', tooLong);
  return seconds;
}

/**
 * Copies the picture and the sound, undecoded, into a new file. Nothing else is carried over, so the location goes
 * whether it was in a tag or in a timed metadata track. WebM stays WebM, and MOV becomes MP4.
 */
export async function cleanVideo(source: string, path: string): Promise<CleanFile> {
  const bunny = await import('mediabunny');
  const input = new bunny.Input({
    source: new bunny.FilePathSource(source, { maxCacheSize: 2 * MEGABYTE }),
    formats: [bunny.MP4, bunny.QTFF, bunny.WEBM],
  });
  let output: Output | undefined;
  try {
    const [picture, sound] = [await input.getPrimaryVideoTrack(), await input.getPrimaryAudioTrack()];
    if (!picture) throw badInput('file', 'This video has no picture. It may be incomplete.');
    const [width, height] = [await picture.getDisplayWidth(), await picture.getDisplayHeight()];
    if (width * height > MAX_VIDEO_PIXELS) throw tooLarge('A video can be at most 8K.');
    const tracks = sound ? [picture, sound] : [picture];
    const durationSec = await checkedDuration(input, tracks);

    const isWebm = (await input.getFormat()) === bunny.WEBM;
    const format = isWebm ? new bunny.WebMOutputFormat() : new bunny.Mp4OutputFormat({ fastStart: false });
    output = new bunny.Output({ format, target: new bunny.FilePathTarget(path, { chunkSize: MEGABYTE }) });
    const conversion = await bunny.Conversion.init({
      input,
      output,
      tracks: 'primary',
      tags: {},
      copy: { mode: 'forced', shiftTolerance: Infinity },
      showWarnings: false,
    });
    if (!tracks.every((track) => conversion.utilizedTracks.includes(track))) throw badInput('file', UNKNOWN_CODEC);
    await conversion.execute();

    const extension = isWebm ? 'webm' : 'mp4';
    return { kind: 'video', path, extension, contentType: format.mimeType, width, height, durationSec };
  } catch (error) {
    await output?.cancel();
    // A system error, such as a full disk, is the server's fault and worth a retry.
    throw error instanceof HttpError || 'syscall' in Object(error) ? error : badInput('file', DAMAGED);
  } finally {
    input.dispose();
  }
}
