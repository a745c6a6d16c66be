import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { renderScreen } from '@/testing/render';
import RouteMap from './RouteMap';

const mockMapbox = {
  setAccessToken: jest.fn(async () => null),
  setTelemetryEnabled: jest.fn(),
  StyleURL: { Outdoors: 'outdoors', Dark: 'dark' },
  ...Object.fromEntries(['MapView', 'Camera', 'MarkerView', 'ShapeSource', 'LineLayer'].map((name) => [name, name])),
};
jest.mock('@rnmapbox/maps', () => ({ __esModule: true, default: mockMapbox }));

const stops = [
  { id: 'a', title: 'Airport', lat: 55.95, lng: -3.37 },
  { id: 'b', title: 'First tee', lat: 56.35, lng: -2.81 },
];
const Route = () => <RouteMap stops={stops} />;

function buildWith({ token, module }: { token: string; module: object | undefined }) {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = token;
  NativeModules.RNMBXModule = module;
  mockMapbox.setAccessToken.mockClear();
}

test.each([
  { token: '', module: {} },
  { token: 'pk.test', module: undefined },
])('with %j the outline is drawn and Mapbox is never started', async (build) => {
  buildWith(build);
  renderScreen(Route);
  fireEvent(screen.getByTestId('outline-map'), 'layout', { nativeEvent: { layout: { width: 358 } } });
  fireEvent.press(await screen.findByRole('button', { name: 'Pin: First tee' }));
  expect(await screen.findByText('2. First tee')).toBeTruthy();
  expect(mockMapbox.setAccessToken).not.toHaveBeenCalled();
});

test('with a token and the module, Mapbox draws the pins and the line with its telemetry off', async () => {
  buildWith({ token: 'pk.test', module: {} });
  renderScreen(Route);
  fireEvent.press(await screen.findByRole('button', { name: 'Pin: Airport' }));
  expect(screen.getByText('1. Airport')).toBeTruthy();
  expect(mockMapbox.setAccessToken).toHaveBeenCalledWith('pk.test');
  expect(mockMapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
  expect(screen.UNSAFE_getByProps({ id: 'route' }).props.shape.coordinates).toEqual([
    [-3.37, 55.95],
    [-2.81, 56.35],
  ]);

  act(() => onlineManager.setOnline(false));
  expect(await screen.findByText('You are offline, so this is an outline map.')).toBeTruthy();
  await act(async () => onlineManager.setOnline(true));
});
