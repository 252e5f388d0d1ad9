import { z } from 'zod'
import { paymentGateway } from '../adapters/gateways.ts'
import { logLevels } from '../platform/log.ts'
import { countBetween, readEnvironment, wrongSetting } from './environment.ts'
import { s3Environment } from './s3-settings.ts'
import { sharedEnvironment } from './settings.ts'
import { tlsEnvironment } from './tls-settings.ts'

const REQUESTS_PER_MINUTE = 1200

const port = countBetween(0, 65_535)

const publicUrl = z
  .string('Enter the address at which people reach the server, such as https://print.example.')
  .transform((text) => URL.parse(text))
  .refine(
    (url) => url?.protocol === 'https:' && url.href === `${url.origin}/`,
    'Enter an https address with no path, such as https://print.example.',
  )
  .transform((url) => url?.origin ?? '')

const DATABASE_EXAMPLE = 'Enter an address such as postgres://user:password@host/database.'

const server = z.object({
  DATABASE_URL: z.string(DATABASE_EXAMPLE).regex(/^postgres(ql)?:\/\//, DATABASE_EXAMPLE),
  DATABASE_POOL_SIZE: countBetween(2, 200).default(10),
  STORE_TIMEOUT_SECONDS: countBetween(1, 300).default(10),
  PUBLIC_URL: publicUrl,
  GOOGLE_WEB_CLIENT_ID: z.string('Enter the web client id from your Google Cloud project.'),
  HOST: z.string().optional(),
  PORT: port.optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: port.optional(),
  LOG_LEVEL: z.string().toLowerCase().pipe(z.enum(logLevels)).default('info'),
  TOP_UPS: z.stringbool('Enter on or off.').default(false),
})

/** There is no default folder: one relative to wherever the server was started is a way to lose files. */
const dataFolder = z
  .object({ DATA_DIR: z.string().optional(), S3_BUCKET: z.string().optional() })
  .transform(({ DATA_DIR, S3_BUCKET }, context) =>
    Boolean(DATA_DIR) === Boolean(S3_BUCKET)
      ? wrongSetting(context, 'DATA_DIR', 'Set either this, a folder for files, or S3_BUCKET.')
      : (DATA_DIR ?? ''),
  )

const groups = {
  server,
  dataFolder,
  s3: s3Environment,
  tls: tlsEnvironment,
  paymentGateway,
  shared: sharedEnvironment(REQUESTS_PER_MINUTE),
}

export type ServeSettings = z.output<z.ZodObject<typeof groups>>

export function readServeSettings(variables: NodeJS.ProcessEnv): ServeSettings {
  return readEnvironment(groups, variables)
}
