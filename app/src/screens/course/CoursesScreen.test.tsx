import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { answerApi, refuse } from '@/testing/api';
import { renderScreen } from '@/testing/render';
import CoursesScreen from './CoursesScreen';

jest.mock('expo-location', () => ({ getForegroundPermissionsAsync: async () => ({ status: 'denied' }) }));

const brora = {
  id: 'b',
  name: 'Brora',
  town: null,
  region: 'Scotland',
  lat: 58,
  lng: -3.8,
  teeSets: [],
  favourite: false,
};
const page = (...items: object[]) => ({ items, nextCursor: null });
const lists = {
  'GET /courses': page(brora),
  'GET /courses/favourites': page(),
  'GET /courses/played': page(),
  'GET /courses/credits': page(),
};

test("with location denied no position is sent, and the hint opens the phone's settings", async () => {
  const requests = answerApi(lists);
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  renderScreen(CoursesScreen);
  fireEvent.press(await screen.findByRole('button', { name: 'Settings' }));
  expect(openSettings).toHaveBeenCalled();
  expect(await screen.findByText('Brora')).toBeTruthy();
  expect(requests.find(({ route }) => route === 'GET /courses')!.config.params).toEqual({ q: '' });
});

test('a heart that the server refuses goes back, and says why', async () => {
  answerApi({ ...lists, 'PUT /courses/b/favourite': refuse(429, 'Too many requests') });
  renderScreen(CoursesScreen);
  fireEvent.press(await screen.findByRole('button', { name: 'Save Brora as a favourite' }));
  expect(await screen.findByText('Too many requests')).toBeTruthy();
  expect(await screen.findByRole('button', { name: 'Save Brora as a favourite' })).toBeTruthy();
});
