import { execFileSync } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { chownSync, mkdtempDisposableSync, readFileSync, writeFileSync } from 'node:fs'
import { createServer } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { type Program, pathOf } from './programs.ts'

const NOBODY = 65_534
/** PostgreSQL refuses to run as root. */
const owner = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined

async function freePort(): Promise<number> {
  await using probe = createServer().listen(0, '127.0.0.1')
  await once(probe, 'listening')
  const address = probe.address()
  if (!address || typeof address === 'string') throw new Error('No port is free.')
  return address.port
}

/** A new PostgreSQL on loopback. Disposing of it stops it and deletes its data. */
export async function startPostgres(): Promise<Disposable & { url: string }> {
  const [port, password] = [await freePort(), randomUUID()]
  using held = new DisposableStack()
  const { path: folder } = held.use(mkdtempDisposableSync(join(tmpdir(), 'printmarket-postgres-')))
  if (owner) chownSync(folder, owner.uid, owner.gid)
  const call = (program: Program, args: string[]) =>
    execFileSync(pathOf(program), ['--pgdata=data', ...args], {
      cwd: folder,
      stdio: 'pipe',
      ...owner,
    })

  writeFileSync(join(folder, 'password'), password)
  if (owner) chownSync(join(folder, 'password'), owner.uid, owner.gid)
  const access = ['--username=postgres', '--pwfile=password', '--auth=scram-sha-256']
  call('initdb', [...access, '--encoding=UTF8', '--no-locale', '--no-sync'])

  const settings = `-h 127.0.0.1 -p ${port} -k '' -c max_connections=300 -c fsync=off`
  try {
    call('pg_ctl', ['start', '--log=log', `--options=${settings}`])
  } catch (cause) {
    const log = readFileSync(join(folder, 'log'), 'utf8')
    throw new Error(`PostgreSQL did not start:\n${log}`, { cause })
  }
  held.defer(() => void call('pg_ctl', ['stop', '--mode=immediate']))
  return Object.assign(held.move(), {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
  })
}
