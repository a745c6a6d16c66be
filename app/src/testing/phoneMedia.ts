// Stand-ins for the phone's files, camera and encoders, shaped after each library's native source.

// A phone has its own FormData. axios looks for it as it loads, so a test imports this file first.
global.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;

/** Every file by its address, with its upright width and height. */
export const disk = new Map<string, number[]>();

let made = 0;
function newFile(extension: string, size = [4000, 3000]) {
  const uri = `file:///cache/${made++}.${extension}`;
  disk.set(uri, size);
  return uri;
}

class Entry {
  uri: string;
  constructor(...parts: (string | { uri: string })[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }
  get exists() {
    return disk.has(this.uri);
  }
  create() {}
  write(bytes: Uint8Array) {
    disk.set(this.uri, [...bytes]);
  }
  delete() {
    if (!disk.delete(this.uri)) throw new Error(`No file at ${this.uri}`);
  }
  async copy(to: Entry) {
    if (!this.exists) throw new Error(`No file at ${this.uri}`);
    disk.set(to.uri, disk.get(this.uri)!);
  }
  async move(to: Entry) {
    await this.copy(to);
    this.delete();
  }
}

const Paths = { document: { uri: 'file:///documents' }, cache: { uri: 'file:///cache' } };
export const fileSystem = { File: Entry, Directory: Entry, Paths };

export const resized = jest.fn();

/** The native side turns an image upright as it loads it. */
function manipulate(uri: string) {
  const [width, height] = disk.get(uri)!;
  const image = { width, height, release() {}, saveAsync: async () => ({ uri: newFile('jpg') }) };
  const context = { release() {}, renderAsync: async () => image, resize: (size) => (resized(size), context) };
  return context;
}

export const manipulator = { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate } };

/** Android's video comes back with one slash, and iOS's thumbnail as a bare path. */
export const compressor = {
  Video: { compress: jest.fn(async () => newFile('mp4').replace('file:///', 'file:/')) },
  createVideoThumbnail: async () => ({ path: newFile('jpeg').replace('file://', '') }),
};

let result;

export const picker = {
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(async () => result),
  launchImageLibraryAsync: jest.fn(async () => result),
  getPendingResultAsync: jest.fn(async () => null),
};

/** Sets what the camera or library gives next. A duration is in milliseconds. */
export function pickerGives({ type = 'image', upright, ...asset }: { type?: string; upright?: number[] }) {
  result = { canceled: false, assets: [{ type, uri: newFile(type === 'video' ? 'mov' : 'heic', upright), ...asset }] };
  return result;
}
