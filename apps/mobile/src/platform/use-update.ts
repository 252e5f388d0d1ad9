/** What switches to a newer version of the app, once one is ready. A phone's store does that by itself. */
export function useUpdate(): (() => void) | undefined {
  return undefined
}
