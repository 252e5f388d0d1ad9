import { mkdtempDisposable } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { writeCertificate } from '../testing/certificate.ts'
import { runCommand } from '../testing/command.ts'
import { readServeSettings } from './serve-settings.ts'

const least = {
  DATABASE_URL: 'postgres://printmarket:hunter2@127.0.0.1/printmarket',
  PUBLIC_URL: 'https://print.example',
  GOOGLE_WEB_CLIENT_ID: 'web',
  DATA_DIR: '/var/lib/printmarket',
  TLS_PROXY: '127.0.0.1',
}
const named = (message: string) => message.match(/(?<=^ {2})\w+(?=: )/gm)?.sort()

function faultsOf(changes: object) {
  try {
    readServeSettings({ ...least, ...changes })
    return []
  } catch (error) {
    expect(error.message).not.toContain('hunter2')
    return named(error.message)
  }
}

test('serve exits 1 with one message that names every missing or wrong setting', async () => {
  const blank = Object.fromEntries(Object.keys(least).map((name) => [name, ' ']))
  const wrong = { PORT: 'eighty', COMMISSION_PERCENT: '200', TOP_UPS: 'perhaps' }
  const { code, stderr } = await runCommand(['serve'], { ...blank, ...wrong })
  expect([code, named(stderr)]).toEqual([1, Object.keys({ ...least, ...wrong }).sort()])
  expect(await runCommand(['serve', '--check'], least)).toMatchObject({ code: 0 })
})

test.each([
  [{ DATABASE_URL: 'mysql://root:hunter2@127.0.0.1/shop' }, ['DATABASE_URL']],
  [{ PUBLIC_URL: 'http://print.example' }, ['PUBLIC_URL']],
  [{ PUBLIC_URL: 'print.example' }, ['PUBLIC_URL']],
  [{ PUBLIC_URL: 'https://print.example/shop' }, ['PUBLIC_URL']],
  [{ GOOGLE_KEYS_URL: 'http://127.0.0.1.example/certs' }, ['GOOGLE_KEYS_URL']],
  [{ TLS_PROXY: 'true' }, ['TLS_PROXY']],
  [{ TLS_PROXY: '0.0.0.0/0' }, ['TLS_PROXY']],
  [{ TLS_PROXY: '10.0.0.0/24, ::1' }, []],
  [{ TLS_CERT_FILE: 'cert.pem' }, ['TLS_KEY_FILE']],
  [{ TLS_CERT_FILE: 'missing.pem', TLS_KEY_FILE: 'missing.pem' }, ['TLS_CERT_FILE']],
  [
    { S3_BUCKET: 'files', S3_REGION: 'auto' },
    ['DATA_DIR', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
  ],
  [{ RAZORPAY_KEY_ID: 'rzp_test_a', RAZORPAY_KEY_SECRET: 'hunter2' }, ['RAZORPAY_WEBHOOK_SECRET']],
  [{ RATE_LIMIT_PER_MINUTE: '0' }, ['RATE_LIMIT_PER_MINUTE']],
])('with %j, the settings at fault are %j', (changes, names) => {
  expect(faultsOf(changes)).toEqual(names)
})

test('a key that is not the certificate’s is refused', async () => {
  await using one = await mkdtempDisposable(join(tmpdir(), 'printmarket-'))
  await using two = await mkdtempDisposable(join(tmpdir(), 'printmarket-'))
  const [own, { TLS_KEY_FILE }] = [
    await writeCertificate(one.path),
    await writeCertificate(two.path),
  ]
  expect([faultsOf(own), faultsOf({ ...own, TLS_KEY_FILE })]).toEqual([[], ['TLS_CERT_FILE']])
})

test('settings are read as people type them, and the defaults are the safe ones', () => {
  expect(
    readServeSettings({ ...least, PUBLIC_URL: ' https://Print.example/ ', LOG_LEVEL: 'WARN' }),
  ).toMatchObject({
    server: {
      PUBLIC_URL: 'https://print.example',
      LOG_LEVEL: 'warn',
      TOP_UPS: false,
      METRICS_HOST: '127.0.0.1',
    },
    shared: { requestsPerMinute: { perAccount: 1200, perAddress: 12_000 }, uploadMbPerDay: 1000 },
    paymentGateway: null,
  })
})
