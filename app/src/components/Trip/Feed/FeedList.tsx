import type { Trip } from '@golf/core/schemas/trip';
import type { FeedEntry, TripPost } from '@golf/core/schemas/tripFeed';
import { useState, type ReactElement } from 'react';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import PagedList from '@/components/common/PagedList';
import MediaStrip from '@/components/Media/MediaStrip';
import PendingStrip from '@/components/Media/PendingStrip';
import { useLiveScores } from '@/hooks/useLiveTrip';
import { useQueued } from '@/hooks/useRound';
import { useTripFeed } from '@/hooks/useTrip';
import { deletePost } from '@/services/api/trips';
import { useMe } from '@/stores/session';
import { isOrganiser } from '@/utils/tripPlan';
import { tripMoment } from '@/utils/tripText';
import BirdieCard from './BirdieCard';
import Composer from './Composer';
import LockedRoundCard from './LockedRoundCard';
import PostCard from './PostCard';
import UnsentPostCard from './UnsentPostCard';

interface FeedListProps {
  trip: Trip;
}

/** The trip's posts, photos and automatic cards, newest first. */
export default function FeedList({ trip }: FeedListProps): ReactElement {
  const me = useMe();
  const feed = useTripFeed(trip.id);
  const [deleting, setDeleting] = useState<TripPost | null>(null);
  const album = { tripId: trip.id };
  const unsent = useQueued('post.create')
    .filter(({ write }) => write.tripId === trip.id && !feed.data?.some(({ id }) => id === write.post.id))
    .reverse();
  useLiveScores(trip.id, 'feed');

  function card(entry: FeedEntry): ReactElement {
    const when = tripMoment(entry.createdAt, trip.timeZone, Date.now());
    switch (entry.kind) {
      case 'birdie':
        return <BirdieCard birdie={entry} when={when} />;
      case 'round':
        return <LockedRoundCard round={entry} when={when} />;
      case 'media':
        return (
          <PostCard author={entry.authorName} when={[when, entry.courseName].filter(Boolean).join(' · ')}>
            <MediaStrip items={entry.media} album={album} />
          </PostCard>
        );
      case 'post': {
        const mayDelete = entry.authorId === me.id || isOrganiser(trip);
        return (
          <PostCard
            author={entry.authorName}
            when={when}
            text={entry.text}
            onDelete={mayDelete ? () => setDeleting(entry) : undefined}
          />
        );
      }
    }
  }

  return (
    <>
      <PagedList
        query={feed}
        renderItem={card}
        header={
          <>
            <Composer tripId={trip.id} />
            <PendingStrip album={album} />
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
