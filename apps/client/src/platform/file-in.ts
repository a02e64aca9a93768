import { File, type Directory } from 'expo-file-system';

/** For a path that is not of our making. The library leaves `[`, `]` and `|` unescaped, and Android then throws. */
export function fileIn(folder: Directory, path: string): File {
  return new File(folder.uri + path.split('/').map(encodeURIComponent).join('/'));
}
