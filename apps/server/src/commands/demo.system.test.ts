import { mkdtempDisposableSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { routes } from '@printmarket/contract'
import { expect, test } from 'vitest'
import { runCommand, startDemo } from '../testing/command.ts'
import { cardPdf, clientOf, newCustomer, upload } from '../testing/index.ts'
import { newPostgresUrl } from '../testing/server.ts'

test('two demos that start together on one PostgreSQL share their samples, tokens and files', async () => {
  using data = mkdtempDisposableSync(join(tmpdir(), 'printmarket-'))
  const store = ['--data', data.path, '--database-url', await newPostgresUrl()]
  const [one, two] = await Promise.all([startDemo(store), startDemo(store)])
  expect((await clientOf(two.origin).call(routes.listDemoAccounts)).items).toHaveLength(32)

  const [customer, pdf] = [await newCustomer(one.origin), await cardPdf()]
  const artwork = await upload(customer, pdf)
  const { idToken } = await customer.call(routes.issueDemoIdToken, { body: { sub: customer.sub } })
  for (const token of [customer.token, idToken]) {
    const response = await clientOf(two.origin, token).send(routes.getArtworkFile, artwork)
    expect(Buffer.from(await response.arrayBuffer())).toEqual(pdf)
  }
  expect(await runCommand(['audit', ...store])).toMatchObject({ code: 0 })
  expect([await one.stop('SIGTERM'), await two.stop('SIGTERM')]).toEqual([0, 0])
})
