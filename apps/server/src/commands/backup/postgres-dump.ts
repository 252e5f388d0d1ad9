import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process'
import { once } from 'node:events'
import { text } from 'node:stream/consumers'
import { pipeline } from 'node:stream/promises'
import pg from 'pg'

const TLS_PARAMETERS = ['sslmode', 'sslrootcert', 'sslcert', 'sslkey']

const DUMP_FLAGS = [
  // The restoring role may have another name, and need not be a superuser.
  '--no-owner',
  '--no-privileges',
  '--no-comments',
  '--encoding=UTF8',
  // Jobs find their work from our own tables, and a server makes the queue afresh.
  '--exclude-schema=pgboss',
]

/** Every user of a machine can read a command line, so the connection goes by the environment. */
function environmentOf(url: string): NodeJS.ProcessEnv {
  const { host, port, user, password, database } = new pg.Client({ connectionString: url })
  const tls = [...new URLSearchParams(url.split('?')[1])]
    .filter(([name]) => TLS_PARAMETERS.includes(name))
    .map(([name, value]) => [`PG${name.toUpperCase()}`, value === 'no-verify' ? 'require' : value])
  return {
    ...process.env,
    ...Object.fromEntries(tls),
    PGHOST: host,
    PGPORT: String(port),
    PGUSER: user,
    PGPASSWORD: password ?? undefined,
    PGDATABASE: database,
  }
}

type Tool = { child: ChildProcessWithoutNullStreams; failure: Promise<Error | undefined> }

function start(tool: 'pg_dump' | 'psql', url: string, args: string[], signal?: AbortSignal): Tool {
  const child = spawn(tool, ['--no-password', ...args], { env: environmentOf(url), signal })
  const failure = Promise.all([text(child.stderr), once(child, 'exit')]).then(
    ([errors]) =>
      child.exitCode === 0
        ? undefined
        : new Error(`${tool} failed: ${errors.trim() || child.signalCode}`),
    (cause: NodeJS.ErrnoException) =>
      cause.code === 'ENOENT'
        ? new Error(`${tool} is not on PATH. On Debian or Ubuntu, install postgresql-client.`)
        : cause,
  )
  return { child, failure }
}

/** Dumps exactly what the client's open transaction sees. */
export async function* dumpPostgres(
  url: string,
  client: pg.PoolClient,
  signal: AbortSignal,
): AsyncGenerator<Uint8Array> {
  const { rows } = await client.query<{ id: string }>('select pg_export_snapshot() as id')
  const args = [...DUMP_FLAGS, `--snapshot=${rows[0]?.id}`]
  const { child, failure } = start('pg_dump', url, args, signal)
  yield* child.stdout
  signal.throwIfAborted()
  const error = await failure
  if (error) throw error
}

/** Loads all of a dump or none. psql's --single-transaction would commit a dump that was cut short. */
export async function loadPostgres(url: string, dump: AsyncIterable<Uint8Array>): Promise<void> {
  const args = ['--no-psqlrc', '--quiet', '--set=ON_ERROR_STOP=1', '--set=VERBOSITY=terse']
  const { child, failure } = start('psql', url, args)
  child.stdout.resume()
  async function* script(): AsyncGenerator<Uint8Array | string> {
    yield 'begin;\n'
    yield* dump
    yield '\ncommit;\n'
  }
  await pipeline(script, child.stdin).finally(async () => {
    // psql's own complaint says more than the broken pipe that follows it.
    const error = await failure
    if (error) throw error
  })
}
