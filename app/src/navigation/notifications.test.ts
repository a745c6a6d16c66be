import { act, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { queryClient } from '@/services/api/queryClient';
import { tripKeys } from '@/services/api/trips';
import { announceEvent } from '@/services/sync/events';
import { useSync } from '@/stores/sync';
import { currentRoute, renderScreen } from '@/testing/render';
import { ana, signInAs } from '@/testing/user';
import { startNotifications } from './notifications';

const native = jest.mocked(Notifications);
const scheduled = () => native.scheduleNotificationAsync.mock.calls.map(([request]) => request);
const inHours = (hours: number) => new Date(Date.now() + hours * 3_600_000).toISOString();

beforeAll(startNotifications);
beforeEach(() => native.scheduleNotificationAsync.mockClear());

test('an invitation raises a notification, and a tap opens the trip even before the app is ready', async () => {
  announceEvent({ type: 'trip.invited', tripId: 'fife', tripName: 'Fife in May' });
  await waitFor(() => expect(scheduled()).toMatchObject([{ content: { body: 'Fife in May' } }]));

  const [[onTap]] = native.addNotificationResponseReceivedListener.mock.calls;
  onTap({ notification: { request: scheduled()[0] } });
  renderScreen(() => null);
  await act(async () => {});
  expect(currentRoute()).toMatchObject({ name: 'Trip', params: { tripId: 'fife' } });
});

test("a lock is announced to the round's players, not to its host or the rest of the trip", async () => {
  signInAs(ana);
  const rounds = {
    hosted: { hostId: ana.id, myVisibility: 'private' },
    watched: { hostId: 'ben', myVisibility: null },
    played: { hostId: 'ben', myVisibility: 'private' },
  };
  useSync.setState({ rounds });
  for (const roundId of Object.keys(rounds))
    announceEvent({ type: 'round.locked', roundId, tripId: null, courseName: roundId });
  await waitFor(() => expect(scheduled()).toMatchObject([{ content: { body: 'played' } }]));
});

test('coming tee times are scheduled, and cancelled when the trips are cleared', async () => {
  const [leaveAt, startAt] = [inHours(3), inHours(28)];
  const teeTime = { status: 'draft', time: '08:10', courseName: 'Harbour Links', startAt, leave: null };
  const myTeeTimes = [
    teeTime,
    { ...teeTime, leave: { at: leaveAt } },
    { ...teeTime, startAt: inHours(0.5) },
    { ...teeTime, status: 'in_progress' },
  ];
  queryClient.setQueryData(tripKeys.list('upcoming'), {
    pages: [{ items: [{ id: 'fife', myTeeTimes }] }],
    pageParams: [null],
  });
  await waitFor(() =>
    expect(scheduled()).toMatchObject([
      {
        content: { title: 'Time to leave for your tee time', body: '08:10 at Harbour Links' },
        trigger: { date: Date.parse(leaveAt) },
      },
      { content: { title: 'You tee off in an hour' }, trigger: { date: Date.parse(startAt) - 3_600_000 } },
    ]),
  );

  native.cancelAllScheduledNotificationsAsync.mockClear();
  queryClient.clear();
  await waitFor(() => expect(native.cancelAllScheduledNotificationsAsync).toHaveBeenCalled());
  expect(scheduled()).toHaveLength(2);
});
