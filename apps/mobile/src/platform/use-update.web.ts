import { useEffect, useState } from 'react'

/** A shop's counter PC keeps one tab open for days. */
const CHECK_EVERY_MS = 30 * 60_000

async function install(onNewVersion: (worker: ServiceWorker) => void): Promise<void> {
  const registration = await navigator.serviceWorker.register('/sw.js')
  // The first worker of all has no older one to wait behind.
  const report = (): unknown =>
    registration.active && registration.waiting && onNewVersion(registration.waiting)
  const watch = (): void => registration.installing?.addEventListener('statechange', report)
  registration.addEventListener('updatefound', watch)
  watch()
  report()
  setInterval(() => void registration.update().catch(() => {}), CHECK_EVERY_MS)
}

function switchTo(worker: ServiceWorker): void {
  // Another tab may have switched already.
  if (worker.state !== 'installed') return location.reload()
  worker.addEventListener('statechange', () => location.reload())
  worker.postMessage({ type: 'SKIP_WAITING' })
}

/** Installs the worker that opens the app offline. A newer one waits to be asked, so nothing typed is lost. */
export function useUpdate(): (() => void) | undefined {
  const [waiting, setWaiting] = useState<ServiceWorker>()
  useEffect(() => {
    // Browsers offer workers only over TLS or on loopback. Without one, the app still works online.
    if (!__DEV__ && 'serviceWorker' in navigator) install(setWaiting).catch(() => {})
  }, [])
  return waiting && (() => switchTo(waiting))
}
