import { parseArgs } from 'node:util'
import { paymentGateway } from '../adapters/gateways.ts'
import { buildDemoApp } from '../commands/demo-app.ts'
import { readSettings } from '../commands/settings.ts'
import { stopRequested } from '../commands/stop-requested.ts'
import { openInMemory } from '../platform/database/embedded.ts'
import { localDisk } from '../platform/disk.ts'
import { listenForEvents } from '../platform/events.ts'
import { createWorkers } from '../platform/workers/pool.ts'
import { startFakeRazorpay } from './fake-razorpay.ts'

// For browser tests: a demo that pays through the fake Razorpay, with the web app of the demo at DEMO_URL.
const { values } = parseArgs({ options: { data: { type: 'string' } }, strict: false })
const stopped = stopRequested()
await using razorpay = await startFakeRazorpay()
await using database = await openInMemory()
await using events = await listenForEvents(database)
await using workers = createWorkers()
const { app, ctx } = await buildDemoApp({
  db: database.db,
  events,
  disk: localDisk(String(values.data)),
  workers,
  now: () => new Date(),
  logFault: console.error,
  settings: readSettings({}),
})
ctx.paymentProvider = paymentGateway.parse(razorpay.environment)
app.get('/*', async ({ url }, reply) => {
  const file = await fetch(`${process.env.DEMO_URL}${url}`)
  return reply.type(file.headers.get('content-type') ?? '').send(await file.bytes())
})
console.log(await app.listen({ host: '127.0.0.1', port: 0 }))
await stopped
await app.close()
