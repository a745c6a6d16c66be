import type { ReactElement, ReactNode } from 'react';
import { useOnline } from '@/hooks/useOnline';
import { hasStatus, messageOf } from '@/services/api/client';
import EmptyState from './EmptyState';
import Loading from './Loading';

/** The part of a react-query result that the layouts read. Anything of this shape will do. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  isPaused?: boolean;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: Loadable<Data>;
  children: (data: Data) => ReactNode;
}

/** The data, even if stale; otherwise the loading, missing, offline or error state. */
export default function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactElement {
  const online = useOnline();
  const { data, error, isPaused } = query;
  const retry = { label: 'Try again', tone: 'tonal', onPress: () => void query.refetch() } as const;

  if (hasStatus(error, 404)) {
    return (
      <EmptyState
        icon="flag-off-outline"
        title="Not found"
        message="It may have been deleted, or it is not shared with you."
      />
    );
  }
  if (data !== undefined) return <>{children(data)}</>;
  if (isPaused || hasStatus(error, 0) || (!online && !error)) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title="You are offline"
        message="This will load when you have signal."
        action={retry}
      />
    );
  }
  if (error)
    return (
      <EmptyState icon="alert-circle-outline" title="This did not load" message={messageOf(error)} action={retry} />
    );
  return <Loading />;
}
