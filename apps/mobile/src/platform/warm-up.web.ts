const AFTER_MS = 1500

/** Only on a return visit, when the worker has every screen and loading one costs no data. */
const isInstalled = 'serviceWorker' in navigator && navigator.serviceWorker.controller !== null

export function whenTimeToWarmUp(ready: () => void): (() => void) | undefined {
  if (!isInstalled) return undefined
  const timer = setTimeout(ready, AFTER_MS)
  return () => clearTimeout(timer)
}
