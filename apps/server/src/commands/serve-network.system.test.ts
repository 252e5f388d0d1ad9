import { once } from 'node:events'
import { mkdtemp, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { connect as connectTls } from 'node:tls'
import { closeCodes, pathOf, routes } from '@printmarket/contract'
import { afterAll, expect, test } from 'vitest'
import { connectPostgres } from '../platform/database/index.ts'
import { writeCertificate } from '../testing/certificate.ts'
import { addressBody, connect } from '../testing/index.ts'
import { newPostgresUrl } from '../testing/postgres.ts'
import { startProduction } from '../testing/production.ts'

const DATABASE_URL = await newPostgresUrl()
const production = await startProduction({ DATABASE_URL })
afterAll(() => production[Symbol.asyncDispose]())
const withoutCertificate = { TLS_CERT_FILE: '', TLS_KEY_FILE: '' }

function forwarded({ origin }, protocol: string, address: string) {
  const headers = { 'x-forwarded-proto': protocol, 'x-forwarded-for': address }
  return fetch(origin + pathOf(routes.getConfig), { headers })
}

test('behind a declared proxy only https is served, and each forwarded address has its own limit', async () => {
  const server = await production.serve({
    ...withoutCertificate,
    TLS_PROXY: '127.0.0.1',
    RATE_LIMIT_PER_MINUTE: '1',
  })
  const { status, headers } = await forwarded(server, 'https', '192.0.2.1')
  expect(status).toBe(200)
  expect(headers.get('strict-transport-security')).toContain('max-age=31536000')
  expect(headers.get('content-security-policy')).toContain(
    `script-src 'self' https://accounts.google.com;`,
  )
  expect((await forwarded(server, 'http', '192.0.2.2')).status).toBe(400)
  expect((await forwarded(server, 'https', '192.0.2.2')).status).toBe(200)
  // The proxy adds the true address after whatever the sender claimed.
  expect((await forwarded(server, 'https', '192.0.2.3, 192.0.2.1')).status).toBe(429)
  expect((await fetch(`${server.origin}/health`)).status).toBe(200)
})

test('forwarded headers from anybody but the proxy are not believed', async () => {
  const server = await production.serve({ ...withoutCertificate, TLS_PROXY: '127.0.0.2' })
  expect((await forwarded(server, 'https', '192.0.2.1')).status).toBe(400)
})

test('SIGHUP takes up a renewed certificate, and keeps the old one if the new one is bad', async () => {
  const files = await writeCertificate(await mkdtemp(join(production.folder, 'tls-')))
  const server = await production.serve(files)
  async function shown() {
    const socket = connectTls(Number(new URL(server.origin).port), '127.0.0.1')
    await once(socket, 'secureConnect')
    const { fingerprint256 } = socket.getPeerCertificate()
    socket.destroy()
    return fingerprint256
  }
  const first = await shown()
  await writeFile(files.TLS_KEY_FILE, 'half written')
  server.signal('SIGHUP')
  await expect.poll(() => server.log.join()).toContain('certificate not reloaded')
  expect(await shown()).toBe(first)
  await writeCertificate(dirname(files.TLS_CERT_FILE))
  server.signal('SIGHUP')
  await expect.poll(shown).not.toBe(first)
})

test('asked to stop, it finishes the request under way, tells sockets to reconnect, and exits 0', async () => {
  const server = await production.serve()
  const customer = await production.newCustomer(server)
  const listener = await connect(customer)
  await using database = connectPostgres(DATABASE_URL)
  const blocker = await database.pool.connect()
  await blocker.query('begin; lock table addresses')
  const saved = customer.call(routes.createAddress, { body: addressBody.build() })
  const waiting = `select from pg_locks where relation = 'addresses'::regclass and not granted`
  await expect.poll(async () => (await database.pool.query(waiting)).rowCount).toBe(1)

  const exitCode = server.stop('SIGTERM')
  expect(await listener.closed).toBe(closeCodes.reconnect)
  blocker.release(true)
  expect(await saved).toMatchObject({ city: 'Nagpur' })
  expect(await exitCode).toBe(0)
})

test('a folder that cannot be written, or a database that is not there, stops the start by name', async () => {
  await expect(production.serve({ DATA_DIR: production.environment.TLS_KEY_FILE })).rejects.toThrow(
    /^Could not write a file to DATA_DIR: ENOTDIR/,
  )
  await expect(production.serve({ DATABASE_URL: `${DATABASE_URL}_typo` })).rejects.toThrow(
    /^Could not connect to PostgreSQL: database .* does not exist$/,
  )
})
