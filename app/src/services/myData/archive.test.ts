import { File } from 'expo-file-system';
import { useSession } from '@/stores/session';
import { withArchive } from './archive';

const mockDelete = jest.fn();
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    static downloadFileAsync = jest.fn();
    exists = true;
    delete = mockDelete;
    uri: string;
    constructor(folder, name) {
      this.uri = `${folder}/${name}`;
    }
  },
}));
const download = File.downloadFileAsync as jest.Mock;

beforeEach(() => {
  mockDelete.mockClear();
  useSession.setState({ token: 'secret' } as never);
});

it('downloads to a file with the session, and removes it after use', async () => {
  download.mockResolvedValue(undefined);
  const use = jest.fn(async () => expect(mockDelete).not.toHaveBeenCalled());
  await withArchive(use);
  const [url, file, options] = download.mock.lastCall;
  expect(url).toMatch(/\/me\/export$/);
  expect(options.headers).toEqual({ Authorization: 'Bearer secret' });
  expect(use).toHaveBeenCalledWith(file.uri);
  expect(mockDelete).toHaveBeenCalled();
});

it('explains a failure, and leaves no part of the file', async () => {
  download.mockRejectedValue(new Error('UnableToDownload'));
  await expect(withArchive(jest.fn())).rejects.toThrow('The download failed');
  expect(mockDelete).toHaveBeenCalled();
});
