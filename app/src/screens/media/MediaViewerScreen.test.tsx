import { act, fireEvent, screen } from '@testing-library/react-native';
import { answerApi } from '@/testing/api';
import { renderScreen } from '@/testing/render';
import { ana } from '@/testing/user';
import MediaViewerScreen from './MediaViewerScreen';

const mockListeners = new Map();
const mockPlayer = {
  status: 'loading',
  play: jest.fn(),
  addListener: (name, listener) => (mockListeners.set(name, listener), { remove() {} }),
};
jest.mock('expo-video', () => ({ VideoView: 'VideoView', useVideoPlayer: () => mockPlayer }));

const shared = { roundId: 'round', courseName: 'Harbour Links', day: '2026-06-01', width: 400, height: 300 };
const items = [
  { ...shared, id: 'drive', kind: 'photo', hole: 2, ownerId: ana.id, ownerName: 'Ana', url: '/media/drive' },
  { ...shared, id: 'putt', kind: 'video', hole: 7, ownerId: 'ben', ownerName: 'Ben', url: '/media/putt' },
];

it('offers changes on one’s own media only, and plays a video once it is ready', async () => {
  answerApi({ 'GET /rounds/round/media': { items, nextCursor: null } });
  renderScreen(MediaViewerScreen, { mediaId: 'drive', roundId: 'round' });
  await screen.findByText('Hole 2 · Harbour Links');
  expect(screen.getByRole('button', { name: 'Delete' })).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Next' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Play' }));
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  expect(mockPlayer.play).not.toHaveBeenCalled();
  act(() => mockListeners.get('statusChange')({ status: 'readyToPlay' }));
  expect(mockPlayer.play).toHaveBeenCalledTimes(1);
  act(() => mockListeners.get('playToEnd')());
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});
