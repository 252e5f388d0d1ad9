import { spawn } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { mkdtempDisposable, rm, writeFile } from 'node:fs/promises'
import { type AddressInfo, createServer } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { text } from 'node:stream/consumers'
import { setTimeout as sleep } from 'node:timers/promises'
import { S3 } from '@aws-sdk/client-s3'

const BUCKET = 'printmarket'
const REGION = 'us-east-1'
const PARTS = ['s3', 'master', 'volume', 'filer']
const START_WITHIN_MS = 90_000

export type Seaweed = AsyncDisposable & {
  /** The settings that point a server or a command at its one, empty bucket. */
  environment: Record<
    `S3_${'ENDPOINT' | 'BUCKET' | 'REGION' | 'ACCESS_KEY_ID' | 'SECRET_ACCESS_KEY'}`,
    string
  >
}

async function freePorts(count: number): Promise<number[]> {
  await using held = new AsyncDisposableStack()
  const probes = Array.from({ length: count }, () =>
    held.use(createServer().listen(0, '127.0.0.1')),
  )
  await Promise.all(probes.map((probe) => once(probe, 'listening')))
  return probes.map((probe) => (probe.address() as AddressInfo).port)
}

/** SeaweedFS as an S3 service, on loopback and with its telemetry off. Disposing of it deletes its data. */
export async function startSeaweed(): Promise<Seaweed> {
  await using held = new AsyncDisposableStack()
  const { path: folder } = held.use(await mkdtempDisposable(join(tmpdir(), 'printmarket-s3-')))
  const [accessKey, secretKey] = [randomUUID(), randomUUID()]
  const identity = { name: 'test', credentials: [{ accessKey, secretKey }], actions: ['Admin'] }
  await writeFile(join(folder, 's3.json'), JSON.stringify({ identities: [identity] }))

  const portFlags = PARTS.flatMap((part) => [`-${part}.port`, `-${part}.port.grpc`])
  const ports = await freePorts(portFlags.length)
  const flags = [
    ['-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-master.telemetry=false', '-master.peers=none'],
    [
      `-dir=${folder}`,
      '-master.volumeSizeLimitMB=256',
      '-volume.max=100',
      '-volume.minFreeSpace=0',
    ],
    ['-s3', '-s3.config=s3.json', '-s3.port.iceberg=0'],
    ['s3', 'filer'].map((part) => `-${part}.localSocket=${join(folder, part)}.sock`),
    portFlags.map((flag, index) => `${flag}=${ports[index]}`),
  ]
  const weed = spawn(process.env.WEED_PATH ?? 'weed', ['server', ...flags.flat()], {
    cwd: folder,
    // A young master that makes several volumes at once holds up writes for 15 seconds.
    env: { PATH: process.env.PATH, TMPDIR: folder, WEED_MASTER_VOLUME_GROWTH_COPY_1: '1' },
    stdio: ['ignore', 'ignore', 'pipe'],
  })
  await once(weed, 'spawn')
  const log = text(weed.stderr)
  function stop(): Promise<string> {
    weed.kill('SIGKILL')
    return log
  }
  held.defer(async () => {
    await stop()
    // No flag moves these into our folder.
    await Promise.all(
      ports.flatMap((port) =>
        PARTS.map((part) => rm(`/tmp/seaweedfs-${part}-grpc-${port}.sock`, { force: true })),
      ),
    )
  })

  const endpoint = `http://127.0.0.1:${ports[0]}`
  const credentials = { accessKeyId: accessKey, secretAccessKey: secretKey }
  const client = new S3({
    endpoint,
    region: REGION,
    credentials,
    forcePathStyle: true,
    defaultsMode: 'standard',
  })
  held.defer(() => client.destroy())
  const deadline = Date.now() + START_WITHIN_MS
  const probe = { Bucket: BUCKET, Key: 'probe' }
  for (const step of [
    () => client.createBucket({ Bucket: BUCKET }),
    () => client.putObject({ ...probe, Body: 'probe' }),
    () => client.deleteObject(probe),
  ]) {
    while (!(await step().catch(() => null))) {
      if (Date.now() > deadline || weed.exitCode !== null)
        throw new Error(`SeaweedFS did not start:\n${await stop()}`)
      await sleep(200)
    }
  }
  return Object.assign(held.move(), {
    environment: {
      S3_ENDPOINT: endpoint,
      S3_BUCKET: BUCKET,
      S3_REGION: REGION,
      S3_ACCESS_KEY_ID: accessKey,
      S3_SECRET_ACCESS_KEY: secretKey,
    },
  })
}
