import type { ReactNode } from 'react'

/** Phones draw their own toasts. */
export function Toaster(): ReactNode {
  return null
}
