import { Toaster as WebToaster } from 'burnt/web'
import type { ReactNode } from 'react'

/** Above a screen's bottom bar and the tabs under it. */
const clear = { bottom: 144 }

export function Toaster(): ReactNode {
  return <WebToaster position="bottom-center" theme="system" offset={clear} mobileOffset={clear} />
}
