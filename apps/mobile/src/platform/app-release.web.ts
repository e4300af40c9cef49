/** Installs the service worker, and calls back with the action that switches to a newly downloaded release. */
export function watchForRelease(onReady: (apply: () => void) => void): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // Offline, registering and updating fail, and the installed release simply stays.
  const keepInstalledRelease = () => {};
  watch(onReady, keepInstalledRelease).catch(keepInstalledRelease);
}

async function watch(onReady: (apply: () => void) => void, onUnreachable: () => void) {
  const { serviceWorker } = navigator;
  // The old release's files leave the cache, so every tab must move to the new one.
  let isControlled = Boolean(serviceWorker.controller);
  serviceWorker.addEventListener('controllerchange', () => {
    if (isControlled) location.reload();
    isControlled = true;
  });

  const registration = await serviceWorker.register('/sw.js');
  const apply = () => registration.waiting?.postMessage({ type: 'SKIP_WAITING' });
  const offerWhenInstalled = () =>
    registration.installing?.addEventListener('statechange', () => {
      if (registration.waiting && isControlled) onReady(apply);
    });

  // A release downloaded on an earlier visit takes over now, before the learner has begun.
  apply();
  offerWhenInstalled();
  registration.addEventListener('updatefound', offerWhenInstalled);
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) registration.update().catch(onUnreachable);
  });
}
