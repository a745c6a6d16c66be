import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { captureRef } from 'react-native-view-shot';
import { shareFile } from '@/services/storage/shareFile';
import { renderScreen } from '@/testing/render';
import { headlineOf } from './posterWords';
import StandingsShareDialog from './StandingsShareDialog';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => '/tmp/ReactNative/poster.jpg') }));
jest.mock('@/services/storage/shareFile', () => ({ shareFile: jest.fn() }));

const leader = (name: string, toPar = -2) => ({ name, rank: 1, toPar });

it('captures the poster once it is laid out, with no signal, and shares that file', async () => {
  const trip = { tripId: 'trip', title: 'Fife', subtitle: 'June', metricLabel: 'Net', onDismiss() {} };
  renderScreen(() => <StandingsShareDialog {...trip} rows={[leader('Ana')]} final />);
  const share = () => screen.getByRole('button', { name: 'Share image' });
  expect(share()).toBeDisabled();

  const poster = screen.getByTestId('poster', { includeHiddenElements: true });
  fireEvent(poster, 'layout', { nativeEvent: { layout: { width: 360, height: 400 } } });
  await waitFor(() => expect(share()).toBeEnabled());
  expect(captureRef).toHaveBeenCalledWith(expect.anything(), expect.objectContaining({ result: 'tmpfile' }));
  fireEvent.press(share());
  const file = { name: 'Fife standings.jpg', mimeType: 'image/jpeg', uri: '/tmp/ReactNative/poster.jpg' };
  await waitFor(() => expect(shareFile).toHaveBeenCalledWith(file));
});

it.each([
  [[leader('Ana')], true, 'Ana wins on −2'],
  [[leader('Ana', 0), leader('Ben', 0)], true, 'Ana and Ben tie on level par'],
  [['A', 'B', 'C', 'D'].map((name) => leader(name, 3)), false, '4 players lead on +3'],
  [[{ name: 'Ana', rank: null, toPar: null }], true, null],
])('words the headline of %j', (rows, final, headline) => {
  expect(headlineOf(rows, final)).toBe(headline);
});
