const AFTER_FIRST_SCREEN_MS = 500;

/**
 * Stores all the app's files, and asks the browser never to clear them or the data. Over plain HTTP a
 * browser offers neither, and the app runs without.
 */
export function keepOffline(): void {
  if (__DEV__) return;
  setTimeout(() => {
    void navigator.storage?.persist();
    navigator.serviceWorker?.register('sw.js').catch(console.warn);
  }, AFTER_FIRST_SCREEN_MS);
}

/** On an iPhone or iPad the app on the Home Screen has its own storage, apart from the browser's. */
export function needsHomeScreen(): boolean {
  // An iPad calls itself a Mac.
  const isApple = /iPhone|iPad|Macintosh/.test(navigator.userAgent) && navigator.maxTouchPoints > 0;
  return isApple && !(navigator as { standalone?: boolean }).standalone;
}
