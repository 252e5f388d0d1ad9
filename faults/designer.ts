import { setTimeout as sleep } from 'node:timers/promises'
import { type DesignJob, routes } from '@printmarket/contract'
import { creditCosts, monthlyCredits } from '@printmarket/domain'
import { type Customer, startGenerating } from '../apps/server/src/testing/index.ts'
import type { Books } from './books.ts'

const POLL_MS = 250
/** The rest are refinements, so that a month's credits last a long run. */
const GENERATE_EVERY = 8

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
  let started = 0
  let concept: string | undefined

  function record({ id, action, status, artworks }: DesignJob): void {
    running.delete(id)
    books.note('design', id, status, artworks.length)
    for (const artwork of artworks) books.note('concept', artwork.id)
    if (status === 'succeeded') credits -= creditCosts[action]
    if (action === 'generate') concept = artworks[0]?.id ?? concept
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
      const [oldest] = running
      if (oldest) await watch(oldest, () => true)
      if (credits < (running.size + 1) * creditCosts.generate) return sleep(POLL_MS)
      const { id } = await (concept && ++started % GENERATE_EVERY > 0
        ? customer.call(routes.refineDesign, {
            id: concept,
            body: { change: 'another layout' },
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
