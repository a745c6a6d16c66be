import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { startRound } from '@/services/rounds/roundActions';
import { startSync } from '@/services/sync/connection';
import { useSession } from '@/stores/session';
import { currentRoute, renderScreen } from '@/testing/render';
import { ana, signInAs } from '@/testing/user';
import { newId } from '@/utils/newId';
import ScorecardScreen from './ScorecardScreen';

const press = (name) => fireEvent.press(screen.getByLabelText(name));

afterEach(() => act(() => useSession.setState({ status: 'signedOut', token: null, user: null })));

test('with no signal, a wolf round is scored, stored and locked', async () => {
  global.WebSocket = class {
    close() {}
  };
  signInAs(ana);
  await startSync();
  expect(NetInfo.configure.mock.calls[0][0].reachabilityUrl).toBe('http://localhost:3000/health');

  const tee = {
    id: newId(),
    name: 'White',
    pars: Array(9).fill(4),
    rating: null,
    slope: null,
    strokeIndex: null,
    yardages: null,
  };
  const players = ['Ana', 'Ben', 'Cara', 'Dev'].map((guestName, at) => ({
    id: newId(),
    seat: at + 1,
    guestName,
    userId: at === 0 ? ana.id : null,
  }));
  const sideGames = [{ id: newId(), type: 'wolf', stake: 1, config: {} }];
  const roundId = startRound(
    { id: newId(), name: 'Harbour Links' },
    { date: '2026-06-01', holes: 'all', teeSetId: tee.id, tees: [tee], players, sideGames },
  );
  renderScreen(ScorecardScreen, { roundId });

  press('Lone wolf');
  ['3', '4', '4', '5'].forEach(press);
  expect(screen.getByLabelText('Ana, total 3, −1')).toBeTruthy();
  expect(screen.getByText(/Ana \+3, Ben −1, Cara −1, Dev −1/)).toBeTruthy();
  expect(screen.getByText('Ben is the wolf on 2. Partner or lone?')).toBeTruthy();
  expect(await screen.findByText('Offline · 6 waiting', {}, { timeout: 20_000 })).toBeTruthy();
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(`queue:${ana.id}:`))).toHaveLength(6);

  press('Close the pad');
  press('Lock round');
  press('Lock as incomplete');
  await waitFor(() => expect(currentRoute()).toMatchObject({ name: 'Recap', params: { roundId } }));
});
