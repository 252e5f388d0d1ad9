import { Disk } from 'flydrive'
import { S3Driver } from 'flydrive/drivers/s3'

export type S3Settings = {
  bucket: string
  region: string
  /** For a service other than Amazon's. */
  endpoint?: string
  credentials: { accessKeyId: string; secretAccessKey: string }
}

/** A download holds its connection for as long as the phone takes, so the default 50 would run out. */
const agent = { keepAlive: true, maxSockets: 2000 }
const STALLED_MS = 120_000

export function s3Disk(settings: S3Settings, timeoutMs = STALLED_MS): Disk {
  return new Disk(
    new S3Driver({
      ...settings,
      forcePathStyle: settings.endpoint !== undefined,
      visibility: 'private',
      supportsACL: false,
      // Not every service that speaks S3 knows Amazon's newer checksums.
      requestChecksumCalculation: 'WHEN_REQUIRED',
      responseChecksumValidation: 'WHEN_REQUIRED',
      // The `auto` mode, which the environment could choose, asks the host's metadata service.
      defaultsMode: 'standard',
      maxAttempts: 2,
      requestHandler: {
        httpAgent: agent,
        httpsAgent: agent,
        requestTimeout: timeoutMs,
        throwOnRequestTimeout: true,
        socketTimeout: STALLED_MS,
      },
    }),
  )
}
