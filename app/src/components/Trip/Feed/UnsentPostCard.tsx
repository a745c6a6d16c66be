import type { ReactElement } from 'react';
import Notice from '@/components/common/Notice';
import { useOnline } from '@/hooks/useOnline';
import { engine } from '@/services/sync/connection';
import type { Entry, WriteOf } from '@/services/sync/writes';
import { usePostDrafts } from '@/stores/postDrafts';
import PostCard from './PostCard';

interface UnsentPostCardProps {
  entry: Entry<WriteOf<'post.create'>>;
  author: string;
}

/** A post that waits in the queue, or that the server refused. */
export default function UnsentPostCard({ entry, author }: UnsentPostCardProps): ReactElement {
  const online = useOnline();
  const { write, refusal } = entry;
  const waiting = online ? 'Sending…' : 'Waiting for signal';

  function takeBack(): void {
    usePostDrafts.setState((drafts) => ({
      [write.tripId]: [write.post.text, drafts[write.tripId]].filter(Boolean).join('\n'),
    }));
    engine().queue.remove([entry]);
  }

  return (
    <PostCard author={author} when={refusal ? 'Not posted' : waiting} text={write.post.text}>
      {refusal && (
        <Notice tone="error" action={{ label: 'Edit', onPress: takeBack }}>
          {refusal.message}
        </Notice>
      )}
    </PostCard>
  );
}
