import type { ReactNode } from 'react'

/** A phone's text field tells nothing of a paste, so there a table goes into a field of its own. */
export function TablePasteArea({
  children,
}: {
  onPaste: (text: string) => void
  children: ReactNode
}): ReactNode {
  return children
}
