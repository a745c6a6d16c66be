import { disk } from '@/testing/phoneMedia';
import { shareAsync } from 'expo-sharing';
import { shareFile } from './shareFile';

jest.mock('expo-file-system', () => jest.requireActual('@/testing/phoneMedia').fileSystem);
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

beforeEach(() => disk.clear());

it('shares content under a name that cannot leave the cache', async () => {
  const name = '../Málaga 50%: #1?.csv';
  await shareFile({ name, mimeType: 'text/csv', content: new Uint8Array([1, 2]) });
  const uri = 'file:///cache/..-Málaga 50-- -1-.csv';
  expect(disk.get(uri)).toEqual([1, 2]);
  expect(shareAsync).toHaveBeenLastCalledWith(uri, { mimeType: 'text/csv', dialogTitle: name });
});

it.each(['/tmp/capture.jpg', 'file:///tmp/capture.jpg'])('shares %s in place of the last such file', async (uri) => {
  disk.set('file:///cache/recap.jpg', [1]).set('file:///tmp/capture.jpg', [2]);
  await shareFile({ name: 'recap.jpg', mimeType: 'image/jpeg', uri });
  expect(disk.get('file:///cache/recap.jpg')).toEqual([2]);
  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/recap.jpg', expect.anything());
});
