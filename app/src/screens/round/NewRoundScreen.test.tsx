import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aTee } from '@golf/core/testing/cards';
import { startSync } from '@/services/sync/connection';
import { useSession } from '@/stores/session';
import { answerApi } from '@/testing/api';
import { currentRoute, renderScreen } from '@/testing/render';
import { ana, signInAs } from '@/testing/user';
import { newId } from '@/utils/newId';
import NewRoundScreen from './NewRoundScreen';
import RecapScreen from './RecapScreen';
import ScorecardScreen from './ScorecardScreen';

const press = (name) => fireEvent.press(screen.getByLabelText(name));
const type = (name, text) => fireEvent.changeText(screen.getByLabelText(name), text);

afterEach(() => act(() => useSession.setState({ status: 'signedOut', token: null, user: null })));

test('a net match is set up, scored and read in its provisional recap', async () => {
  global.WebSocket = class {
    close() {}
  };
  const course = { id: newId(), name: 'Harbour Links', country: 'GB', holes: 18, teeSets: [aTee({ id: newId() })] };
  answerApi({ 'GET /rounds': { items: [], nextCursor: null }, [`GET /courses/${course.id}`]: course });
  signInAs(ana);
  await startSync();
  renderScreen(NewRoundScreen, { courseId: course.id });

  await screen.findByLabelText("Player's name", {}, { timeout: 20_000 });
  type("Player's name", 'Ben');
  press('Add guest');
  type('Handicap index for Ana', '+1');
  type('Handicap index for Ben', '1,4');
  ['Add Match play', 'Net'].forEach(press);
  expect(screen.getByText('Ben gets 2 strokes, on 1 and 2')).toBeTruthy();
  press('Start round');
  await waitFor(() => expect(currentRoute().name).toBe('Scorecard'));
  const { roundId } = currentRoute().params;

  screen.unmount();
  renderScreen(ScorecardScreen, { roundId });
  ['3', '3', 'Close the pad', 'Lock round', 'Lock as incomplete'].forEach(press);
  await waitFor(() => expect(currentRoute().name).toBe('Recap'));

  screen.unmount();
  renderScreen(RecapScreen, { roundId });
  expect(await screen.findByText(/^Provisional/)).toBeTruthy();
  expect(screen.getByLabelText(/Ben, gross 3, −1, net 2/)).toBeTruthy();
  expect(screen.getByText('Ben 1 up')).toBeTruthy();
  expect(screen.getByText('Nobody owes anything.')).toBeTruthy();
});
