import type { Relation } from '@golf/core/schemas/friend';
import type { ReactElement } from 'react';
import PagedList from '@/components/common/PagedList';
import { useFriendsAndRequests } from '@/hooks/useFriends';
import BlockedList from './BlockedList';
import PersonCard from './PersonCard';

const ORDER: Relation[] = ['received', 'friends', 'sent'];

export default function FriendList(): ReactElement {
  const query = useFriendsAndRequests();
  const people = query.data;
  return (
    <PagedList
      query={{
        ...query,
        data: people && ORDER.flatMap((group) => people.filter(({ relation }) => relation === group)),
      }}
      renderItem={(person) => <PersonCard person={person} />}
      empty={{
        icon: 'account-multiple-outline',
        title: 'No friends yet',
        message: 'Search for a name above and send a request. Friends can share a live card.',
      }}
      after={<BlockedList />}
    />
  );
}
