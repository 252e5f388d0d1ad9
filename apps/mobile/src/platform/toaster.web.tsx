import type { toast } from 'burnt'
import { lazy, type ReactNode, Suspense } from 'react'

let want: () => void
let onReady: (show: typeof toast) => void
const wanted = new Promise<void>((resolve) => (want = resolve))
const ready = new Promise<typeof toast>((resolve) => (onReady = resolve))

// A toast follows something that the person did, so its code can wait for their first press.
for (const press of ['pointerup', 'keyup']) addEventListener(press, () => want(), { once: true })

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
