import { refusal } from '@printmarket/contract'

const MB = 1024 * 1024
/** A longer queue only makes everybody's answer late. */
const MAX_AT_WORK = 1000
const MAX_BODY_BYTES = 256 * MB
/** One sender's slow uploads must leave room for everybody else's. */
const MAX_BODY_BYTES_EACH = 128 * MB

/** Bounds what a process takes on. Beyond it a request is refused at once, before it has done anything. */
export type Capacity = {
  /** Only our own work counts, and not the time that a slow connection takes. */
  work<Result>(step: () => Result | Promise<Result>): Promise<Result>
  /** Makes room for a body that is about to be read. The function that it gives frees that room. */
  reserve: (sender: string, bytes: number) => () => void
}

export function createCapacity(): Capacity {
  let atWork = 0
  let reserved = 0
  const reservedBy = new Map<string, number>()

  function change(sender: string, bytes: number): void {
    reserved += bytes
    const own = (reservedBy.get(sender) ?? 0) + bytes
    if (own > 0) reservedBy.set(sender, own)
    else reservedBy.delete(sender)
  }

  return {
    async work(step) {
      if (atWork >= MAX_AT_WORK) throw refusal('try_again')
      atWork++
      try {
        return await step()
      } finally {
        atWork--
      }
    },
    reserve(sender, bytes) {
      const own = reservedBy.get(sender) ?? 0
      if (reserved + bytes > MAX_BODY_BYTES || own + bytes > MAX_BODY_BYTES_EACH)
        throw refusal('try_again')
      change(sender, bytes)
      return () => change(sender, -bytes)
    },
  }
}
