/** Calls `ready` when there is time to ready screens that have not been asked for. A phone has them all at hand. */
export function whenTimeToWarmUp(_ready: () => void): (() => void) | undefined {
  return undefined
}
