import type { ReactElement } from 'react';
import type { Pageable } from '@/hooks/usePagedQuery';
import PillButton from './PillButton';

interface MoreButtonProps {
  query: Pageable;
  label?: string;
}

/** Loads the next page of a list that sits inside a page or a sheet, and so cannot load as it scrolls. */
export default function MoreButton({ query, label = 'Show more' }: MoreButtonProps): ReactElement | null {
  if (!query.hasNextPage) return null;
  return (
    <PillButton
      tone="plain"
      label={query.isFetchNextPageError ? 'The rest did not load. Try again' : label}
      busy={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage()}
    />
  );
}
