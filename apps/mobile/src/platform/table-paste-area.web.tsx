import type { ClipboardEvent, ReactNode } from 'react'

/** Takes a table that is pasted into any field inside it, which would otherwise be flattened to one line. */
export function TablePasteArea({
  onPaste,
  children,
}: {
  onPaste: (text: string) => void
  children: ReactNode
}): ReactNode {
  function take(event: ClipboardEvent): void {
    const text = event.clipboardData.getData('text/plain')
    if (!/[\t\n]/.test(text.trim())) return
    event.preventDefault()
    onPaste(text)
  }
  return <div onPaste={take}>{children}</div>
}
