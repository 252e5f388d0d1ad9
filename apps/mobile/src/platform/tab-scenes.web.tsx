import { useIsFocused } from 'expo-router'
import type { CSSProperties, ReactNode } from 'react'
import type { tabScenes as native } from './tab-scenes'

const shown: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  contain: 'strict',
}

/** Unlike `display: none`, this keeps a tab's layout, which is a fifth of the cost of coming back to it. */
const hidden: CSSProperties = { ...shown, contentVisibility: 'hidden' }

function Scene({ children }: { children: ReactNode }): ReactNode {
  return <div style={useIsFocused() ? shown : hidden}>{children}</div>
}

export const tabScenes: typeof native = {
  screenLayout: ({ children }) => <Scene>{children}</Scene>,
}
