// The host page's half of playing a browser's download. The service worker is the other.
import type { CourseSource } from '@safety/contract';
import { packagePath } from '@safety/domain';

async function install(): Promise<void> {
  await navigator.serviceWorker.register('/service-worker.js');
  await navigator.serviceWorker.ready;
}

/** Resolves once this page can play what the app will send it. */
export async function prepareWorker(): Promise<void> {
  if (new URLSearchParams(location.search).has('relay')) await install();
}

/** Answers a function that puts the worker back if a course played online has since removed it. */
export async function guardWorker(): Promise<() => void> {
  const registered =
    'serviceWorker' in navigator &&
    (await navigator.serviceWorker.getRegistration().catch(() => undefined));
  return () => void (registered && install().catch(() => undefined));
}

/** Answers the worker's requests from the one package that the app has handed over. */
export function relayFiles({ content, files }: NonNullable<CourseSource['relay']>): void {
  const byPath = new Map(files.map((file) => [file.path, file]));
  navigator.serviceWorker.onmessage = ({ data, ports }: MessageEvent<string>) => {
    const file = byPath.get(packagePath(data));
    ports[0]?.postMessage(file && content.slice(file.start, file.start + file.size, file.type));
  };
}
