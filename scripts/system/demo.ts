import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

export type Demo = { url: string; stop: () => Promise<void> }

/** Starts the `demo` command of a program, on a free port and new data. */
export async function startDemo(program: string, ...options: string[]): Promise<Demo> {
  const data = await mkdtemp(join(tmpdir(), 'printmarket-'))
  const args = [program, 'demo', '--port', '0', '--data', data, ...options]
  const demo = spawn(process.execPath, args, { stdio: ['ignore', 'pipe', 'inherit'] })
  const ended = once(demo, 'exit')
  async function stop(): Promise<void> {
    demo.kill()
    await ended
    await rm(data, { recursive: true })
  }

  const [line] = await Promise.race([once(demo.stdout, 'data'), ended])
  const url = /http:\S+/.exec(String(line))?.[0]
  if (!url) {
    await stop()
    throw new Error('The demo did not start. Its own message is above.')
  }
  return { url, stop }
}
