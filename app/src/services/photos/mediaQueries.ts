import type { Page } from '@golf/core/schemas/common';
import type { MediaItem } from '@golf/core/schemas/media';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { api, hasStatus } from '@/services/api/client';
import { queryClient } from '@/services/api/queryClient';
import { outdateQueries } from '@/services/sync/staleQueries';
import type { Album } from '@/stores/uploads';

type Pages = InfiniteData<Page<MediaItem>>;

export function albumPath({ roundId, tripId }: Album): string {
  return roundId ? `/rounds/${roundId}/media` : `/trips/${tripId}/media`;
}

export function albumKey(album: Album): QueryKey {
  return ['media', albumPath(album)];
}

/** Shows a change at once in the item's galleries, and then fetches them afresh. Null takes the item out. */
function showChange({ id, roundId, tripId }: MediaItem, item: MediaItem | null): void {
  const albums: Album[] = [...(roundId ? [{ roundId }] : []), ...(tripId ? [{ tripId }] : [])];
  for (const album of albums) {
    queryClient.setQueryData<Pages>(
      albumKey(album),
      (data = { pages: [{ items: [], nextCursor: null }], pageParams: [null] }) => ({
        ...data,
        pages: data.pages.map((page, at) => ({
          ...page,
          items: [...(item && at === 0 ? [item] : []), ...page.items.filter((other) => other.id !== id)],
        })),
      }),
    );
  }
  outdateQueries('media.updated');
}

export function showUploaded(item: MediaItem): void {
  showChange(item, item);
}

export async function moveMedia(item: MediaItem, hole: number | null): Promise<void> {
  showChange(item, (await api.patch<MediaItem>(`/media/${item.id}`, { hole })).data);
}

export async function deleteMedia(item: MediaItem): Promise<void> {
  await api.delete(`/media/${item.id}`).catch((error) => {
    if (!hasStatus(error, 404)) throw error;
  });
  showChange(item, null);
}
