import { mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { test as base } from './test';

const FRAME = { width: 640, height: 480, channels: 3, background: '#6b7580' };

/** A grey film of one frame. Y4M needs no decoding and sets its own rate, which spares the CPU. */
const filmOf = (grey: Buffer) => [
  `YUV4MPEG2 W${FRAME.width} H${FRAME.height} F4:1 Ip A1:1 C420jpeg\nFRAME\n`,
  grey,
  Buffer.alloc(grey.length / 2, 128),
];

/** For `openAs` and `newDevice`. */
export const CAMERA_ALLOWED = { permissions: ['camera'] };

interface Camera {
  /**
   * Holds a picture, such as a screenshot of a code, in front of the camera; or nothing. Chromium
   * reads it when the camera starts, so show it before opening the screen.
   */
  show(picture?: Buffer): Promise<void>;
}

/** The usual `test`, in a Chromium whose camera plays a file. */
export const test = base.extend<{ camera: Camera }, { cameraFile: string }>({
  cameraFile: [
    async ({}, use) => {
      const folder = await mkdtemp(join(tmpdir(), 'safety-camera-'));
      await use(join(folder, 'view.y4m'));
      await rm(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ launchOptions, cameraFile }, use) =>
      use({
        ...launchOptions,
        args: [...launchOptions.args, `--use-file-for-fake-video-capture=${cameraFile}`],
      }),
    { scope: 'worker' },
  ],

  camera: [
    async ({ cameraFile }, use) => {
      async function show(picture?: Buffer) {
        const held =
          picture &&
          (await sharp(picture).resize(340, 340, { fit: 'inside' }).rotate(7, FRAME).toBuffer());
        const grey = await sharp({ create: FRAME })
          .composite(held ? [{ input: held }] : [])
          .extractChannel('green')
          .raw()
          .toBuffer();
        await writeFile(`${cameraFile}.next`, filmOf(grey));
        await rename(`${cameraFile}.next`, cameraFile);
      }
      await show();
      await use({ show });
    },
    { auto: true },
  ],
});

/** Answers a function that counts the cameras and microphones that the page has on, from now. */
export async function watchCameras(page: Page) {
  await page.evaluate(() => {
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    window.tracks = [];
    navigator.mediaDevices.getUserMedia = async (wanted) => {
      const stream = await open(wanted);
      window.tracks.push(...stream.getTracks());
      return stream;
    };
  });
  return () =>
    page.evaluate(() => window.tracks.filter(({ readyState }) => readyState === 'live').length);
}
