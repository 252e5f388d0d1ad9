import { toast } from 'burnt'
import { Toaster } from 'burnt/web'
import { type ReactNode, useEffect } from 'react'
import { useIsWide } from '@/ui/theme'

/** Above a screen's bottom bar and the tabs under it. */
const clear = { bottom: 144 }

/** It lies over a list's buttons, and the next one must not have to wait for it. */
const letsPressesThrough = { pointerEvents: 'none' } as const

export function WebToasts({ onReady }: { onReady: (show: typeof toast) => void }): ReactNode {
  const wide = useIsWide()
  useEffect(() => onReady(toast), [onReady])
  return (
    <Toaster
      position={wide ? 'bottom-left' : 'bottom-center'}
      theme="system"
      invert
      toastOptions={{ style: letsPressesThrough }}
      offset={wide ? undefined : clear}
      mobileOffset={clear}
    />
  )
}
