import Bugsnag from '@bugsnag/expo';
import { reportCrash, startCrashReports } from './crashReports';

jest.mock('expo-secure-store', () => ({ getItem: () => null, setItem: () => {} }));
// The real client builds each report. Only its last step, the upload, is replaced.
const mockReports = [];
jest.mock('@bugsnag/delivery-expo', () => () => ({
  sendEvent: (report) => mockReports.push(report),
  sendSession: (report) => mockReports.push(report),
}));

test('Bugsnag starts only with a key, and its reports name nobody', async () => {
  await startCrashReports();
  reportCrash(new Error('Unheard'));
  expect(Bugsnag.isStarted()).toBe(false);

  process.env.EXPO_PUBLIC_BUGSNAG_KEY = '0'.repeat(32);
  await startCrashReports();
  delete process.env.EXPO_PUBLIC_BUGSNAG_KEY;
  reportCrash(new TypeError('No seat for Ana Lopez'));
  await new Promise((resolve) => setTimeout(resolve));

  expect(mockReports).toHaveLength(1);
  const [event] = JSON.parse(JSON.stringify(mockReports[0].events));
  expect(event.exceptions[0].errorClass).toBe('TypeError');
  expect(event.exceptions[0].stacktrace).not.toHaveLength(0);
  expect([event.user, event.device.id, event.breadcrumbs]).toEqual([{}, undefined, []]);
  expect(JSON.stringify(event)).not.toContain('Ana Lopez');
});
