// Stands in for the native side of the course player: the web view and the file server.
jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

jest.mock('@dr.pogodin/react-native-static-server', () =>
  jest.fn(() => ({
    start: async () => 'http://127.0.0.1:8080',
    stop: jest.fn(async () => undefined),
  })),
);

// What a downloaded course needs of the file system, beyond the fake in fake-phone.ts.
const { contents, Directory, File } = jest.requireMock('expo-file-system');
const inside = ({ uri }) => [...contents.keys()].filter((name) => name.startsWith(uri));

Object.defineProperty(Directory.prototype, 'exists', {
  get() {
    return inside(this).length > 0;
  },
});
Directory.prototype.delete = function () {
  for (const name of inside(this)) contents.delete(name);
};
File.prototype.text = async function () {
  return contents.get(this.uri);
};
File.prototype.open = function () {
  const handle = {
    offset: 0,
    readBytes: (length) => contents.get(this.uri).slice(handle.offset, (handle.offset += length)),
    writeBytes: (bytes) => this.write((contents.get(this.uri) ?? '') + bytes),
    close: () => undefined,
  };
  return handle;
};
