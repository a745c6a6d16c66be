import type { NamedUser } from '@golf/core/schemas/friend';
import type { ReactElement } from 'react';
import Card from '@/components/common/Card';
import ListRow from '@/components/common/ListRow';
import MoreButton from '@/components/common/MoreButton';
import SectionTitle from '@/components/common/SectionTitle';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import FriendButton from './FriendButton';

export default function BlockedList(): ReactElement | null {
  const query = usePagedQuery<NamedUser>(['friends', 'blocked'], '/blocks');
  if (!query.data?.length) return null;
  return (
    <>
      <SectionTitle>Blocked</SectionTitle>
      <Card>
        {query.data.map((user) => (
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
        <MoreButton query={query} />
      </Card>
    </>
  );
}
