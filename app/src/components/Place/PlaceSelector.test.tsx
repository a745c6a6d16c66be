import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { answerApi } from '@/testing/api';
import { renderScreen } from '@/testing/render';
import PlaceSelector from './PlaceSelector';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: async () => ({ status: 'undetermined' }),
  requestForegroundPermissionsAsync: async () => ({ status: 'granted' }),
  getCurrentPositionAsync: async () => ({ coords: { latitude: 56.3, longitude: -2.7 } }),
}));

function nameOwnPlace() {
  const onChange = jest.fn();
  renderScreen(() => <PlaceSelector label="Place" value={null} onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Place: Choose a place' }));
  fireEvent.changeText(screen.getByLabelText('Search places'), 'Harbour Inn');
  fireEvent.press(screen.getByText('Add “Harbour Inn” yourself'));
  return { onChange, where: screen.getByLabelText('Its town, coordinates or map link') };
}

test('a place of your own is placed by its town', async () => {
  const crail = {
    id: 'c',
    kind: 'town',
    name: 'Crail',
    detail: 'Scotland',
    town: 'Crail',
    country: 'GB',
    lat: 56.26,
    lng: -2.63,
  };
  answerApi({ 'GET /places': { items: [crail], credits: [], serviceDown: true } });
  const { onChange, where } = nameOwnPlace();
  fireEvent.changeText(where, 'crail');
  expect(await screen.findByText(/full place search is offline/)).toBeTruthy();
  fireEvent.press(screen.getByText('Crail'));
  expect(onChange).toHaveBeenCalledWith(expect.objectContaining({ name: 'Harbour Inn', lat: 56.26, lng: -2.63 }));
});

test('with no signal it is placed by pasted coordinates', async () => {
  const { onChange, where } = nameOwnPlace();
  fireEvent.changeText(where, 'crail');
  expect(await screen.findByText(/You are offline/)).toBeTruthy();
  fireEvent.changeText(where, '56,26 -2,63');
  fireEvent.press(screen.getByText('Use these coordinates'));
  expect(onChange).toHaveBeenCalledWith({ name: 'Harbour Inn', lat: 56.26, lng: -2.63 });
});

test("or by the phone's position", async () => {
  const { onChange } = nameOwnPlace();
  fireEvent.press(screen.getByText('Use my position'));
  await waitFor(() => expect(onChange).toHaveBeenCalledWith({ name: 'Harbour Inn', lat: 56.3, lng: -2.7 }));
});
