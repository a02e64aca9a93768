/** Installs the service worker, which lets the app open offline and fetches each new release. */
export function watchForUpdates(onReady: (apply: () => void) => void): void {
  // The service worker is made by the production build.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const { serviceWorker } = navigator;

  function offer({ waiting }: ServiceWorkerRegistration): void {
    if (!waiting || !serviceWorker.controller) return;
    onReady(() => {
      // Another tab may have switched already.
      if (waiting.state !== 'installed') location.reload();
      serviceWorker.addEventListener('controllerchange', () => location.reload());
      waiting.postMessage({ type: 'SKIP_WAITING' });
    });
  }

  serviceWorker.register('/service-worker.js').then(
    (registration) => {
      offer(registration);
      registration.addEventListener('updatefound', () =>
        registration.installing?.addEventListener('statechange', () => offer(registration)),
      );
    },
    () => undefined,
  );
}
