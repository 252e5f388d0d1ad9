import { join } from 'node:path'
import { root } from '../scripts/folders.ts'
import { startDemo } from '../scripts/system/demo.ts'

/** Starts the demo as a user would, unless DEMO_URL names a running one. */
export default async function setUp(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.DEMO_URL) return
  const { url, stop } = await startDemo(join(root, 'bin/printmarket.js'))
  process.env.DEMO_URL = url
  return stop
}
