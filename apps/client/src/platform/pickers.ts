import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { firstBytes } from './first-bytes';

export interface PickedFile {
  uri: string;
  type: string;
}

export class UnreadablePhoto extends Error {}
export class UnreadablePdf extends Error {}

/** An area rather than a side, so that a long screenshot stays legible. */
const MAX_PIXELS = 2048 * 1536;
const PDF_MARK = '%PDF';

/** One that can be pointed at things, which a desktop's webcam cannot. */
export const hasCamera = Platform.OS !== 'web' || matchMedia('(any-pointer: coarse)').matches;
/** A browser's file dialog offers the photo library by itself. */
export const hasPhotoLibrary = Platform.OS !== 'web';

/** Scales a picture down and saves it anew, which also drops HEIC and the place where it was taken. */
async function redraw(source: string, type: string | undefined): Promise<PickedFile> {
  // As a JPEG, dark print on a transparent ground would be all black.
  const format = /png|webp|gif|svg/.test(type ?? '') ? SaveFormat.PNG : SaveFormat.JPEG;
  try {
    const original = await ImageManipulator.manipulate(source).renderAsync();
    const scale = Math.sqrt(MAX_PIXELS / (original.width * original.height));
    const width = Math.round(original.width * scale);
    const image =
      scale < 1
        ? await ImageManipulator.manipulate(source).resize({ width }).renderAsync()
        : original;
    const { uri } = await image.saveAsync({ format, compress: 0.8 });
    return { uri, type: format === SaveFormat.JPEG ? 'image/jpeg' : 'image/png' };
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
  return redraw(assets[0].uri, assets[0].mimeType);
}

// Each of these answers null if the person backs out.

/** `shot` is what the app's camera closes with. */
export async function takenPhoto(
  shot: Promise<string | undefined>,
  onChosen?: OnChosen,
): Promise<PickedFile | null> {
  const uri = await shot;
  if (!uri) return null;
  onChosen?.();
  return redraw(uri, 'image/jpeg');
}

export async function choosePhoto(onChosen?: OnChosen): Promise<PickedFile | null> {
  return photoOf(await ImagePicker.launchImageLibraryAsync(), onChosen);
}

/** The photo that was being chosen when Android ended the app to free memory. */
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
  if (type.startsWith('image/')) return redraw(file.uri, type);
  // The system goes by the name. The server goes by the bytes, but may not see them for days.
  if (type === 'application/pdf') {
    const start = await firstBytes(file.uri, PDF_MARK.length);
    if (String.fromCharCode(...start) !== PDF_MARK) throw new UnreadablePdf();
  }
  return { uri: file.uri, type };
}
