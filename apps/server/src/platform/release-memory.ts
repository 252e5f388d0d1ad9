import { Session } from 'node:inspector/promises'

/**
 * Loading modules grows V8's young heap to its largest, and an idle process never collects enough to shrink it.
 * One thorough collection hands that back. The session is inside this process, and opens no port.
 */
export async function releaseStartUpMemory(): Promise<void> {
  const session = new Session()
  session.connect()
  await session.post('HeapProfiler.collectGarbage')
  session.disconnect()
}
