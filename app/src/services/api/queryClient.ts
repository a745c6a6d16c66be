import { QueryClient, type InfiniteData, type Query, type QueryKey } from '@tanstack/react-query';
import { createBoundedStorage } from '@/services/storage/boundedStorage';
import { useSession } from '@/stores/session';
import { ApiError, hasStatus } from './ApiError';

declare module '@tanstack/react-query' {
  interface Register {
    /** `offline: true` keeps a query's data on the device, so that it shows after a cold start with no signal. */
    queryMeta: { offline?: boolean };
  }
}

interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

const PREFIX = 'query:';
/** Change this when a stored reply's shape changes. */
const STORED_SHAPE = 2;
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

const storage = createBoundedStorage(PREFIX);

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function serialise({ queryKey, state }: Query): string {
  const data = isPaged(state.data)
    ? { pages: state.data.pages.slice(0, STORED_PAGES), pageParams: state.data.pageParams.slice(0, STORED_PAGES) }
    : state.data;
  return JSON.stringify({ queryKey, data, updatedAt: state.dataUpdatedAt } satisfies StoredQuery);
}

const prefixOf = (userId: string): string => `${PREFIX}${STORED_SHAPE}:${userId}:`;

/** Whatever is lost or cannot be stored here is fetched again. */
const ignore = (): void => undefined;

async function load(userId: string): Promise<void> {
  for (const [key, value] of await storage.entries()) {
    if (!key.startsWith(prefixOf(userId))) {
      await storage.removeItem(key);
      continue;
    }
    const { queryKey, data, updatedAt }: StoredQuery = JSON.parse(value);
    queryClient.setQueryData(queryKey, data, { updatedAt });
  }
}

/** Loads the signed-in user's stored queries, then keeps them stored until the account changes. Call it once. */
export async function restoreQueries(): Promise<void> {
  const { user } = useSession.getState();
  if (user) await load(user.id).catch(storage.clear).catch(ignore);
  // Events were missed while the app was closed, however briefly.
  void queryClient.invalidateQueries();
  const restored = new WeakSet(queryClient.getQueryCache().getAll());

  queryClient.getQueryCache().subscribe((event) => {
    const owner = useSession.getState().user;
    if (!owner || !(event.query.meta?.offline || restored.has(event.query))) return;
    const key = prefixOf(owner.id) + event.query.queryHash;
    const action = event.type === 'updated' ? event.action : null;
    const gone = event.type === 'removed' || (action?.type === 'error' && hasStatus(action.error, 404));
    if (gone) storage.removeItem(key).catch(ignore);
    else if (action?.type === 'success') storage.setItem(key, serialise(event.query)).catch(ignore);
  });

  useSession.subscribe((session, before) => {
    if (session.user?.id === before.user?.id) return;
    queryClient.clear();
    storage.clear().catch(ignore);
  });
}
