import { setTimeout as sleep } from 'node:timers/promises'
import { type DesignJob, routes } from '@printmarket/contract'
import { creditCosts, monthlyCredits } from '@printmarket/domain'
import { type Customer, startGenerating } from '../apps/server/src/testing/index.ts'
import type { Books } from './books.ts'

const POLL_MS = 250
const REFINE_CHANGE = 'another layout'

export type Designer = {
  /** Starts a job, and watches it until it ends or `orphaned` says that its server has gone. */
  act(orphaned: () => boolean): Promise<void>
  /** Waits for every job to end, as one that lost its server does at its deadline. */
  closeBooks(): Promise<void>
}

/** A customer on the Pro plan, who pays only for the designs that arrive. */
export function newDesigner(books: Books, customer: Customer): Designer {
  const running = new Set<string>()
  let credits = monthlyCredits.pro
  let concept: string | undefined

  function record({ id, action, status, artworks }: DesignJob): void {
    running.delete(id)
    books.note('design', id, status, artworks.length)
    for (const artwork of artworks) books.note('concept', artwork.id)
    if (status === 'succeeded') credits -= creditCosts[action]
    concept = action === 'generate' ? artworks[0]?.id : undefined
  }

  async function watch(id: string, leave: () => boolean): Promise<void> {
    do {
      await sleep(POLL_MS)
      const job = await customer.call(routes.getDesignJob, { id })
      if (job.status !== 'running') return record(job)
    } while (!leave())
  }

  return {
    async act(orphaned) {
      if (credits < (running.size + 1) * creditCosts.generate) return sleep(POLL_MS)
      const { id } = await (concept
        ? customer.call(routes.refineDesign, {
            id: concept,
            body: { change: REFINE_CHANGE },
            idempotencyKey: crypto.randomUUID(),
          })
        : startGenerating(customer, 'Asha Sweets, 98765 43210', 'sticker'))
      running.add(id)
      await watch(id, orphaned)
    },
    async closeBooks() {
      await Promise.all([...running].map((id) => watch(id, () => false)))
      books.note('credits', customer.user.id, credits)
    },
  }
}
