import { X509Certificate } from 'node:crypto'
import { once } from 'node:events'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { get } from 'node:https'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { buffer } from 'node:stream/consumers'
import { connect } from 'node:tls'
import { pathOf, REALTIME_PATH, routes } from '@printmarket/contract'
import { afterAll, expect, test } from 'vitest'
import { WebSocket } from 'ws'
import { runCommand } from '../testing/command.ts'
import { cardPdf, newCustomer, upload } from '../testing/index.ts'
import { watchCommand } from '../testing/watch-command.ts'
import { localAddresses } from './demo-phone.ts'

const folder = mkdtempSync(join(tmpdir(), 'printmarket-'))
afterAll(() => rmSync(folder, { recursive: true }))

/** What a person does at the browser's warning: look at the certificate, and then trust that one. */
async function certificateAt({ hostname, port }: URL) {
  const socket = connect({ host: hostname, port: Number(port), rejectUnauthorized: false })
  await once(socket, 'secureConnect')
  const certificate = new X509Certificate(socket.getPeerCertificate().raw)
  socket.destroy()
  return certificate
}

test('a phone gets the app, the API, files and the socket over TLS, and only once it has paired', async () => {
  const web = mkdtempSync(join(folder, 'web-'))
  writeFileSync(join(web, 'index.html'), 'the app')
  const demo = watchCommand([
    'demo',
    '--port',
    '0',
    '--data',
    folder,
    '--web',
    web,
    '--phone',
    '127.0.0.1',
  ])
  const [, origin, link, fingerprint] = await demo.says(
    /(http:\S+).*(https:\S+).*\n([\dA-F:]{95})\n/s,
  )
  const certificate = await certificateAt(new URL(link))
  expect(certificate.fingerprint256).toBe(fingerprint)

  const [customer, pdf] = [await newCustomer(origin), await cardPdf()]
  const from = (cookie) => ({
    ca: certificate.toString(),
    headers: { cookie, authorization: `Bearer ${customer.token}` },
  })
  async function visit(path, cookie) {
    const [response] = await once(get(new URL(path, link), from(cookie)), 'response')
    return { status: response.statusCode, headers: response.headers, body: await buffer(response) }
  }
  const openSocket = (cookie) => new WebSocket(new URL(REALTIME_PATH, link), from(cookie))

  const file = pathOf(routes.getArtworkFile, await upload(customer, pdf))
  for (const cookie of ['', `__Host-pairing=${'A'.repeat(22)}`]) {
    for (const path of [
      '/',
      '/health',
      pathOf(routes.listDemoAccounts, {}),
      file,
      link.slice(0, -1),
    ])
      expect([path, (await visit(path, cookie)).status]).toEqual([path, 403])
    await expect(once(openSocket(cookie), 'open')).rejects.toThrow('403')
  }

  const { status, headers } = await visit(link, '')
  expect([status, headers.location]).toEqual([303, '/'])
  expect(headers['set-cookie'][0]).toMatch(/Secure; HttpOnly; SameSite=Lax/)
  const cookie = `other=1; ${headers['set-cookie'][0].split(';')[0]}`
  expect(String((await visit('/', cookie)).body)).toBe('the app')
  expect((await visit(file, cookie)).body).toEqual(pdf)
  const socket = openSocket(cookie)
  await once(socket, 'open')
  socket.send(JSON.stringify({ type: 'auth', token: customer.token }))
  expect(JSON.parse((await once(socket, 'message'))[0])).toMatchObject({ type: 'ready' })
  expect(await demo.stop('SIGTERM')).toBe(0)
})

test("the code leads to the computer's Wi-Fi address, and never to a public one", () => {
  expect(
    localAddresses({
      lo: [{ address: '127.0.0.1' }],
      docker0: [{ address: '172.17.0.1' }],
      eth0: [{ address: '203.0.113.7' }],
      wlan0: [{ address: 'fe80::1' }, { address: '192.168.1.20' }],
    }),
  ).toEqual(['192.168.1.20', '172.17.0.1'])
})

test('an address that is not one is refused', async () => {
  expect(await runCommand(['demo', '--phone', 'kitchen'])).toMatchObject({
    code: 1,
    stderr: expect.stringContaining("this computer's addresses"),
  })
})
