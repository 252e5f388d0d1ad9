import { setTimeout as sleep } from 'node:timers/promises'
import { startPostgres } from '../scripts/system/postgres.ts'
import { until } from './persist.ts'
import { demoSite, productionSite } from './site.ts'
import type { Tally } from './tally.ts'
import { type Options, type Stage, trial } from './trial.ts'

/** Faults are paced by work done, so that a slow machine tests as much as a fast one. */
async function letWork({ random, progress }: Stage): Promise<void> {
  await progress(5 + random.below(50))
  // A count rises with a reply. This moves the blow into the middle of something.
  await sleep(random.below(50))
}

/** Most servers die before they can finish a design. */
async function letDesign({ books }: Stage): Promise<void> {
  const from = books.facts.length
  await until('a design', () => books.facts.slice(from).some((fact) => fact.startsWith('concept')))
}

async function killOften(
  stage: Stage,
  kills: number,
  between?: (round: number) => Promise<void>,
): Promise<void> {
  stage.network.lossy = true
  for (let round = 0; round < kills; round++) {
    if (round % 10 === 1) await letDesign(stage)
    await between?.(round)
    await letWork(stage)
    await stage.killAndRestart()
    if (round % 10 === 9) console.error(`  ${round + 1} of ${kills} kills`)
  }
  await letWork(stage)
}

export async function crashOnPostgres({ seed, long }: Options): Promise<Tally> {
  using postgres = await startPostgres({ settings: {} })
  await using site = await productionSite(postgres)
  return await trial(site, seed, (stage) =>
    killOften(stage, long ? 100 : 5, async (round) => {
      const mode = (['immediate', null, 'fast'] as const)[round % 10]
      if (!mode) return
      await letWork(stage)
      await postgres.restart(mode)
      stage.tally.add(mode === 'fast' ? 'PostgreSQL restarts' : 'PostgreSQL crashes')
    }),
  )
}

export async function crashEmbedded({ seed, long }: Options): Promise<Tally> {
  await using site = await demoSite()
  return await trial(site, seed, (stage) => killOften(stage, long ? 20 : 2))
}
