import { GENERATION_TIMEOUT_MS } from '../apps/server/src/adapters/image-generator.ts'
import { stopRequested } from '../apps/server/src/commands/stop-requested.ts'
import { type Random, seeded } from '../bench/random.ts'
import { Books, problemsIn } from './books.ts'
import { type Chat, startCrowd } from './crowd.ts'
import { type Network, startNetwork } from './network.ts'
import { until } from './persist.ts'
import type { Server, Site } from './site.ts'
import { Tally } from './tally.ts'

const MOST_PROBLEMS_SHOWN = 30
const FAULT_IN_LOG = /"msg":"(request failed|crashed)"/

export type Options = { seed: number; long: boolean }

/** What a trial's faults have to work with. */
export type Stage = {
  random: Random
  tally: Tally
  books: Books
  network: Network
  chats: Chat[]
  server: Server
  killAndRestart(): Promise<void>
  /** Waits until the server has acknowledged this much more. */
  progress: (facts: number) => Promise<void>
}

function summarise({ facts }: Books, tally: Tally): void {
  for (const fact of facts) {
    const [kind, , status] = fact.split(' ')
    tally.add(kind === 'design' || kind === 'move' ? `found: ${kind} ${status}` : `found: ${kind}`)
  }
}

/** A design job that lost its server is refunded at its deadline. This saves the wait for that. */
async function ageDesignJobs(site: Site): Promise<void> {
  await using database = await site.open()
  await database.db
    .updateTable('designJobs')
    .set({ createdAt: new Date(Date.now() - GENERATION_TIMEOUT_MS) })
    .where('status', '=', 'running')
    .execute()
}

/** Runs a crowd while `disturb` does its harm, and then holds the store against the crowd's books. */
export async function trial(
  site: Site,
  seed: number,
  disturb: (stage: Stage) => Promise<void>,
): Promise<Tally> {
  const [random, tally, books] = [seeded(seed), new Tally(), new Books()]
  // Ending by an error stops the server and PostgreSQL too.
  const interrupted = stopRequested().then(() => Promise.reject(new Error('Stopped.')))
  interrupted.catch(() => {})
  using network = await startNetwork(seeded(seed + 1), tally)
  const logs: string[][] = []
  async function start(): Promise<Server> {
    const server = await site.start()
    logs.push(server.log)
    network.target = server.origin
    return server
  }
  function kill(): Promise<unknown> {
    // The system may give a dead server's port to a stranger.
    network.target = ''
    return stage.server.stop('SIGKILL')
  }
  const server = await start()
  using crowd = await startCrowd({ site, origin: network.origin, books, tally, random })
  const stage: Stage = {
    random,
    tally,
    books,
    network,
    server,
    chats: crowd.chats,
    async killAndRestart() {
      await kill()
      tally.add('kills')
      stage.server = await start()
    },
    progress(facts) {
      const goal = books.facts.length + facts
      return until('the server to take writes', () => books.facts.length >= goal)
    },
  }

  async function play(): Promise<void> {
    await disturb(stage)
    network.lossy = false
    await crowd.finish()
    await kill()
    await ageDesignJobs(site)
    stage.server = await start()
    await crowd.closeBooks()
    await kill()
  }
  await Promise.race([play(), crowd.failed, interrupted]).catch((error: unknown) => {
    console.error(`The server's last words:\n${stage.server.log.slice(-10).join('\n')}`)
    throw error
  })

  await using database = await site.open()
  const problems = [
    ...logs.flat().filter((line) => FAULT_IN_LOG.test(line)),
    ...(await problemsIn(database.db, site.folder, books)),
  ]
  if (problems.length > 0)
    throw new Error(
      [`${problems.length} problems:`, ...problems.slice(0, MOST_PROBLEMS_SHOWN)].join('\n'),
    )
  summarise(books, tally)
  return tally
}
