import { useEffect, useEffectEvent, useRef } from 'react'

/** A form may open on a cached record. Until it is edited, it takes each newer one that arrives. */
export function useFollowSaved<Saved>(
  saved: Saved,
  hasChanges: boolean,
  take: (saved: Saved) => void,
): void {
  const shown = useRef(saved)
  const follow = useEffectEvent((newer: Saved) => {
    if (hasChanges || newer === shown.current) return
    shown.current = newer
    take(newer)
  })
  useEffect(() => follow(saved), [saved])
}
