import type { ReactNode } from 'react'

export { toast as showToast } from 'burnt'

/** Phones draw their own toasts. */
export function Toaster(): ReactNode {
  return null
}
