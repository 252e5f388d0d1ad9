import { type ChildProcess, spawn } from 'node:child_process'
import { once } from 'node:events'
import { text } from 'node:stream/consumers'
import { fileURLToPath } from 'node:url'
import { onTestFinished } from 'vitest'

const main = fileURLToPath(new URL('../main.ts', import.meta.url))

export async function runCommand(
  args: string[],
  env: NodeJS.ProcessEnv = {},
): Promise<{ code: unknown; stdout: string; stderr: string }> {
  const child = spawn(process.execPath, [main, ...args], { env: { ...process.env, ...env } })
  const [stdout, stderr, [code]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ])
  return { code, stdout, stderr }
}

export type RunningDemo = { origin: string; stop: (signal: NodeJS.Signals) => Promise<unknown> }

async function stop(child: ChildProcess, signal: NodeJS.Signals): Promise<unknown> {
  return child.kill(signal) ? (await once(child, 'exit'))[0] : child.exitCode
}

/** The `demo` command as a process of its own, which ends with the test at the latest. */
export async function startDemo(args: string[]): Promise<RunningDemo> {
  const child = spawn(process.execPath, [main, 'demo', '--port', '0', ...args], { stdio: 'pipe' })
  const errors = text(child.stderr)
  onTestFinished(async () => {
    await stop(child, 'SIGKILL')
  })
  const [line] = await Promise.race([once(child.stdout, 'data'), once(child, 'exit')])
  const origin = /http:\S+/.exec(String(line))?.[0]
  if (!origin) throw new Error(`The demo did not start: ${await errors}`)
  return { origin, stop: (signal) => stop(child, signal) }
}
