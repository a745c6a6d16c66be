import type { FeedEntry, TripPost } from '@golf/core/schemas/tripFeed';
import type { Page } from '@golf/core/schemas/common';
import { useFocusEffect } from '@react-navigation/native';
import type { InfiniteData } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { queryClient } from '@/services/api/queryClient';
import { tripKeys } from '@/services/api/trips';
import { onEvent, onSent } from '@/services/sync/events';

/** Sixteen groups can be scoring at once, so their scores are fetched together. */
const GATHER_MS = 750;
const FIRST_READ_MS = 100;

/** Keeps the part of a trip that is on screen in step with its groups' scores. */
export function useLiveScores(tripId: string, part: 'results' | 'rounds' | 'feed'): void {
  useFocusEffect(
    useCallback(() => {
      const filter = { queryKey: tripKeys[part](tripId) };
      let timer: ReturnType<typeof setTimeout> | undefined;

      function refresh(): void {
        // Restarting a slow read at every score would never finish it, and joining it could miss the last score.
        if (queryClient.isFetching(filter) > 0) return void (timer = setTimeout(refresh, GATHER_MS));
        timer = undefined;
        void queryClient.invalidateQueries(filter);
      }

      const stop = onEvent(['score.updated', 'wolf.updated'], (event) => {
        if (event.tripId === tripId) timer ??= setTimeout(refresh, GATHER_MS);
      });
      // Scores were not followed while it was out of view. The read waits, so as not to hold up the first frame.
      timer = setTimeout(refresh, FIRST_READ_MS);
      return () => {
        stop();
        clearTimeout(timer);
      };
    }, [tripId, part]),
  );
}

function showPost(post: TripPost): void {
  queryClient.setQueryData<InfiniteData<Page<FeedEntry>>>(tripKeys.feed(post.tripId), (feed) => {
    const [first, ...rest] = feed?.pages ?? [];
    if (!feed || !first || first.items.some(({ id }) => id === post.id)) return undefined;
    return { ...feed, pages: [{ ...first, items: [{ ...post, kind: 'post' }, ...first.items] }, ...rest] };
  });
}

/** Follows a trip's posts. One of this phone's own joins the feed as it leaves the queue, so it never blinks out. */
export function useLivePosts(tripId: string): void {
  useEffect(() => onSent('post.create', (_write, reply) => showPost(reply as TripPost)), []);
  useEffect(
    () =>
      onEvent(['post.created', 'post.deleted'], (event) => {
        if (event.tripId === tripId) void queryClient.invalidateQueries({ queryKey: tripKeys.feed(tripId) });
      }),
    [tripId],
  );
}
