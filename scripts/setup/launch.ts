import { pathToFileURL } from 'node:url'
import { serverMain } from '../folders.ts'
import { ensurePackages } from './packages.ts'
import { ensureWebApp } from './web-app.ts'

const SERVES_WEB_APP = new Set(['demo'])
const NEEDS_NO_EXPORT = /^(-h|--help|--web(=.*)?)$/

/** Sets up what a `printmarket` command needs, then runs it in this process. */
export async function launch([command, ...options]: string[]): Promise<void> {
  await ensurePackages()
  if (command && SERVES_WEB_APP.has(command) && !options.some((arg) => NEEDS_NO_EXPORT.test(arg)))
    options.unshift('--web', await ensureWebApp())
  process.argv = [process.execPath, serverMain, ...(command ? [command, ...options] : [])]
  await import(pathToFileURL(serverMain).href)
}
