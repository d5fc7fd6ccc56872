// Stand-ins for the native modules that take files and text out of the app, or bring them in.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  const files = new Map<string, Buffer>();
  class File {
    uri: string;
    constructor(...parts: string[]) {
      this.uri = parts.join('/');
    }
    create = () => files.set(this.uri, Buffer.alloc(0));
    write = async (text: string) => files.set(this.uri, Buffer.from(text));
    bytes = async () => files.get(this.uri);
    get size() {
      return files.get(this.uri)?.length ?? 0;
    }
  }
  return { File, Paths: { cache: 'file:///cache' } };
});
