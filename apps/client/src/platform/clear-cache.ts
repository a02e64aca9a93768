import { Directory, Paths } from 'expo-file-system';

/** Where `saveFile`, the camera and the pickers leave their copies. */
const FOLDERS = ['shared', 'Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker'];

/** Removes the exports and original photos that would otherwise wait for the system to need their space. */
export function clearCache(): void {
  for (const name of FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
