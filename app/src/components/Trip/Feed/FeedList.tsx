import type { Trip } from '@golf/core/schemas/trip';
import type { TripPost } from '@golf/core/schemas/tripFeed';
import { useState, type ReactElement } from 'react';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import PagedList from '@/components/common/PagedList';
import PendingStrip from '@/components/Media/PendingStrip';
import { useLiveScores } from '@/hooks/useLiveTrip';
import { useNow } from '@/hooks/useNow';
import { useQueued } from '@/hooks/useRound';
import { useTripFeed } from '@/hooks/useTrip';
import { deletePost } from '@/services/api/tripChanges';
import { useMe } from '@/stores/session';
import { isOrganiser } from '@/utils/tripPlan';
import { tripMoment } from '@/utils/tripText';
import Composer from './Composer';
import FeedCard from './FeedCard';
import UnsentPostCard from './UnsentPostCard';

interface FeedListProps {
  trip: Trip;
}

/** The trip's posts, photos and automatic cards, newest first. */
export default function FeedList({ trip }: FeedListProps): ReactElement {
  const me = useMe();
  const now = useNow();
  const feed = useTripFeed(trip.id);
  const [deleting, setDeleting] = useState<TripPost | null>(null);
  const unsent = useQueued('post.create')
    .filter(({ write }) => write.tripId === trip.id && !feed.data?.some(({ id }) => id === write.post.id))
    .reverse();
  useLiveScores(trip.id, 'feed');

  return (
    <>
      <PagedList
        query={feed}
        firstRows={3}
        renderItem={(entry) => (
          <FeedCard
            entry={entry}
            tripId={trip.id}
            when={tripMoment(entry.createdAt, trip.timeZone, now)}
            onDelete={
              entry.kind === 'post' && (entry.authorId === me.id || isOrganiser(trip)) ? setDeleting : undefined
            }
          />
        )}
        header={
          <>
            <Composer tripId={trip.id} />
            <PendingStrip album={{ tripId: trip.id }} />
            {unsent.map((entry) => (
              <UnsentPostCard key={entry.id} entry={entry} author={me.displayName} />
            ))}
          </>
        }
        empty={{
          icon: 'message-text-outline',
          title: 'Start the banter',
          message: 'Post a word or a photo. Birdies and finished rounds appear here by themselves.',
        }}
      />
      {deleting && (
        <ConfirmDialog
          visible
          title="Delete this post?"
          message={deleting.text}
          confirmLabel="Delete post"
          danger
          onConfirm={() => deletePost(trip.id, deleting.id)}
          onDismiss={() => setDeleting(null)}
        />
      )}
    </>
  );
}
