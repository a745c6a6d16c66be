import type { MediaItem } from '@golf/core/schemas/media';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { albumKey, albumPath } from '@/services/photos/mediaQueries';
import { inAlbumOrder, pendingShotOf, shotOf, type Shot } from '@/services/photos/shots';
import { useSync } from '@/stores/sync';
import { useUploads, type Album, type Upload } from '@/stores/uploads';
import { useMorePages } from './useMorePages';
import { usePagedQuery } from './usePagedQuery';

interface AlbumView {
  /** What has loaded, with this device's unsent media in its place. */
  shots: Shot[];
  query: UseInfiniteQueryResult<MediaItem[]>;
}

/** What this device has yet to send to an album, which for a trip includes its rounds. With no album, all of it. */
export function usePendingShots(album?: Album): Shot[] {
  const { roundId, tripId } = album ?? {};
  const roundIds = useSync(
    useShallow(({ rounds }) =>
      roundId ? [roundId] : Object.keys(rounds).filter((id) => rounds[id]!.tripId === tripId),
    ),
  );
  const belongs = ({ album: own }: Upload): boolean =>
    !album || (own.roundId ? roundIds.includes(own.roundId) : own.tripId === tripId);
  const uploads = useUploads(useShallow((state) => state.uploads.filter(belongs)));
  const uris = useUploads((state) => state.uris);
  return useMemo(() => uploads.map((upload) => pendingShotOf(upload, uris)), [uploads, uris]);
}

/** A round's media is read whole. A trip's may run to thousands, so its screens ask for more as they need it. */
export function useAlbum(album: Album): AlbumView {
  const query = usePagedQuery<MediaItem>(albumKey(album), albumPath(album), { offline: true });
  const pending = usePendingShots(album);
  const { data } = query;
  const ofRound = album.roundId !== undefined;
  const shots = useMemo(() => {
    const byId = new Map([...pending, ...(data ?? []).map(shotOf)].map((shot) => [shot.id, shot]));
    return inAlbumOrder([...byId.values()], ofRound);
  }, [data, pending, ofRound]);
  useMorePages(query, ofRound);
  return { shots, query };
}
