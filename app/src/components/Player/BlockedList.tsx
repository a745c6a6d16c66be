import type { NamedUser } from '@golf/core/schemas/friend';
import type { ReactElement } from 'react';
import Card from '@/components/common/Card';
import ListRow from '@/components/common/ListRow';
import PillButton from '@/components/common/PillButton';
import SectionTitle from '@/components/common/SectionTitle';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import FriendButton from './FriendButton';

export default function BlockedList(): ReactElement | null {
  const { data, hasNextPage, isFetchingNextPage, fetchNextPage } = usePagedQuery<NamedUser>(
    ['friends', 'blocked'],
    '/blocks',
  );
  if (!data?.length) return null;
  return (
    <>
      <SectionTitle>Blocked</SectionTitle>
      <Card>
        {data.map((user) => (
          <ListRow key={user.id} title={user.displayName}>
            <FriendButton
              action="unblock"
              person={user}
              label="Unblock"
              accessibilityLabel={`Unblock ${user.displayName}`}
              tone="plain"
            />
          </ListRow>
        ))}
        {hasNextPage && (
          <PillButton label="Show more" tone="plain" busy={isFetchingNextPage} onPress={() => void fetchNextPage()} />
        )}
      </Card>
    </>
  );
}
