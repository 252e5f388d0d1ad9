import { hi } from '@/words.hi'

/** A phone's code is all in one file already. */
export function loadHindi(): Promise<typeof hi> {
  return Promise.resolve(hi)
}
