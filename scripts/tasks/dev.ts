import { parseArgs } from 'node:util'
import { appFolder, dataFolder, serverMain } from '../folders.ts'
import { Interrupted, run } from '../run.ts'
import { ensurePackages } from '../setup/packages.ts'

const options = {
  port: { type: 'string', default: '3000' },
  'app-port': { type: 'string', default: '8081' },
} as const

export async function dev(args: string[]): Promise<void> {
  const { port, 'app-port': appPort } = parseArgs({ args, options }).values
  await ensurePackages()
  const appOrigin = `http://localhost:${appPort}`
  console.error(`The app will be at ${appOrigin}. Press Ctrl-C to stop it and the server.`)

  const demo = ['demo', '--port', port, '--data', dataFolder, '--app-origin', appOrigin]
  const programs = [
    run(process.execPath, ['--watch', '--watch-preserve-output', serverMain, ...demo]),
    run('expo', ['start', '--localhost', '--port', appPort], {
      cwd: appFolder,
      // Headless, Expo does not download the phone debugger, which the web has no use for.
      env: { EXPO_PUBLIC_API_URL: `http://127.0.0.1:${port}`, EXPO_UNSTABLE_HEADLESS: '1' },
    }),
  ]
  try {
    await Promise.race(programs)
  } catch (error) {
    if (!(error instanceof Interrupted)) throw error
  } finally {
    // Whichever ends first takes the other along. In a terminal, Expo keeps Ctrl-C to itself.
    process.emit('SIGTERM', 'SIGTERM')
    await Promise.allSettled(programs)
  }
}
