import { act, renderHook, waitFor } from '@testing-library/react-native';
import AppProviders from '@/components/common/AppProviders';
import { useLocationAccess } from './useLocationAccess';
import { usePosition } from './usePosition';

let mockStatus = 'undetermined';
jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: async () => ({ status: mockStatus }),
  requestForegroundPermissionsAsync: async () => ({ status: (mockStatus = 'granted') }),
  getCurrentPositionAsync: async () => ({ coords: { latitude: 56.3, longitude: -2.7 } }),
}));

test('allowing location in Settings gives a position to a screen that is already open', async () => {
  const { result } = renderHook(() => ({ settings: useLocationAccess(), courses: usePosition() }), {
    wrapper: AppProviders,
  });
  await waitFor(() => expect(result.current.courses.position?.status).toBe('unasked'));
  await act(result.current.settings.ask);
  await waitFor(() => expect(result.current.courses.position?.point).toEqual({ lat: 56.3, lng: -2.7 }));
});
