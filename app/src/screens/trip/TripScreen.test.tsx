import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { queryClient } from '@/services/api/queryClient';
import { tripKeys } from '@/services/api/trips';
import { answerApi } from '@/testing/api';
import { renderScreen } from '@/testing/render';
import { fifeWeek, fifeWeekResults, uuid } from '@/testing/trip';
import { ana } from '@/testing/user';
import DayOrderScreen from './DayOrderScreen';
import FoursomesScreen from './FoursomesScreen';
import LinkRoundScreen from './LinkRoundScreen';
import TripScreen from './TripScreen';

const tripId = fifeWeek.id;
const path = `/trips/${tripId}`;
const empty = { items: [], nextCursor: null };

function serveTrip(routes = {}) {
  return answerApi({
    [`GET ${path}`]: fifeWeek,
    [`GET ${path}/results`]: fifeWeekResults,
    [`GET ${path}/rounds`]: empty,
    [`GET ${path}/feed`]: empty,
    ...routes,
  });
}

test('a trip opens on the next tee time and the itinerary, and hands directions to the maps app', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  serveTrip();
  renderScreen(TripScreen, { tripId });

  await screen.findByText('With Ben');
  expect(screen.getByText('Leave by 07:20')).toBeOnTheScreen();
  expect(await screen.findByText('25 min drive (estimate)')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Directions to The Ship Inn' }));
  expect(openUrl).toHaveBeenCalledWith(
    Platform.OS === 'ios' ? 'https://maps.apple.com/?daddr=56.19,-2.8&dirflg=d' : 'geo:56.19,-2.8?q=56.19,-2.8',
  );
});

test('the other tabs show the players, the leaderboard and the feed', async () => {
  serveTrip();
  renderScreen(TripScreen, { tripId, tab: 'group' });
  await screen.findByText('4 players');

  fireEvent.press(screen.getByRole('tab', { name: 'Rounds' }));
  await screen.findByRole('button', { name: '2, Ben, +3, 39 strokes, 9 holes' });
  fireEvent.press(screen.getByRole('radio', { name: 'Net' }));
  expect(screen.getByRole('button', { name: 'T1, Ben, −3, 33 strokes, 9 holes' })).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('tab', { name: 'Feed' }));
  await screen.findByText('Start the banter');
});

test('two taps swap players between groups, which keep their slots', async () => {
  const save = `PUT ${path}/tee-sheets/${uuid(2)}`;
  const requests = serveTrip({ [save]: fifeWeek });
  renderScreen(FoursomesScreen, { tripId });

  fireEvent.press(await screen.findByText('Ben'));
  fireEvent.press(screen.getByText('Dev'));
  fireEvent.press(screen.getByRole('button', { name: 'Save groups' }));
  await screen.findByText('Groups saved');
  expect(requests.find(({ route }) => route === save)?.body).toMatchObject({
    groups: [
      { id: uuid(30), memberIds: [uuid(10), uuid(13)] },
      { id: uuid(31), memberIds: [uuid(12), uuid(11)] },
    ],
  });
});

test('an arrow moves an item within its day', async () => {
  const save = `PUT ${path}/days/${fifeWeek.startDate}/order`;
  const requests = serveTrip({ [save]: fifeWeek });
  renderScreen(DayOrderScreen, { tripId, day: fifeWeek.startDate });

  fireEvent.press(await screen.findByRole('button', { name: 'Move Lunch up' }));
  await waitFor(() =>
    expect(requests.find(({ route }) => route === save)?.body).toEqual({ itemIds: [uuid(21), uuid(20)] }),
  );
});

test('a round to link is found behind pages of rounds that others hosted', async () => {
  const round = { tripId: null, courseName: 'Gorse Hollow', date: '2026-06-01', players: [] };
  const pages = ['ben', 'ben', 'ben', ana.id].map((hostId, at) => ({
    items: [{ ...round, id: uuid(50 + at), hostId }],
    nextCursor: hostId === ana.id ? null : `after ${at}`,
  }));
  serveTrip({ 'GET /rounds': () => pages.shift() });
  renderScreen(LinkRoundScreen, { tripId });
  expect(await screen.findByRole('button', { name: /^Link Gorse Hollow/ })).toBeOnTheScreen();
});

test('a member who is looking at the cup when it is ended goes back to the leaderboard', async () => {
  const trip = { ...fifeWeek, access: 'member' };
  serveTrip({ [`GET ${path}`]: { ...trip, cupTeamNames: ['Blues', 'Reds'] } });
  renderScreen(TripScreen, { tripId, tab: 'rounds' });
  fireEvent.press(await screen.findByRole('tab', { name: 'Cup' }));
  act(() => void queryClient.setQueryData(tripKeys.trip(tripId), trip));
  expect(await screen.findByRole('tab', { name: 'Leaderboard', selected: true })).toBeOnTheScreen();
});
