import type { toast } from 'burnt'
import { lazy, type ReactNode, Suspense } from 'react'

const ANSWERED_MS = 500

let want: () => void
let onReady: (show: typeof toast) => void
const wanted = new Promise<void>((resolve) => (want = resolve))
const ready = new Promise<typeof toast>((resolve) => (onReady = resolve))

// A toast follows something that the person did, so its code can wait for their first press to be answered.
for (const press of ['pointerup', 'keyup'])
  addEventListener(press, () => setTimeout(want, ANSWERED_MS), { once: true })

const Toasts = lazy(async () => {
  await wanted
  const loaded = await import('./web-toasts').catch(() => undefined)
  return { default: loaded?.WebToasts ?? (() => null) }
})

export function showToast(options: Parameters<typeof toast>[0]): void {
  want()
  void ready.then((show) => show(options))
}

export function Toaster(): ReactNode {
  return (
    <Suspense>
      <Toasts onReady={onReady} />
    </Suspense>
  )
}
