import AsyncStorage from '@react-native-async-storage/async-storage';
import { MAX_ENTRY_CHARACTERS, MAX_TOTAL_CHARACTERS } from '@/services/storage/boundedStorage';
import { ana } from '@/testing/user';

const ben = { ...ana, id: 'ben' };
const settle = () => new Promise((resolve) => setTimeout(resolve));

/** The app from cold, on the same storage. */
async function launch(user) {
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
  const { queryClient, restoreQueries } = await import('./queryClient');
  const { ApiError } = await import('./ApiError');
  const { signInAs } = await import('@/testing/user');
  signInAs(user);
  await restoreQueries();
  const keep = (key: string, data: unknown) =>
    queryClient.fetchQuery({ queryKey: [key], queryFn: () => data, meta: { offline: true } });
  return { queryClient, signInAs, keep, ApiError, read: (key: string) => queryClient.getQueryData([key]) };
}

beforeEach(() => AsyncStorage.clear());

test('only marked queries come back, with later changes to them, and a long list with its first pages', async () => {
  const first = await launch(ana);
  await first.keep('trip', 'as fetched');
  first.queryClient.setQueryData(['trip'], 'as changed');
  await first.keep('feed', { pages: ['a', 'b', 'c'], pageParams: [null, '1', '2'] });
  await first.queryClient.fetchQuery({ queryKey: ['search'], queryFn: () => 'passing' });

  const { read } = await launch(ana);
  expect([read('trip'), read('feed'), read('search')]).toEqual([
    'as changed',
    { pages: ['a', 'b'], pageParams: [null, '1'] },
    undefined,
  ]);
});

test("another account never sees them, and the queue's keys are left alone", async () => {
  await AsyncStorage.setItem('queue:ana:1', 'a score');
  await (await launch(ana)).keep('trip', "Ana's");
  const asBen = await launch(ben);
  expect(asBen.read('trip')).toBeUndefined();

  await asBen.keep('trip', "Ben's");
  asBen.signInAs(ana);
  await settle();
  expect(asBen.read('trip')).toBeUndefined();
  expect(await AsyncStorage.getAllKeys()).toEqual(['queue:ana:1']);
});

test('what the server no longer shows is not kept', async () => {
  const { keep, queryClient, ApiError } = await launch(ana);
  await keep('trip', 'shared');
  const queryFn = () => Promise.reject(new ApiError(404, 'not_found', 'No such trip'));
  await queryClient.prefetchQuery({ queryKey: ['trip'], queryFn, staleTime: 0, meta: { offline: true } });
  expect((await launch(ana)).read('trip')).toBeUndefined();
});

test('storage stays bounded: the oldest make room, and a huge reply is not kept', async () => {
  const first = await launch(ana);
  for (let trip = 0; trip < 6; trip++) await first.keep(`trip ${trip}`, 'x'.repeat(MAX_TOTAL_CHARACTERS / 4));
  await first.keep('huge', 'x'.repeat(MAX_ENTRY_CHARACTERS));
  const { queryClient } = await launch(ana);
  expect(
    queryClient
      .getQueryCache()
      .getAll()
      .map(({ queryKey }) => queryKey[0]),
  ).toEqual(['trip 3', 'trip 4', 'trip 5']);
});

test('an unreadable entry does not stop the app from starting', async () => {
  await (await launch(ana)).keep('trip', 'fine');
  await AsyncStorage.setItem((await AsyncStorage.getAllKeys())[0], '{"queryKey');
  expect((await launch(ana)).read('trip')).toBeUndefined();
});
