import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { picker } from '@/testing/phoneMedia';
import { renderScreen } from '@/testing/render';
import AddMediaDialog from './AddMediaDialog';

jest.mock('expo-image-picker', () => jest.requireActual('@/testing/phoneMedia').picker);

it.each([
  ['Take a photo', picker.requestCameraPermissionsAsync, /may not use the camera/],
  ['Choose from library', picker.requestMediaLibraryPermissionsAsync, /may not open your photos/],
])('explains a refusal of "%s", with a way to Settings', async (choice, request, explanation) => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockClear().mockResolvedValue();
  request.mockResolvedValueOnce({ granted: false });
  renderScreen(() => <AddMediaDialog album={{ roundId: 'round' }} hole={7} onDismiss={() => {}} />);
  fireEvent.press(screen.getByText(choice));
  await screen.findByText(explanation);
  fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }));
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
  expect(picker.launchImageLibraryAsync).not.toHaveBeenCalled();
});
