import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

/** Where the database, the files and the courses are kept. */
const FOLDERS = ['SQLite', 'files', 'courses'];

/**
 * A company's records must not follow a personal backup to another phone. Android is told so in
 * app.json; iOS has only a mark on each folder. Never rejects: the app must open all the same.
 */
export async function keepOutOfBackups(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await Promise.allSettled(
    FOLDERS.map((name) =>
      mkdir(`${DocumentDirectoryPath}/${name}`, { NSURLIsExcludedFromBackupKey: true }),
    ),
  );
}
