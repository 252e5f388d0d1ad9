import { execFile, execFileSync } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import {
  chownSync,
  existsSync,
  mkdirSync,
  mkdtempDisposableSync,
  readFileSync,
  writeFileSync,
} from 'node:fs'
import { createServer } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { type Program, pathOf } from './programs.ts'

const NOBODY = 65_534
/** PostgreSQL refuses to run as root. */
const owner = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined

export async function freePort(): Promise<number> {
  await using probe = createServer().listen(0, '127.0.0.1')
  await once(probe, 'listening')
  const address = probe.address()
  if (!address || typeof address === 'string') throw new Error('No port is free.')
  return address.port
}

export type Postgres = Disposable & {
  url: string
  /** The parent of all its processes. */
  pid(): number
  /** `immediate` is a crash: the next start recovers from the log. */
  restart(mode: 'fast' | 'immediate'): Promise<void>
}

type Options = {
  /** Given, the data is kept there, and found again by the next start. */
  keepIn?: string
  settings?: Record<string, string | number>
}

/** A PostgreSQL on loopback. Disposing of it stops it, and deletes its data unless that is to be kept. */
export async function startPostgres({
  keepIn,
  settings = { fsync: 'off' },
}: Options = {}): Promise<Postgres> {
  const port = await freePort()
  using held = new DisposableStack()
  const folder =
    keepIn ?? held.use(mkdtempDisposableSync(join(tmpdir(), 'printmarket-postgres-'))).path
  const call = (program: Program, args: string[]) =>
    execFileSync(pathOf(program), ['--pgdata=data', ...args], {
      cwd: folder,
      stdio: 'pipe',
      ...owner,
    })

  const passwordFile = join(folder, 'password')
  if (!existsSync(join(folder, 'data'))) {
    mkdirSync(folder, { recursive: true, mode: 0o700 })
    writeFileSync(passwordFile, randomUUID())
    if (owner) for (const path of [folder, passwordFile]) chownSync(path, owner.uid, owner.gid)
    const access = ['--username=postgres', '--pwfile=password', '--auth=scram-sha-256']
    call('initdb', [...access, '--encoding=UTF8', '--no-locale', '--no-sync'])
  }

  const chosen = Object.entries({ max_connections: 300, ...settings }).map(
    ([name, value]) => `-c ${name}=${value}`,
  )
  const options = ['--log=log', `--options=-h 127.0.0.1 -p ${port} -k '' ${chosen.join(' ')}`]
  try {
    call('pg_ctl', ['start', ...options])
  } catch (cause) {
    const log = readFileSync(join(folder, 'log'), 'utf8')
    throw new Error(`PostgreSQL did not start:\n${log}`, { cause })
  }
  held.defer(() => void call('pg_ctl', ['stop', `--mode=${keepIn ? 'fast' : 'immediate'}`]))
  return Object.assign(held.move(), {
    url: `postgres://postgres:${readFileSync(passwordFile, 'utf8')}@127.0.0.1:${port}/postgres`,
    pid: () => Number.parseInt(readFileSync(join(folder, 'data/postmaster.pid'), 'utf8')),
    async restart(mode: string) {
      const args = ['--pgdata=data', 'restart', `--mode=${mode}`, ...options]
      await promisify(execFile)(pathOf('pg_ctl'), args, { cwd: folder, ...owner })
    },
  })
}
