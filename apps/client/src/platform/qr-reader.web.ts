import type { BarcodeDetector } from 'barcode-detector/ponyfill';

let detector: Promise<BarcodeDetector> | undefined;

async function loadDetector(): Promise<BarcodeDetector> {
  const decoder = await import('barcode-detector/ponyfill');
  try {
    // Left to itself, the decoder fetches its WebAssembly from a CDN.
    await decoder.prepareZXingModule({
      overrides: { locateFile: (name: string) => `/vendor/zxing/${name}` },
      fireImmediately: true,
    });
  } catch (error) {
    // It would otherwise remember the failure.
    decoder.purgeZXingModule();
    throw error;
  }
  return new decoder.BarcodeDetector({ formats: ['qr_code'] });
}

export async function readCode(
  source: HTMLVideoElement | HTMLCanvasElement,
): Promise<string | undefined> {
  detector ??= loadDetector().catch((error: unknown) => {
    detector = undefined;
    throw error;
  });
  return (await (await detector).detect(source))[0]?.rawValue;
}

export async function readCodeInPicture(uri: string): Promise<string | undefined> {
  const picture = Object.assign(new Image(), { src: uri });
  await picture.decode();
  const { width, height } = picture;
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  // The decoder takes a transparent ground for black.
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser has no canvas to spare.');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(picture, 0, 0);
  return readCode(canvas);
}
