import { availableParallelism, cpus, loadavg } from 'node:os'

function median(values: number[]): number {
  return Math.round(values.toSorted((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0)
}

/** Does each piece of work in turn, and gives their median elapsed and processor time. */
export async function medianTime(works: (() => Promise<unknown>)[]): Promise<string> {
  const runs: { elapsedMs: number; cpuMs: number }[] = []
  for (const work of works) {
    const [started, before] = [performance.now(), process.cpuUsage()]
    await work()
    const { user, system } = process.cpuUsage(before)
    runs.push({ elapsedMs: performance.now() - started, cpuMs: (user + system) / 1000 })
  }
  return `${median(runs.map((run) => run.elapsedMs))} (${median(runs.map((run) => run.cpuMs))})`
}

export function printTimes(rows: object): void {
  console.log(
    `Median ms elapsed (ms of processor time). ${availableParallelism()} × ${cpus()[0]?.model}, load ${loadavg()[0]?.toFixed(1)}`,
  )
  console.table(rows)
}
