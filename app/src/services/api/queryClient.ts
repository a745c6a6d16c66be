import { experimental_createQueryPersister, type PersistedQuery } from '@tanstack/query-persist-client-core';
import { QueryClient, type InfiniteData } from '@tanstack/react-query';
import { createBoundedStorage } from '@/services/storage/boundedStorage';
import { useSession } from '@/stores/session';
import { ApiError } from './ApiError';

declare module '@tanstack/react-query' {
  interface Register {
    /** `offline: true` keeps a query's data on the device, so that it shows after a cold start with no signal. */
    queryMeta: { offline?: boolean };
  }
}

const PREFIX = 'query';
const DAY_MS = 24 * 60 * 60 * 1000;
/** Change this when a stored reply's shape changes. */
const STORED_SHAPE = '1';
const STORED_PAGES = 2;

function worthRetrying(failures: number, error: Error): boolean {
  return failures < 2 && error instanceof ApiError && (error.status === 0 || error.status >= 500);
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'offlineFirst', staleTime: 10_000, gcTime: Infinity, retry: worthRetrying },
    // A write that is not queued fails at once with no signal, rather than waiting unseen.
    mutations: { networkMode: 'always' },
  },
});

const storage = createBoundedStorage(`${PREFIX}:`);

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function serialize({ state, ...query }: PersistedQuery): string {
  const data = isPaged(state.data)
    ? { pages: state.data.pages.slice(0, STORED_PAGES), pageParams: state.data.pageParams.slice(0, STORED_PAGES) }
    : state.data;
  return JSON.stringify({ ...query, state: { data, dataUpdatedAt: state.dataUpdatedAt } });
}

function persisterFor(userId: string): ReturnType<typeof experimental_createQueryPersister<string>> {
  const prefix = `${PREFIX}:${userId}`;
  return experimental_createQueryPersister({ storage, prefix, serialize, buster: STORED_SHAPE, maxAge: 90 * DAY_MS });
}

/** Loads the signed-in user's stored queries, then keeps them stored until the account changes. Call it once. */
export async function restoreQueries(): Promise<void> {
  const { user } = useSession.getState();
  // Whatever is lost or cannot be stored here is fetched again.
  const ignore = (): void => undefined;
  if (user) await persisterFor(user.id).restoreQueries(queryClient).catch(ignore);
  // Events were missed while the app was closed, however briefly.
  void queryClient.invalidateQueries();
  const restored = new WeakSet(queryClient.getQueryCache().getAll());

  queryClient.getQueryCache().subscribe((event) => {
    const owner = useSession.getState().user;
    if (!owner || !(event.query.meta?.offline || restored.has(event.query))) return;
    const persister = persisterFor(owner.id);
    if (event.type === 'updated' && event.action.type === 'success') persister.persistQuery(event.query).catch(ignore);
    if (event.type === 'removed') storage.removeItem(`${PREFIX}:${owner.id}-${event.query.queryHash}`).catch(ignore);
  });

  useSession.subscribe((session, before) => {
    if (session.user?.id === before.user?.id) return;
    queryClient.clear();
    storage.clear().catch(ignore);
  });
}
