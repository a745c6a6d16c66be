import { ana } from '@/testing/user';
import AsyncStorage from '@react-native-async-storage/async-storage';

const mockDisk = new Map<string, string>();
const mockSystem = { task: null, options: null, refusal: null, inExpoGo: false, watcher: null };

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => mockSystem.inExpoGo }));
jest.mock('expo-task-manager', () => ({ defineTask: (_name, task) => (mockSystem.task = task) }));
jest.mock('expo-location', () => ({
  Accuracy: {},
  ActivityType: {},
  startLocationUpdatesAsync: async (_name, options) => {
    if (mockSystem.refusal) throw mockSystem.refusal;
    mockSystem.options = options;
  },
  watchPositionAsync: async (_options, watcher) => {
    mockSystem.watcher = watcher;
    return { remove: () => (mockSystem.watcher = null) };
  },
  hasStartedLocationUpdatesAsync: async () => mockSystem.options !== null,
  stopLocationUpdatesAsync: async () => (mockSystem.options = null),
}));
jest.mock('expo-file-system', () => ({
  Paths: {},
  File: function (_folder, name) {
    return {
      exists: mockDisk.has(name),
      create: () => mockDisk.set(name, ''),
      write: (text, { append }) => mockDisk.set(name, (append ? mockDisk.get(name) : '') + text),
      text: async () => mockDisk.get(name),
      delete: () => mockDisk.delete(name),
    };
  },
}));

/** A new process, in which only the modules have loaded. */
async function launch(user = ana) {
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
  (await import('@/testing/user')).signInAs(user);
  return import('./tracking');
}

/** The system hands over fixes of a run due north, 100 m and 30 s apart. */
function deliver(...steps: number[]) {
  const locations = steps.map((step) => ({
    coords: { latitude: 56 + (step * 100) / 111_195, longitude: -3, accuracy: 5 },
    timestamp: Date.now() + step * 30_000,
  }));
  if (mockSystem.watcher) return locations.forEach((location) => mockSystem.watcher(location));
  return mockSystem.task({ data: { locations } });
}

beforeEach(async () => {
  mockDisk.clear();
  Object.assign(mockSystem, { options: null, refusal: null });
  await AsyncStorage.clear();
});

test('tracking goes on in the background, and survives being killed in the middle of a write', async () => {
  const first = await launch();
  await first.startTracking(ana.id, 'running');
  expect(mockSystem.options).toMatchObject({ foregroundService: {}, pausesUpdatesAutomatically: false });
  await deliver(-20, 0, 1, 2);
  expect(first.useTracking.getState().track.distanceM).toBeCloseTo(200, 0);
  for (const [name, text] of mockDisk) mockDisk.set(name, `${text}\n{"lat":56.0`);

  await launch();
  await deliver(3, 4);

  const reopened = await launch();
  await reopened.resumeTracking();
  await deliver(5);
  const { outing, track } = reopened.useTracking.getState();
  const activity = reopened.activityOf(outing, track, 'private');
  expect(activity).toMatchObject({ id: first.useTracking.getState().outing.id, type: 'running', distanceM: 500 });
  expect(activity.path.coordinates).toHaveLength(6);
});

test('another account finds the GPS stopped and the path erased', async () => {
  await (await launch()).startTracking(ana.id, 'cycling');
  await deliver(0, 1);
  const asBen = await launch({ ...ana, id: 'ben' });
  await asBen.resumeTracking();
  expect([asBen.useTracking.getState().outing, mockSystem.options, mockDisk.size]).toEqual([null, null, 0]);
});

test('a start that the system refuses leaves nothing running, and a refused resume keeps the path', async () => {
  const app = await launch();
  mockSystem.refusal = new Error('Location services are disabled');
  await expect(app.startTracking(ana.id, 'skiing')).rejects.toThrow('disabled');
  expect(app.useTracking.getState().outing).toBeNull();

  mockSystem.refusal = null;
  await app.startTracking(ana.id, 'skiing');
  await deliver(0, 1);
  mockSystem.refusal = new Error('Location services are disabled');
  const reopened = await launch();
  await reopened.resumeTracking();
  expect(reopened.useTracking.getState()).toMatchObject({
    problem: 'Location services are disabled',
    track: { points: { length: 2 } },
  });
});

it('tracks in Expo Go, which has no background location', async () => {
  const expoGo = jest.replaceProperty(mockSystem, 'inExpoGo', true);
  const { startTracking, discardTracking, useTracking } = await launch();
  await startTracking(ana.id, 'running');
  await deliver(1, 2, 3);
  expect(useTracking.getState().track.distanceM).toBeCloseTo(200, -1);
  await discardTracking();
  expect(mockSystem.watcher).toBeNull();
  expoGo.restore();
});
