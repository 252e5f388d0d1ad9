/** On a phone, NetInfo hears of every change by itself. */
export function onBrowserConnectionChange(_listener: () => void): () => void {
  return () => {}
}
