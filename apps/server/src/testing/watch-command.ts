import { spawn } from 'node:child_process'
import { EventEmitter, once } from 'node:events'
import { fileURLToPath } from 'node:url'
import { onTestFinished } from 'vitest'

export type Watched = {
  /** Waits until what the command has printed, on either stream, matches. */
  says: (pattern: RegExp) => Promise<RegExpExecArray>
  /** Gives the exit code. */
  stop: (signal: NodeJS.Signals) => Promise<number | null>
}

/** A command that a test reads and interrupts while it runs. It ends with the test at the latest. */
export function watchCommand(args: string[], env: NodeJS.ProcessEnv = {}): Watched {
  const main = fileURLToPath(new URL('../main.ts', import.meta.url))
  const child = spawn(process.execPath, [main, ...args], { env: { ...process.env, ...env } })
  const [news, ended] = [new EventEmitter(), once(child, 'close').then(() => 'ended')]
  let printed = ''
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text: string) => news.emit('text', (printed += text)))

  async function stop(signal: NodeJS.Signals): Promise<number | null> {
    child.kill(signal)
    await ended
    return child.exitCode
  }
  onTestFinished(async () => {
    await stop('SIGKILL')
  })
  return {
    stop,
    async says(pattern) {
      for (;;) {
        const match = pattern.exec(printed)
        if (match) return match
        if ((await Promise.race([once(news, 'text'), ended])) === 'ended')
          throw new Error(`The command ended without saying ${pattern.source}:\n${printed}`)
      }
    },
  }
}
