import { type ReactNode, useDeferredValue } from 'react'

/** For what starts below the screen's edge, or is never seen: the rest is shown first, without waiting for it. */
export function Later({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children
}
