import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { root } from '../scripts/folders.ts'

/** Starts the demo as a user would, on a free port and new data, unless DEMO_URL names a running one. */
export default async function startDemo(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.DEMO_URL) return
  const data = await mkdtemp(join(tmpdir(), 'printmarket-'))
  const args = [join(root, 'bin/printmarket.js'), 'demo', '--port', '0', '--data', data]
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
  process.env.DEMO_URL = url
  return stop
}
