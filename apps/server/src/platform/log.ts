import { type FastifyInstance, type FastifyServerOptions, LogController } from 'fastify'

export const logLevels = ['error', 'warn', 'info', 'debug'] as const
export type LogLevel = (typeof logLevels)[number]

/** A query string, the password in an address, a token of ours or Google's, and a coordinate. */
const SECRETS = /\?\S+|(?<=\/\/)[^\s/]+@|\b(?:pm_|eyJ)[\w.-]+|(?<![\d.])\d+\.\d+(?!\.?\d)/g
const MAX_MESSAGE_LENGTH = 500
const MAX_CAUSES = 4

/** Libraries quote what they could not read, and a quote may hold quotes, so all from the first one goes. */
function scrub(message: string): string {
  return message
    .slice(0, MAX_MESSAGE_LENGTH)
    .replace(/(?:["`{[]|(?<!\w)')[^]*/, '…')
    .replace(SECRETS, '…')
}

type Fault = { type: string; message: string; stack: string; [fact: string]: unknown }

/** Where and why something failed, without what it was working on: PostgreSQL's `detail` holds whole rows. */
export function describeFault(error: unknown, depth = 0): Fault {
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' }
  const { code, table, column, constraint, routine } = error as unknown as Record<string, unknown>
  const causes: unknown[] = error instanceof AggregateError ? error.errors : [error.cause]
  const frames = (error.stack ?? '').replace(error.message, '').match(/^ +at .*$/gm) ?? []
  return {
    type: error.constructor.name,
    message: scrub(error.message),
    code,
    table,
    column,
    constraint,
    routine,
    stack: frames.join('\n'),
    ...(causes[0] !== undefined &&
      depth < MAX_CAUSES && {
        causes: causes.slice(0, MAX_CAUSES).map((cause) => describeFault(cause, depth + 1)),
      }),
  }
}

/** One JSON object a line, on standard error. A request is named by its route: its address holds coordinates. */
export function logOptions(
  level: LogLevel,
): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logController: new LogController({ disableRequestLogging: true }),
    logger: {
      level,
      stream: process.stderr,
      formatters: { level: (label) => ({ level: label }) },
      serializers: {
        req: ({ method }) => ({ method }),
        err: (error) => describeFault(error),
        msg: (message) => scrub(String(message)),
      },
    },
  }
}

export function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', ({ log, method, routeOptions }, reply, done) => {
    const ms = Math.round(reply.elapsedTime)
    log.debug({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'request')
    done()
  })
}
