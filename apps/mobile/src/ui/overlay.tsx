import type { ReactNode } from 'react'
import { Modal } from 'react-native'

type Props = { label: string; transparent?: boolean; onClose: () => void; children: ReactNode }

/** Covers the whole display. Android's Back and a keyboard's Escape close it. */
export function Overlay({ label, onClose, ...props }: Props): ReactNode {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      // Left unsaid, an iPhone on its side shows it upright.
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
      {...props}
    />
  )
}
