// The page that a course runs in. It has the course's origin, and holds nothing that the course may not have.
import type { MessageToHost } from '@safety/contract';
import { listenToApp, tellApp } from './app-link';
import { playItem } from './play-item';
import { guardWorker, prepareWorker, relayFiles } from './relay';

let closeItem: (() => Promise<void>) | undefined;

async function obey(message: MessageToHost): Promise<void> {
  await closeItem?.();
  closeItem = undefined;
  if (message.type === 'close') return tellApp({ type: 'closed' });

  const { launch, source, language } = message;
  document.documentElement.lang = language;
  document.title = launch.item.title;
  if (source.relay) relayFiles(source.relay);
  const url = source.filesUrl + launch.item.href;
  // A frame does not say when it shows an error page, which must not count as a viewed asset.
  const { ok } = await fetch(url, { method: 'HEAD', mode: 'same-origin', cache: 'no-store' });
  if (!ok) throw new Error('The launch file did not load.');
  const restoreWorker = await guardWorker();
  closeItem = playItem(url, launch, restoreWorker);
}

const giveUp = (): void => tellApp({ type: 'unreachable' });

let lastTurn = prepareWorker().then(() => tellApp({ type: 'ready' }), giveUp);
listenToApp((message) => {
  lastTurn = lastTurn.then(() => obey(message)).catch(giveUp);
});
