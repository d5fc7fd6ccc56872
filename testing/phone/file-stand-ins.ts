// Stand-ins for the native modules that take files and text out of the app, or bring them in.
jest.mock('react-native/Libraries/Share/Share', () => ({
  __esModule: true,
  default: { sharedAction: 'sharedAction', share: jest.fn(async () => ({ action: 'sharedAction' })) },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  const files = new Map<string, Buffer>();
  class File {
    uri: string;
    constructor(...parts: string[]) {
      this.uri = parts.join('/');
    }
    create() {
      if (this.uri.startsWith('content:')) throw new Error('File.create does not work with content:// uris');
      files.set(this.uri, Buffer.alloc(0));
    }
    async write(text: string) {
      files.set(this.uri, Buffer.from(text));
    }
    bytes = async () => files.get(this.uri);
    get size() {
      return files.get(this.uri)?.length ?? 0;
    }
  }
  const folder = { createFile: (name: string) => new File('content://folder', name) };
  return {
    File,
    Directory: { pickDirectoryAsync: jest.fn(async () => folder) },
    Paths: { cache: 'file:///cache' },
  };
});
