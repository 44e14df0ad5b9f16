const NETWORK_IDLE_MS = 3000;

/**
 * Registers the service worker once the first screen has stopped loading files. Installing it
 * downloads the whole app, which would otherwise compete with that screen.
 */
export function registerServiceWorker(): void {
  // Browsers offer service workers only over HTTPS and on localhost.
  if (!('serviceWorker' in navigator)) {
    return;
  }
  let idleTimer: number | undefined;
  const observer = new PerformanceObserver(entries => {
    if (entries.getEntries().some(entry => entry.name.includes('/static/'))) {
      window.clearTimeout(idleTimer);
      idleTimer = window.setTimeout(() => {
        observer.disconnect();
        // The app works without the worker, and the next visit tries again.
        navigator.serviceWorker.register('/service-worker.js').catch(() => {});
      }, NETWORK_IDLE_MS);
    }
  });
  observer.observe({type: 'resource', buffered: true});
}
