import { fireEvent, screen } from '@testing-library/react-native';
import { answerApi } from '@/testing/api';
import { currentRoute, renderScreen } from '@/testing/render';
import HomeScreen from './HomeScreen';

test('a new account is asked to start its first round', async () => {
  answerApi({ 'GET /rounds': { items: [], nextCursor: null } });
  renderScreen(HomeScreen);
  await screen.findByText('No rounds yet — start your first');
  fireEvent.press(screen.getByRole('button', { name: 'New round' }));
  expect(currentRoute().name).toBe('NewRound');
});
