import { tripBoard } from '@golf/core/trips/boards';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { captureRef } from 'react-native-view-shot';
import { shareFile } from '@/services/storage/shareFile';
import { renderScreen } from '@/testing/render';
import { fifeWeek, fifeWeekResults } from '@/testing/trip';
import { headlineOf } from './posterWords';
import StandingsShareDialog from './StandingsShareDialog';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => '/tmp/ReactNative/poster.jpg') }));
jest.mock('@/services/storage/shareFile', () => ({ shareFile: jest.fn() }));

const leader = (name: string, toPar = -2) => ({ name, rank: 1, toPar });

function share(trip = {}, row = {}) {
  const rows = [{ ...tripBoard(fifeWeekResults, 'gross')[0], ...row }];
  const board = { period: 'Overall', metricLabel: 'Gross', settled: true, onDismiss() {} };
  renderScreen(() => <StandingsShareDialog {...board} trip={{ ...fifeWeek, ...trip }} rows={rows} />);
  return screen.getByTestId('poster', { includeHiddenElements: true });
}

it('captures the poster once it is laid out, with no signal, and shares that file', async () => {
  const poster = share();
  const button = () => screen.getByRole('button', { name: 'Share image' });
  expect(button()).toBeDisabled();

  fireEvent(poster, 'layout', { nativeEvent: { layout: { width: 360, height: 400 } } });
  await waitFor(() => expect(button()).toBeEnabled());
  expect(captureRef).toHaveBeenCalledWith(expect.anything(), expect.objectContaining({ result: 'tmpfile' }));
  fireEvent.press(button());
  const file = { name: 'Fife Week standings.jpg', mimeType: 'image/jpeg', uri: '/tmp/ReactNative/poster.jpg' };
  await waitFor(() => expect(shareFile).toHaveBeenCalledWith(file));
});

it.each([
  ['2099-05-01', /Ana leads/],
  ['2020-05-01', /Ana wins/],
])('with every round locked, names a winner only once the last day, %s, has come', (endDate, headline) => {
  expect(share({ endDate })).toHaveTextContent(headline);
});

it('marks a pick-up as the leaderboard does', () => {
  expect(share({}, { total: 7, pickedUp: true, holesPlayed: 1 })).toHaveTextContent(/1 hole7\*/);
});

it.each([
  [[leader('Ana')], true, 'Ana wins on −2'],
  [[leader('Ana', 0), leader('Ben', 0)], true, 'Ana and Ben tie on level par'],
  [['A', 'B', 'C', 'D'].map((name) => leader(name, 3)), false, '4 players lead on +3'],
  [[{ name: 'Ana', rank: null, toPar: null }], true, null],
])('words the headline of %j', (rows, final, headline) => {
  expect(headlineOf(rows, final)).toBe(headline);
});
