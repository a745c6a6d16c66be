import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';
import { queryClient } from '@/services/api/queryClient';
import { enqueue } from '@/services/sync/connection';
import { signOut, startSession } from '@/stores/session';
import { answerApi } from '@/testing/api';
import { currentRoute } from '@/testing/render';
import { ana } from '@/testing/user';
import App from './App';
import { startApp } from './startApp';

jest.mock('@/services/sync/socket', () => ({ createSocket: () => ({ reconnect() {}, close() {} }) }));
jest.mock('expo-location', () => ({ Accuracy: {}, getForegroundPermissionsAsync: async () => ({ status: 'denied' }) }));

const NO_ITEMS = { items: [], nextCursor: null };
const SLOW = { timeout: 40_000 };
const signIn = () => act(() => startSession({ token: 'token', user: ana }));
const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }, SLOW));
const linkListeners = () => jest.mocked(Linking.addEventListener).mock.calls.map(([, listener]) => listener);

beforeAll(startApp);
beforeEach(() =>
  answerApi({ 'GET /me': ana, 'GET /rounds': NO_ITEMS, 'GET /trips': NO_ITEMS, 'GET /activities': NO_ITEMS }),
);
afterEach(() => act(signOut));

test('a golfer goes from Home to Settings, changes their units and comes back', async () => {
  const inMetres = { ...ana, units: 'm' };
  await signIn();
  render(<App />);
  await screen.findByText('No rounds yet — start your first', {}, SLOW);
  screen.getByRole('button', { name: 'Start round' });

  await press('Settings');
  const metres = await screen.findByRole('radio', { name: 'Metres and km' }, SLOW);
  const requests = answerApi({ 'PATCH /me': inMetres, 'GET /me': inMetres });
  fireEvent.press(metres);
  await waitFor(() => expect(requests[0]).toMatchObject({ route: 'PATCH /me', body: { units: 'm' } }));
  expect(metres).toBeChecked();
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  if (Platform.OS === 'android') act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  else await press('Back');
  expect(currentRoute().name).toBe('Home');
});

test("a link opened while signed out carries on after sign-in, whatever the provider's own link", async () => {
  render(<App />);
  for (const url of ['golftrips://activity', 'golftrips://sign-in?code=1']) linkListeners()[0]({ url });
  await signIn();
  await screen.findByText('No activities yet', {}, SLOW);
});

test('a crash shows the error screen, keeps what is unsent, and leads back to Home', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await signIn();
  render(<App />);
  await screen.findByText('No rounds yet — start your first', {}, SLOW);
  const cell = { id: 'unsent-five', roundPlayerId: 'seat', hole: 7, strokes: 5, updatedAt: new Date().toISOString() };
  act(() => enqueue({ kind: 'score', roundId: 'round', cell }, 'Ana, hole 7: 5'));

  const broken = { id: 'broken', status: 'locked', players: null };
  act(() => void queryClient.setQueryData(['rounds', 'mine'], { pages: [{ items: [broken] }], pageParams: [null] }));
  await screen.findByText('Something went wrong');
  await waitFor(() => expect(queryClient.isFetching({ queryKey: ['rounds'] })).toBe(0));
  await press('Back to Home');
  await screen.findByText('No rounds yet — start your first', {}, SLOW);
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).toContain('unsent-five');
  logged.mockRestore();
});
