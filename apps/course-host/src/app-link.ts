import type { MessageFromHost, MessageToHost } from '@safety/contract';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(text: string): void };
  }
}

/** The server fills it in. */
const appOrigin = document.documentElement.dataset.appOrigin ?? '';

export function tellApp(message: MessageFromHost): void {
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(JSON.stringify(message));
  else parent.postMessage(message, appOrigin);
}

export function listenToApp(listener: (message: MessageToHost) => void): void {
  function receive({ source, origin, data }: MessageEvent<unknown>): void {
    if (window.ReactNativeWebView) {
      // A message from any frame has an origin; one from the phone's app has none.
      if (origin === '') listener(JSON.parse(data as string) as MessageToHost);
    } else if (source === parent && origin === appOrigin) {
      listener(data as MessageToHost);
    }
  }
  // Android's WebView sends its event to the document, and it does not bubble.
  addEventListener('message', receive, { capture: true });
}
