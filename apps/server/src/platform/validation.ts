import { invalidFields, type Refusal, refusal } from '@printmarket/contract'
import type { z } from 'zod'

const MOST_FIELDS_NAMED = 20

/** A refusal that gives the first problem of each field. */
export function refusalOfIssues({ issues }: z.ZodError): Refusal {
  const fields = new Map<string, string>()
  for (const { path, message } of issues.slice(0, MOST_FIELDS_NAMED)) {
    const field = path.join('.').slice(0, 100) || 'body'
    if (!fields.has(field)) fields.set(field, message)
  }
  return invalidFields(Object.fromEntries(fields))
}

export function parseOrRefuse<Value>(schema: z.ZodType<Value>, data: unknown): Value {
  const result = schema.safeParse(data)
  if (!result.success) throw refusalOfIssues(result.error)
  return result.data
}

/** The answer for a record that is missing, and equally for one that is somebody else's. */
export function notFound(): Refusal {
  return refusal('not_found')
}
