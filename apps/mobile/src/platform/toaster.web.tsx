import type { ReactNode } from 'react'
import { Toaster as WebToaster } from 'burnt/web'

export function Toaster(): ReactNode {
  return <WebToaster position="top-center" theme="system" offset={64} mobileOffset={{ top: 64 }} />
}
