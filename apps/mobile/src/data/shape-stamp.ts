import { z } from 'zod'

/** A short text that changes whenever a field of these schemas is added, removed, renamed or retyped. */
export function shapeStamp(schemas: unknown[]): string {
  const text = JSON.stringify(schemas, (_, value) =>
    value instanceof z.ZodType ? value.def : value,
  )
  let hash = 0
  for (let at = 0; at < text.length; at++) hash = (Math.imul(hash, 31) + text.charCodeAt(at)) | 0
  return hash.toString(36)
}
