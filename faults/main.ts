import { Command } from 'commander'
import { run, step } from '../scripts/run.ts'
import { crashEmbedded, crashOnPostgres } from './crashes.ts'
import { fullDiskEmbedded, fullDiskOnPostgres } from './full-disk.ts'
import { overload } from './overload.ts'
import { fuzzParsers } from './parsers.ts'
import { ownMounts, whyNoSmallDisk } from './small-disk.ts'
import type { Tally } from './tally.ts'
import type { Options } from './trial.ts'

/** Set for the run of this script that `unshare` starts. */
const HAS_OWN_MOUNTS = 'PRINTMARKET_OWN_MOUNTS'

const parts: Record<string, { test: (options: Options) => Promise<Tally>; mounts?: true }> = {
  parsers: { test: fuzzParsers },
  'kill-postgres': { test: crashOnPostgres },
  'kill-embedded': { test: crashEmbedded },
  overload: { test: overload },
  'disk-postgres': { test: fullDiskOnPostgres, mounts: true },
  'disk-embedded': { test: fullDiskEmbedded, mounts: true },
}

function parseSeed(text: string): number {
  return /^\d{1,9}$/.test(text) ? Number(text) : command.error('The seed is a whole number.')
}

const command: Command = new Command('npm run test:faults --')
  .description('Harms a server that is at work, and checks that it loses nothing.')
  .argument('[parts...]', `any of ${Object.keys(parts).join(', ')}; all by default`)
  .option(
    '--long',
    '100 kills on PostgreSQL, 20 on the embedded engine, and more of the rest',
    false,
  )
  .option('--seed <n>', 'decides what clients do and which faults strike', parseSeed, 1)
  .option('--mounts-optional', 'warn, and do not fail, where a small disk cannot be mounted')
command.parse()
const { mountsOptional, ...options } = command.opts<Options & { mountsOptional?: true }>()
const chosen = (command.args.length > 0 ? command.args : Object.keys(parts)).map((name) => ({
  name,
  ...(parts[name] ?? command.error(`No part is called ${name}.`)),
}))

async function runWithOwnMounts(names: string[]): Promise<void> {
  const obstacle = whyNoSmallDisk()
  if (obstacle) {
    const warning = `NOT RUN: ${names.join(', ')}. They need Linux and the right to mount a tmpfs: ${obstacle}`
    if (!mountsOptional) throw new Error(warning)
    return console.error(['', '!'.repeat(80), warning, '!'.repeat(80)].join('\n'))
  }
  const args = [...names, `--seed=${options.seed}`, ...(options.long ? ['--long'] : [])]
  await run('unshare', [...ownMounts, process.execPath, import.meta.filename, ...args], {
    env: { [HAS_OWN_MOUNTS]: '1' },
  })
}

try {
  const later = chosen.filter(({ mounts }) => mounts && !process.env[HAS_OWN_MOUNTS])
  for (const { name, test } of chosen.filter((part) => !later.includes(part)))
    await step(`${name}, seed ${options.seed}`, async () => {
      for (const [figure, value] of await test(options)) console.log(`  ${figure}: ${value}`)
    })
  if (later.length > 0) await runWithOwnMounts(later.map(({ name }) => name))
} catch (error) {
  console.error(error)
  // Clients of the failed trial would otherwise keep trying for minutes.
  process.exit(1)
}
