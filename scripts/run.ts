import { spawn, type SpawnOptions } from 'node:child_process'
import { once } from 'node:events'
import { constants } from 'node:os'
import { basename, delimiter, join } from 'node:path'
import { root } from './folders.ts'

const STOP_SIGNALS = ['SIGINT', 'SIGTERM'] as const

export class Interrupted extends Error {
  readonly signal: NodeJS.Signals

  constructor(signal: NodeJS.Signals) {
    super('Stopped.')
    this.signal = signal
  }
}

/** Runs a program, installed packages' among them, and rejects unless it ends well by itself. */
export async function run(
  program: string,
  args: string[],
  { env, ...options }: SpawnOptions = {},
): Promise<void> {
  const child = spawn(program, args, {
    cwd: root,
    stdio: 'inherit',
    env: {
      ...process.env,
      PATH: [join(root, 'node_modules/.bin'), process.env.PATH].join(delimiter),
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...env,
    },
    ...options,
  })
  const received: NodeJS.Signals[] = []
  const forward = (signal: NodeJS.Signals) => {
    received.push(signal)
    child.kill(signal)
  }
  for (const signal of STOP_SIGNALS) process.on(signal, forward)
  await once(child, 'exit')

  // Expo exits 0 when interrupted. The listeners stay, so that a repeated Ctrl-C spares the clean-up.
  if (received[0]) throw new Interrupted(received[0])
  for (const signal of STOP_SIGNALS) process.off(signal, forward)
  if (child.exitCode !== 0)
    throw new Error(
      `${basename(program)} failed (${child.signalCode ?? `exit ${child.exitCode}`}).`,
    )
}

/** Does one named piece of work, with its progress on standard error. */
export async function step(name: string, work: () => Promise<void>): Promise<void> {
  const startedMs = performance.now()
  const took = () => `${((performance.now() - startedMs) / 1000).toFixed(1)} s`
  console.error(`▶ ${name}`)
  try {
    await work()
  } catch (error) {
    console.error(`✗ ${name} (${took()})`)
    throw error
  }
  console.error(`✓ ${name} (${took()})`)
}

export function reportFailure(error: Error): void {
  console.error(error.message)
  process.exitCode = error instanceof Interrupted ? 128 + constants.signals[error.signal] : 1
}
