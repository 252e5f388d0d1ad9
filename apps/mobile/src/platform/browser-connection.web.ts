const EVENTS = ['online', 'offline']

/** In Chromium, NetInfo listens for a change in the connection's speed but not for these. */
export function onBrowserConnectionChange(listener: () => void): () => void {
  for (const event of EVENTS) addEventListener(event, listener)
  return () => {
    for (const event of EVENTS) removeEventListener(event, listener)
  }
}
