import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { z } from 'zod';
import { useForm } from '@/hooks/useForm';
import { navigationRef } from '@/navigation/navigationRef';
import { api } from '@/services/api/client';
import { answerApi, refuse } from '@/testing/api';
import { currentRoute, renderScreen } from '@/testing/render';
import DateField from './DateField';
import FormLayout from './FormLayout';
import TextField from './TextField';

const schema = z.object({ name: z.string().trim().min(1, 'Must not be empty'), day: z.string() });

function OutingScreen({ navigation }) {
  const form = useForm({
    schema,
    initial: { name: '', day: '2027-05-01' },
    onSubmit: (body) => api.post('/outings', body).then(() => navigation.replace('Tabs')),
  });
  return (
    <FormLayout title="Outing" form={form} submitLabel="Save">
      <TextField label="Name" {...form.text('name')} />
      <DateField label="Day" value={form.values.day} onChange={(day) => form.set({ day })} />
    </FormLayout>
  );
}

const press = (name: string | RegExp) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

test("the schema's, the server's and the network's failures each show, and keep what was typed", async () => {
  renderScreen(OutingScreen);
  await press('Save');
  screen.getByText('Must not be empty');

  fireEvent.changeText(screen.getByLabelText('Name'), 'Fife');
  expect(screen.queryByText('Must not be empty')).toBeNull();
  await press('Save');
  await screen.findByText(/No connection/);

  answerApi({ 'POST /outings': refuse(400, 'name: Is taken', 'name') });
  await press('Save');
  await screen.findByText('Is taken');
  screen.getByDisplayValue('Fife');
});

test("the system's picker sets the day, a double tap saves once, and a saved form leaves with no question", async () => {
  const requests = answerApi({ 'POST /outings': {} });
  renderScreen(OutingScreen);
  fireEvent.changeText(screen.getByLabelText('Name'), ' Fife ');
  if (Platform.OS === 'android') await press(/^Day/);
  const picker =
    Platform.OS === 'android'
      ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0]
      : screen.getByLabelText('Day').props;
  act(() => picker.onValueChange({}, new Date(2027, 5, 2, 23, 30)));

  const save = screen.getByRole('button', { name: 'Save' });
  await act(async () => [fireEvent.press(save), fireEvent.press(save)]);
  expect(requests.map(({ body }) => body)).toEqual([{ name: 'Fife', day: '2027-06-02' }]);
  expect(currentRoute().name).toBe('Tabs');
});

test('leaving with typed text asks first', async () => {
  renderScreen(OutingScreen);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Fife');
  const leave = () => act(() => navigationRef.reset({ routes: [{ name: 'Tabs' }] }));
  leave();
  await press('Keep editing');
  screen.getByDisplayValue('Fife');
  leave();
  await press('Discard');
  expect(currentRoute().name).toBe('Tabs');
});
