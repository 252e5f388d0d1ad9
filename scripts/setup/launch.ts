import { pathToFileURL } from 'node:url'
import { serverMain } from '../folders.ts'
import { run } from '../run.ts'
import { ensurePackages } from './packages.ts'
import { ensureWebApp } from './web-app.ts'

const SERVES_WEB_APP = new Set(['demo', 'serve'])
const NEEDS_NO_EXPORT = /^(-h|--help|--check|--web(=.*)?)$/

/** A build takes minutes, and nobody should wait for one to hear that a setting is wrong. */
async function checkSettings(command: string, options: string[]): Promise<void> {
  if (command === 'serve')
    await run(process.execPath, [serverMain, command, ...options, '--check'], {
      cwd: process.cwd(),
    })
}

/** Sets up what a `printmarket` command needs, then runs it in this process. */
export async function launch([command, ...options]: string[]): Promise<void> {
  await ensurePackages()
  if (command && SERVES_WEB_APP.has(command) && !options.some((arg) => NEEDS_NO_EXPORT.test(arg)))
    options.unshift('--web', await ensureWebApp(() => checkSettings(command, options)))
  process.argv = [process.execPath, serverMain, ...(command ? [command, ...options] : [])]
  await import(pathToFileURL(serverMain).href)
}
