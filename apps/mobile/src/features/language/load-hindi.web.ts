import type { hi } from '@/words.hi'

/** A file of its own keeps it out of the first screen's script. The service worker stores it for offline use. */
export async function loadHindi(): Promise<typeof hi> {
  return (await import('@/words.hi')).hi
}
