import type { Person } from '@golf/core/schemas/friend';
import type { ReactElement } from 'react';
import PagedList from '@/components/common/PagedList';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import PersonCard from './PersonCard';

interface SearchResultsProps {
  name: string;
}

export default function SearchResults({ name }: SearchResultsProps): ReactElement {
  return (
    <PagedList
      query={usePagedQuery<Person>(['friends', 'search', name], '/users', { params: { q: name } })}
      renderItem={(person) => <PersonCard person={person} />}
      empty={{
        icon: 'account-search-outline',
        title: 'Nobody by that name',
        message: 'Try part of the name. Someone with no account can still play as a guest.',
      }}
    />
  );
}
