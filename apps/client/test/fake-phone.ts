// Stands in for the native side: the keychain, SQLite and the file system, each in memory.
process.env.EXPO_PUBLIC_SERVER_URL = 'https://safety.example.com/';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock',
    getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void items.delete(key)),
  };
});

// Real SQLite, compiled to WebAssembly, so that the statements themselves are tested.
jest.mock('expo-sqlite', () => {
  const engine = jest.requireActual('sql.js/dist/sql-wasm-inline.js')();
  const databases = new Map();
  return {
    async openDatabaseAsync(name) {
      const db = databases.get(name) ?? new (await engine).Database();
      databases.set(name, db);
      return {
        execAsync: async (sql) => db.exec(sql),
        runAsync: async (sql, ...values) => db.run(sql, values),
        async getAllAsync(sql, ...values) {
          const rows = [];
          db.each(sql, values, (row) => rows.push(row));
          return rows;
        },
        async withTransactionAsync(task) {
          db.run('begin');
          try {
            await task();
            db.run('commit');
          } catch (error) {
            db.run('rollback');
            throw error;
          }
        },
        closeAsync: async () => undefined,
      };
    },
  };
});

jest.mock('expo-file-system', () => {
  const contents = new Map();
  class Directory {
    create = jest.fn();
    get exists() {
      return [...contents.keys()].some((uri) => uri.startsWith(this.uri));
    }
    delete = () => contents.forEach((_, uri) => uri.startsWith(this.uri) && contents.delete(uri));
    constructor(...parts) {
      const path = parts.map((part) => part.uri?.replace(/\/$/, '') ?? part).join('/');
      this.uri = this instanceof File ? path : `${path}/`;
    }
  }
  class File extends Directory {
    static downloadFileAsync = jest.fn();
    get exists() {
      return contents.has(this.uri);
    }
    get size() {
      return contents.get(this.uri).length;
    }
    get md5() {
      return this.exists ? jest.requireActual('crypto').hash('md5', contents.get(this.uri)) : null;
    }
    bytes = async () => Uint8Array.from(Buffer.from(contents.get(this.uri)));
    write = (bytes) => void contents.set(this.uri, bytes);
    delete = () => void contents.delete(this.uri);
    copy = async (target) => target.write(contents.get(this.uri));
    move = (target) => this.copy(target).then(this.delete);
  }
  File.prototype.upload = jest.fn();
  return {
    contents,
    Directory,
    File,
    FileMode: {},
    Paths: { document: 'file:///documents', cache: 'file:///cache' },
  };
});

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  mkdir: jest.fn(async () => undefined),
}));

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
}));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', regionCode: 'GB', decimalSeparator: '.' }],
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('expo-notifications', () => {
  const scheduled = new Map();
  const listener = () => jest.fn(() => ({ remove: jest.fn() }));
  return {
    scheduled,
    AndroidImportance: { NONE: 2, DEFAULT: 5, MAX: 7 },
    AndroidAudioUsage: { ALARM: 4 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(async () => null),
    getPermissionsAsync: jest.fn(async () => ({ granted: true })),
    requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
    getAllScheduledNotificationsAsync: async () => [...scheduled.values()],
    scheduleNotificationAsync: async (request) => void scheduled.set(request.identifier, request),
    cancelScheduledNotificationAsync: async (identifier) => void scheduled.delete(identifier),
    getPresentedNotificationsAsync: jest.fn(async () => []),
    dismissNotificationAsync: jest.fn(),
    getExpoPushTokenAsync: jest.fn(async () => ({ data: 'ExponentPushToken[first]' })),
    unregisterForNotificationsAsync: jest.fn(async () => undefined),
    addPushTokenListener: listener(),
    addNotificationResponseReceivedListener: listener(),
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
  };
});
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  watchPositionAsync: jest.fn(async () => ({ remove: jest.fn() })),
}));
jest.mock('expo-audio', () => {
  const player = { seekTo: jest.fn(), play: jest.fn() };
  return { player, createAudioPlayer: () => player, setAudioModeAsync: jest.fn() };
});

// A test finds the view by its type, `NativeCamera`, and raises its events.
jest.mock('expo-camera', () => {
  const react = jest.requireActual('react');
  const takePictureAsync = jest.fn(async () => ({ uri: 'file:///cache/shot.jpg' }));
  return {
    takePictureAsync,
    scanFromURLAsync: jest.fn(async () => []),
    Camera: {
      requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
      getCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
    },
    CameraView({ ref, ...props }) {
      react.useImperativeHandle(ref, () => ({ takePictureAsync }));
      return react.createElement('NativeCamera', props);
    },
  };
});
jest.mock('expo-sharing', () => ({
  isAvailableAsync: jest.fn(async () => true),
  shareAsync: jest.fn(async () => undefined),
}));
