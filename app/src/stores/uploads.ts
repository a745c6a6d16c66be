import type { MediaKind } from '@golf/core/schemas/media';
import { create } from 'zustand';

/** What media belongs to. A trip's also gathers its rounds'. */
export type Album = { roundId: string; tripId?: undefined } | { tripId: string; roundId?: undefined };

export interface UploadTarget {
  album: Album;
  hole: number | null;
}

/** A photo or video that the server does not have yet. These are stored, so a new shape needs a migration. */
export interface Upload extends UploadTarget {
  id: string;
  userId: string;
  kind: MediaKind;
  cameraTime: string;
  durationSec: number | null;
  addedAt: number;
  /** The names of its staged files: the original until it is compressed. */
  file: string;
  poster: string | null;
  compressed: boolean;
  /** Attempts that failed while the server could be reached. */
  failures: number;
  /** Why it was given up. It then waits for Retry. */
  problem: string | null;
}

interface UploadsState {
  /** The signed-in user's, oldest first. */
  uploads: Upload[];
  /** An address on this device for each staged file, by name. */
  uris: Record<string, string>;
  /** The one that is being sent, and the share of it that has gone. */
  sending: { id: string; progress: number } | null;
}

export const NO_UPLOADS: UploadsState = { uploads: [], uris: {}, sending: null };

/** Only services/photos changes it. */
export const useUploads = create<UploadsState>(() => NO_UPLOADS);
