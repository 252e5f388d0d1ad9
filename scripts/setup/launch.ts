import { pathToFileURL } from 'node:url'
import { serverMain } from '../folders.ts'
import { run } from '../run.ts'
import { ensurePackages } from './packages.ts'
import { ensureWebApp } from './web-app.ts'
import { needsWebApp } from './web-option.ts'

/** A build takes minutes, and nobody should wait for one to hear that a setting is wrong. */
async function checkSettings(args: string[]): Promise<void> {
  if (args[0] === 'serve')
    await run(process.execPath, [serverMain, ...args, '--check'], { cwd: process.cwd() })
}

/** Sets up what a `printmarket` command needs, then runs it in this process. */
export async function launch(args: string[]): Promise<void> {
  await ensurePackages()
  const web = needsWebApp(args) ? ['--web', await ensureWebApp(() => checkSettings(args))] : []
  process.argv = [process.execPath, serverMain, ...args.toSpliced(1, 0, ...web)]
  await import(pathToFileURL(serverMain).href)
}
