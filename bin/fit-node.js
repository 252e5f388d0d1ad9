// Plain JavaScript with no packages: this runs on whichever Node the user has, before any install.
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { existsSync, mkdirSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs'
import module from 'node:module'
import { constants, homedir } from 'node:os'
import { delimiter, dirname, join, resolve } from 'node:path'

const MAJOR = 24
const OLDEST = `${MAJOR}.4`
const SIGNALS = /** @type {const} */ (['SIGINT', 'SIGTERM', 'SIGHUP'])
const cacheHome = process.env.XDG_CACHE_HOME || join(homedir(), '.cache')
const cachedFolder = resolve(cacheHome, 'printmarket', `node-${MAJOR}`)
const cachedNode = join(cachedFolder, 'bin', 'node')

/**
 * Runs a program to its end, and passes on any request to stop or to reload.
 * @param {string} program
 * @param {string[]} args
 * @param {import('node:child_process').StdioOptions} stdio
 * @returns {Promise<number>} its exit code, as a shell would give it
 */
async function supervise(program, args, stdio) {
  const child = spawn(program, args, { stdio })
  for (const signal of SIGNALS) process.on(signal, () => child.kill(signal))
  await once(child, 'exit')
  return child.signalCode ? 128 + constants.signals[child.signalCode] : (child.exitCode ?? 1)
}

/** Installs into a folder of its own and links it when whole, so that rival or broken installs do no harm. */
async function installNode() {
  mkdirSync(dirname(cachedFolder), { recursive: true })
  const attempt = mkdtempSync(`${cachedFolder}-`)
  const prefix = join(attempt, 'env')
  console.error(`This is Node ${process.versions.node}. Fetching Node ${MAJOR} with micromamba…`)
  try {
    const args = ['create', '-qy', '-p', prefix, '-c', 'conda-forge', `nodejs=${MAJOR}`]
    const code = await supervise('micromamba', args, ['ignore', 2, 2])
    if (code !== 0) throw new Error(`micromamba exited with code ${code}`)
    if (existsSync(cachedNode)) return rmSync(attempt, { recursive: true })
    rmSync(cachedFolder, { recursive: true, force: true })
    symlinkSync(prefix, cachedFolder)
  } catch (error) {
    rmSync(attempt, { recursive: true, force: true })
    const { code, message } = /** @type {NodeJS.ErrnoException} */ (error)
    console.error(
      `Could not fetch it: ${code === 'ENOENT' ? 'micromamba is not on PATH' : message}.\n` +
        `Install Node ${OLDEST} or later (https://nodejs.org/en/download, or \`nvm install ${MAJOR}\`), then run this again.`,
    )
    process.exit(1)
  }
}

/** Whoever started us with an IPC channel may vanish without sending a signal. */
function stopWithParent() {
  const stop = () => process.kill(process.pid, 'SIGTERM')
  if (process.connected === false && process.send) stop()
  process.once('disconnect', stop)
  process.channel?.unref()
}

/**
 * Runs a TypeScript file with our arguments: in this process if its Node is new enough, or else in a child.
 * @param {URL} script
 * @returns {Promise<void>}
 */
export async function runOnFitNode(script) {
  stopWithParent()
  const fit = process.versions.node.localeCompare(OLDEST, 'en', { numeric: true }) >= 0
  if (!fit && !existsSync(cachedNode)) await installNode()
  const node = fit ? process.execPath : cachedNode
  // npm and the tools that it installs start with `#!/usr/bin/env node`.
  process.env.PATH = [dirname(node), process.env.PATH].join(delimiter)
  if (fit) {
    // Later starts then skip stripping types and compiling.
    module.enableCompileCache(resolve(cacheHome, 'printmarket', 'compiled'))
    return import(script.href)
  }
  // The child runs this same entry point, so that it too stops when its parent vanishes.
  process.exitCode = await supervise(node, process.argv.slice(1), [0, 1, 2, 'ipc'])
}
