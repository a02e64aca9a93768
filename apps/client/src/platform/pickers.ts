import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

export interface PickedFile {
  uri: string;
  type: string;
}

export class CameraRefused extends Error {}
export class UnreadablePhoto extends Error {}

const LONGEST_SIDE = 2048;

/** A desktop browser answers a request for the camera with its file dialog. */
export const hasCamera = Platform.OS !== 'web' || matchMedia('(pointer: coarse)').matches;
/** A browser's file dialog offers the photo library by itself. */
export const hasPhotoLibrary = Platform.OS !== 'web';

/** Scales a photo down to a JPEG, which also drops HEIC and the place where it was taken. */
async function asJpeg(source: string): Promise<PickedFile> {
  try {
    const original = await ImageManipulator.manipulate(source).renderAsync();
    const scale = LONGEST_SIDE / Math.max(original.width, original.height);
    const width = Math.round(original.width * scale);
    const image =
      scale < 1
        ? await ImageManipulator.manipulate(source).resize({ width }).renderAsync()
        : original;
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
    return { uri, type: 'image/jpeg' };
  } catch (cause) {
    throw new UnreadablePhoto(undefined, { cause });
  }
}

/** Called when the person has chosen and is back in the app, while the file is still being prepared. */
type OnChosen = () => void;

async function photoOf(
  { assets }: ImagePicker.ImagePickerResult,
  onChosen?: OnChosen,
): Promise<PickedFile | null> {
  if (!assets?.[0]) return null;
  onChosen?.();
  return asJpeg(assets[0].uri);
}

// Each of these answers null if the person backs out.

export async function takePhoto(onChosen?: OnChosen): Promise<PickedFile | null> {
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) throw new CameraRefused();
  return photoOf(
    await ImagePicker.launchCameraAsync({ cameraType: ImagePicker.CameraType.back }),
    onChosen,
  );
}

export async function choosePhoto(onChosen?: OnChosen): Promise<PickedFile | null> {
  return photoOf(await ImagePicker.launchImageLibraryAsync(), onChosen);
}

/** The photo that was being taken or chosen when Android ended the app to free memory. */
export async function recoverPhoto(onChosen?: OnChosen): Promise<PickedFile | null> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? photoOf(result, onChosen) : null;
}

export async function chooseFile(
  types: readonly string[],
  onChosen?: OnChosen,
): Promise<PickedFile | null> {
  const file = (await getDocumentAsync({ type: [...types], base64: false })).assets?.[0];
  if (!file) return null;
  onChosen?.();
  const type = file.mimeType ?? '';
  return type.startsWith('image/') ? asJpeg(file.uri) : { uri: file.uri, type };
}
