import { scanFromURLAsync } from 'expo-camera';

/** The text of a QR code in a picture on this device, if it has one. */
export async function readCodeInPicture(uri: string): Promise<string | undefined> {
  return (await scanFromURLAsync(uri, ['qr']))[0]?.data;
}
