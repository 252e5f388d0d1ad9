import { Toaster as WebToaster } from 'burnt/web'
import type { ReactNode } from 'react'

export function Toaster(): ReactNode {
  return <WebToaster position="top-center" theme="system" offset={64} mobileOffset={{ top: 64 }} />
}
