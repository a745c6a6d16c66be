import type { FeedEntry, TripPost } from '@golf/core/schemas/tripFeed';
import { memo, type ReactElement } from 'react';
import MediaStrip from '@/components/Media/MediaStrip';
import BirdieCard from './BirdieCard';
import LockedRoundCard from './LockedRoundCard';
import PostCard from './PostCard';

interface FeedCardProps {
  entry: FeedEntry;
  tripId: string;
  when: string;
  /** Left out where the viewer may not delete it. */
  onDelete?: (post: TripPost) => void;
}

function FeedCard({ entry, tripId, when, onDelete }: FeedCardProps): ReactElement {
  switch (entry.kind) {
    case 'birdie':
      return <BirdieCard birdie={entry} when={when} />;
    case 'round':
      return <LockedRoundCard round={entry} when={when} />;
    case 'media':
      return (
        <PostCard author={entry.authorName} when={[when, entry.courseName].filter(Boolean).join(' · ')}>
          <MediaStrip items={entry.media} album={{ tripId }} />
        </PostCard>
      );
    case 'post':
      return (
        <PostCard
          author={entry.authorName}
          when={when}
          text={entry.text}
          onDelete={onDelete && (() => onDelete(entry))}
        />
      );
  }
}

export default memo(FeedCard);
