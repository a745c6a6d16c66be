import { fireEvent, screen } from '@testing-library/react-native';
import { answerApi, refuse } from '@/testing/api';
import { renderScreen } from '@/testing/render';
import PlannerTab from './PlannerTab';

const trip = { locationName: 'St Andrews', lat: 56.34, lng: -2.8, startDate: '2027-05-01', endDate: '2027-05-04' };

test('an unverified suggestion is marked, and carries its warning into the itinerary', async () => {
  const idea = {
    type: 'meal',
    title: 'The Creel',
    notes: 'Seafood.',
    placeName: null,
    lat: null,
    lng: null,
    verified: false,
  };
  const requests = answerApi({ 'POST /planner': { source: 'model', suggestions: [idea], credits: [] } });
  const onAdd = jest.fn();
  renderScreen(() => <PlannerTab trip={trip} onAdd={onAdd} />);
  fireEvent.press(screen.getByText('Somewhere for dinner'));
  fireEvent.press(await screen.findByRole('button', { name: 'Add The Creel to the itinerary' }));
  expect(requests[0].body).toEqual({ ...trip, prompt: 'Somewhere for dinner' });
  expect(screen.getByText(/^Unverified/)).toBeTruthy();
  expect(onAdd.mock.calls[0][0].notes).toMatch(/^Unverified.*Seafood\.$/);
});

test.each([{}, { 'POST /planner': refuse(503) }])('a failure says so and keeps the prompt (%#)', async (routes) => {
  answerApi(routes);
  renderScreen(() => <PlannerTab trip={trip} />);
  fireEvent.changeText(screen.getByLabelText(/looking for near St Andrews/), 'A rainy day');
  fireEvent.press(screen.getByRole('button', { name: 'Suggest' }));
  expect(await screen.findByText('Planner unavailable')).toBeTruthy();
  expect(screen.getByDisplayValue('A rainy day')).toBeTruthy();
});
