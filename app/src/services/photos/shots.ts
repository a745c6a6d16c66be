import type { MediaItem, MediaKind } from '@golf/core/schemas/media';
import { absoluteUrl } from '@/services/api/client';
import type { Upload } from '@/stores/uploads';

/** A photo or video as a gallery shows it: the server's, or one that is still on this device. */
export type Shot = {
  id: string;
  kind: MediaKind;
  hole: number | null;
  day: string;
  cameraTime: string;
  durationSec: number | null;
  uri: string | null;
  thumbnailUri: string | null;
} & ({ item: MediaItem; upload?: undefined } | { upload: Upload; item?: undefined });

export function shotOf(item: MediaItem): Shot {
  return {
    ...item,
    uri: absoluteUrl(item.url),
    thumbnailUri: item.thumbnailUrl && absoluteUrl(item.thumbnailUrl),
    item,
  };
}

export function pendingShotOf(upload: Upload, uris: Record<string, string>): Shot {
  const still = upload.kind === 'photo' ? upload.file : upload.poster;
  const thumbnailUri = (still && uris[still]) ?? null;
  return { ...upload, day: upload.cameraTime.slice(0, 10), uri: uris[upload.file] ?? null, thumbnailUri, upload };
}

/** The server's own order: a round by hole, and a trip newest first. */
export function inAlbumOrder(shots: Shot[], ofRound: boolean): Shot[] {
  const keyOf = ({ hole, day, cameraTime, id }: Shot): string =>
    `${ofRound ? String(hole ?? 99).padStart(2, '0') : day} ${cameraTime} ${id}`;
  const sorted = [...shots].sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
  return ofRound ? sorted : sorted.reverse();
}

/** Runs of neighbours that share a key. */
export function groupShots<Key>(shots: Shot[], keyOf: (shot: Shot) => Key): { key: Key; shots: Shot[] }[] {
  const groups: { key: Key; shots: Shot[] }[] = [];
  for (const shot of shots) {
    const last = groups.at(-1);
    if (last?.key === keyOf(shot)) last.shots.push(shot);
    else groups.push({ key: keyOf(shot), shots: [shot] });
  }
  return groups;
}

/** "Photo by Ana, hole 7". */
export function describeShot({ kind, hole, item }: Shot): string {
  return `${kind === 'photo' ? 'Photo' : 'Video'} by ${item?.ownerName ?? 'you'}${hole ? `, hole ${hole}` : ''}`;
}
